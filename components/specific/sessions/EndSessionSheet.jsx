import { useTranslation } from '../../../context/TranslationContext.jsx';
import { selectOnCourtMatches } from '../../../domain/selectors/matches.js';
import { joinSentences } from '../../../domain/text/formatters.js';
import { useSession } from '../../../hooks/useAppStore.js';
import { useSessionActions } from '../../../hooks/useSessionActions.js';
import ConfirmationSheet from '../../ConfirmationSheet.jsx';

export default function EndSessionSheet({ onEnded }) {
  const { t } = useTranslation();
  const { runAction } = useSessionActions();
  const count = useSession((data) => selectOnCourtMatches(data).length);

  function endSession(shouldFinishMatches) {
    if (!runAction('endSession', { shouldFinishMatches }).refusal) {
      onEnded();
    }
  }

  const finishChoice = {
    label: t(count > 0 ? 'session.finishAndEnd' : 'session.end', { count }),
    variant: 'primary',
    onPress: () => endSession(true),
  };
  const cancelChoice = {
    label: t('session.cancelAndEnd', { count }),
    onPress: () => endSession(false),
  };
  const sentences = [count > 0 && t('session.stillPlaying', { count }), t('session.endMessage')];
  return (
    <ConfirmationSheet
      title={t('session.endTitle')}
      message={joinSentences(t, sentences)}
      choices={count > 0 ? [finishChoice, cancelChoice] : [finishChoice]}
    />
  );
}
