import { View } from 'react-native';

import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { selectWaitingOrder } from '../../../domain/rotation/waitingOrder.js';
import { usePlayerNames, useSession } from '../../../hooks/useAppStore.js';
import { useLayoutSize } from '../../../hooks/useLayoutSize.js';
import { usePageIndex } from '../../../hooks/usePageIndex.js';
import { fitColumns } from '../../../utils/columnLayout.js';
import AppText from '../../AppText.jsx';

const ESTIMATED_SIZE = { width: 340, height: 200 };

/** Everyone who waits, longest wait first, down each column in turn. It pages when they do not fit. */
export default function DisplayWaitingOrder({ minFontSize }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const [size, updateSize] = useLayoutSize(ESTIMATED_SIZE);
  const names = usePlayerNames(
    useSession((data) => selectWaitingOrder(data).map((player) => player.id)),
  );
  const { fontSize, lineHeight, rowCount, columnCount } = fitColumns(
    names.length,
    size,
    minFontSize,
  );
  const pageSize = rowCount * columnCount;
  const firstIndex = usePageIndex(Math.ceil(names.length / pageSize)) * pageSize;
  return (
    <View style={tw`flex-1 gap-1.5 px-4 py-3 rounded-2xl bg-headerTile`}>
      <AppText role="heading" variant="overline" color="onHeaderMuted">
        {names.length > 0
          ? t('display.waitingOrder', { count: names.length })
          : t('queue.nobodyWaiting')}
      </AppText>
      <View onLayout={updateSize} style={tw`flex-1`}>
        <View style={tw`absolute inset-0 flex-wrap content-start overflow-hidden`}>
          {names.slice(firstIndex, firstIndex + pageSize).map((name, index) => (
            <View
              key={firstIndex + index}
              style={[
                tw`flex-row items-center gap-2 pr-2`,
                { width: Math.floor(size.width / columnCount), height: lineHeight },
              ]}
            >
              <AppText
                variant="label"
                color="onHeaderMuted"
                hasTabularDigits
                style={[
                  tw`text-right`,
                  { minWidth: 1.1 * fontSize, fontSize: 0.8 * fontSize, lineHeight },
                ]}
                numberOfLines={1}
              >
                {firstIndex + index + 1}
              </AppText>
              <AppText
                variant="name"
                color="onHeader"
                style={[tw`flex-1`, { fontSize, lineHeight }]}
                numberOfLines={1}
              >
                {name}
              </AppText>
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}
