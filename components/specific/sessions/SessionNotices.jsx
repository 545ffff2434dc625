import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { useIsReadOnly } from '../../../hooks/useAppStore.js';
import { useSessionActions } from '../../../hooks/useSessionActions.js';
import Button from '../../Button.jsx';
import Notice from '../../Notice.jsx';
import RotationNotices from '../queue/RotationNotices.jsx';

export default function SessionNotices() {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { runAction } = useSessionActions();
  if (!useIsReadOnly()) {
    return <RotationNotices />;
  }
  return (
    <Notice
      tone="neutral"
      icon="archive"
      message={t('session.readOnly')}
      style={tw`mx-4 mt-3 py-2`}
    >
      <Button
        isCompact
        variant="surface"
        label={t('sessions.restore')}
        onPress={() => runAction('restoreSession')}
      />
    </Notice>
  );
}
