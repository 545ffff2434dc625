import { useOverlays, useServices, useStoreApi } from '../context/AppContext.js';
import { useTranslation } from '../context/TranslationContext.jsx';
import { findArrivingMatches, selectFinishedMatches } from '../domain/selectors/matches.js';
import { formatUndoStep } from '../domain/text/undoSteps.js';
import { selectUndoHistory } from '../store/state.js';

import { useAnnouncer } from './useAnnouncer.js';
import { useFeedback } from './useFeedback.js';

/** Runs the open session's actions with their messages, haptics and announcements. */
export function useSessionActions() {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const store = useStoreApi();
  const { showToast, closeAllSheets } = useOverlays();
  const { attemptAction, showUndoToast } = useFeedback();
  const { announceMatches, announceQueueHead, cancelAnnouncement } = useAnnouncer();

  const formatStep = (step) => formatUndoStep(t, step, store.getState().contacts);

  function signalMatchChanges({ before, after }) {
    const arrivingMatches = findArrivingMatches(before, after);
    if (arrivingMatches.length > 0) {
      haptics.signalMatchStart();
      if (store.getState().preferences.announce) {
        announceMatches(arrivingMatches);
      }
    } else if (selectFinishedMatches(after).length > selectFinishedMatches(before).length) {
      haptics.signalMatchFinish();
    }
  }

  function undo() {
    const { step } = attemptAction(store.actions.undo);
    if (step) {
      const hasStartedMatch = findArrivingMatches(step.before, step.after).length > 0;
      if (hasStartedMatch || step.actionName === 'announceNextMatch') {
        cancelAnnouncement();
      }
      showToast({ message: t('undo.undone', { action: formatStep(step) }) });
    }
  }

  function redo() {
    const { step } = attemptAction(store.actions.redo);
    if (step) {
      signalMatchChanges(step);
      showToast({ message: t('undo.redone', { action: formatStep(step) }) });
    }
  }

  function undoIfLatest(step) {
    if (selectUndoHistory(store.getState()).undoStack.at(-1) === step) {
      // An open sheet may show a record that the undo removes.
      closeAllSheets();
      undo();
    }
    return {};
  }

  /** Returns the action's result. */
  function runAction(actionName, input) {
    const result = attemptAction(() => store.actions[actionName](input));
    if (result.step) {
      signalMatchChanges(result.step);
      showUndoToast(formatStep(result.step), () => undoIfLatest(result.step));
    }
    return result;
  }

  /** Runs the action and closes every sheet, unless it is refused. */
  function runAndCloseSheets(actionName, input) {
    const result = runAction(actionName, input);
    if (!result.refusal) {
      closeAllSheets();
    }
    return result;
  }

  function announceNextMatch() {
    if (!runAction('announceNextMatch').refusal) {
      announceQueueHead();
    }
  }

  return { runAction, runAndCloseSheets, announceNextMatch, undo, redo };
}
