import { useTranslation } from '../../../context/TranslationContext.jsx';
import { usePlayerNames } from '../../../hooks/useAppStore.js';
import { useResultForm } from '../../../hooks/useResultForm.js';
import { useSessionActions } from '../../../hooks/useSessionActions.js';
import BottomSheet from '../../BottomSheet.jsx';
import Button from '../../Button.jsx';
import ResultFields from '../matches/ResultFields.jsx';
import Versus from '../matches/Versus.jsx';

/** Corrects the result of a finished match, or deletes any match in History. */
export default function EndedMatchSheet({ match, detail }) {
  const { t } = useTranslation();
  const { runAndCloseSheets } = useSessionActions();
  const namesA = usePlayerNames(match.teamA);
  const namesB = usePlayerNames(match.teamB);
  const form = useResultForm(match);
  const isFinished = match.state === 'finished';

  function submitResult() {
    form.acceptResult(runAndCloseSheets('correctResult', { matchId: match.id, ...form.result }));
  }

  return (
    <BottomSheet
      title={t(isFinished ? 'history.correctResult' : 'history.cancelledMatch')}
      subtitle={detail}
      hasUnsavedInput={form.isDirty}
      footer={
        <>
          {isFinished && <Button label={t('common.save')} onPress={submitResult} />}
          <Button
            variant="plainDanger"
            icon="trash-outline"
            label={t('history.deleteMatch')}
            onPress={() => runAndCloseSheets('deleteMatch', { matchId: match.id })}
          />
        </>
      }
    >
      {isFinished ? (
        <ResultFields match={match} form={form} />
      ) : (
        <Versus namesA={namesA} namesB={namesB} />
      )}
    </BottomSheet>
  );
}
