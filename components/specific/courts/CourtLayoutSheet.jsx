import { View } from 'react-native';

import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { selectColumnCount } from '../../../domain/selectors/sessions.js';
import { useSession } from '../../../hooks/useAppStore.js';
import { useSessionActions } from '../../../hooks/useSessionActions.js';
import { createRange } from '../../../utils/collections.js';
import BottomSheet from '../../BottomSheet.jsx';
import Stepper from '../../Stepper.jsx';

const MAX_DIAGRAM_SIZE = { width: 240, height: 160 };
const MAX_CELL_WIDTH = 32;

export default function CourtLayoutSheet() {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { runAction } = useSessionActions();
  const columnCount = useSession(selectColumnCount);
  const courtCount = useSession((data) => data.courts.length);
  const rowCount = Math.ceil(courtCount / columnCount);
  const cell = {
    width: Math.min(MAX_CELL_WIDTH, Math.floor(MAX_DIAGRAM_SIZE.width / columnCount)),
    height: Math.min(1.4 * MAX_CELL_WIDTH, Math.floor(MAX_DIAGRAM_SIZE.height / rowCount)),
  };
  return (
    <BottomSheet title={t('courts.layout')} subtitle={t('courts.layoutHint')}>
      <View aria-hidden style={tw`h-46 items-center justify-center rounded-2xl bg-surfaceMuted`}>
        <View style={[tw`flex-row flex-wrap`, { width: columnCount * cell.width + 1 }]}>
          {createRange(courtCount).map((index) => (
            <View key={index} style={[cell, { padding: Math.min(cell.width, cell.height) / 10 }]}>
              <View style={tw`flex-1 rounded bg-primary`} />
            </View>
          ))}
        </View>
      </View>
      <Stepper
        label={t('courts.columns')}
        valueText={String(columnCount)}
        canDecrease={columnCount > 1}
        canIncrease={columnCount < courtCount}
        onStep={(step) => runAction('setColumnCount', { columnCount: columnCount + step })}
      />
    </BottomSheet>
  );
}
