import { useActions } from '../context/AppContext.js';

import { useFeedback } from './useFeedback.js';

/** Returns a function that runs a contact or group action and offers to undo it. */
export function useContactActions() {
  const actions = useActions();
  const { attemptAction, showUndoToast } = useFeedback();

  return function runContactAction(actionName, input, successMessage) {
    const result = attemptAction(() => actions[actionName](input));
    if (result.changes) {
      showUndoToast(successMessage, () => actions.undoContactAction(result.changes));
    }
    return result;
  };
}
