import { useWindowDimensions, View } from 'react-native';

import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { useSession } from '../../../hooks/useAppStore.js';
import { useLayoutSize } from '../../../hooks/useLayoutSize.js';
import { usePageIndex } from '../../../hooks/usePageIndex.js';
import { fitGrid } from '../../../utils/gridLayout.js';
import AppText from '../../AppText.jsx';

import DisplayCourt from './DisplayCourt.jsx';

const MIN_CELL_SIZE = { width: 150, height: 180 };
/** A tablet is read from further away, so it pages before its courts get as small as a phone's. */
const MAX_CELLS_ON_SHORT_SIDE = 4;

export default function DisplayCourts() {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const windowSize = useWindowDimensions();
  const [size, updateSize] = useLayoutSize(windowSize);
  const courtIds = useSession((data) => data.courts.map((court) => court.id));
  const minSide = Math.min(windowSize.width, windowSize.height) / MAX_CELLS_ON_SHORT_SIDE;
  const { pageCount, pageSize, cell } = fitGrid(courtIds.length, size, {
    width: Math.max(MIN_CELL_SIZE.width, minSide),
    height: Math.max(MIN_CELL_SIZE.height, minSide),
  });
  const pageIndex = usePageIndex(pageCount);
  return (
    <View style={tw`flex-1`}>
      <View onLayout={updateSize} style={tw`flex-1`}>
        <View
          style={tw`absolute inset-0 flex-row flex-wrap justify-center content-start overflow-hidden`}
        >
          {courtIds.slice(pageIndex * pageSize, (pageIndex + 1) * pageSize).map((courtId) => (
            <DisplayCourt key={courtId} courtId={courtId} cell={cell} />
          ))}
        </View>
      </View>
      {pageCount > 1 && (
        <AppText variant="label" color="onHeaderMuted" style={tw`text-center`}>
          {t('display.page', { page: pageIndex + 1, total: pageCount })}
        </AppText>
      )}
    </View>
  );
}
