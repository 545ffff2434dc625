import { useTranslation } from '../../../context/TranslationContext.jsx';
import { useSession } from '../../../hooks/useAppStore.js';
import { useSessionActions } from '../../../hooks/useSessionActions.js';
import BottomSheet from '../../BottomSheet.jsx';

import RotationModeChoices from './RotationModeChoices.jsx';

export default function RotationModeSheet() {
  const { t } = useTranslation();
  const { runAndCloseSheets } = useSessionActions();
  const currentMode = useSession((data) => data.session.rotationMode);
  return (
    <BottomSheet title={t('editor.rotation')} subtitle={t('editor.rotationHint')}>
      <RotationModeChoices
        value={currentMode}
        onChange={(rotationMode) => runAndCloseSheets('setRotationMode', { rotationMode })}
      />
    </BottomSheet>
  );
}
