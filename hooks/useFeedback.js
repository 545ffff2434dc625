import { useOverlays } from '../context/AppContext.js';
import { useTranslation } from '../context/TranslationContext.jsx';
import { IllegalTransitionError } from '../domain/refusals.js';
import { formatRefusal } from '../domain/text/formatters.js';

/** Refusals that the calling form or sheet presents itself. */
const INLINE_REFUSAL_CODES = ['invalidFields', 'lockedMatch'];

function ignoreIllegalTransition(callAction) {
  try {
    return callAction();
  } catch (error) {
    if (error instanceof IllegalTransitionError) {
      return { refusal: { code: 'outdated' } };
    }
    throw error;
  }
}

export function useFeedback() {
  const { t } = useTranslation();
  const { showToast } = useOverlays();

  function showRefusal(refusal) {
    showToast({ message: formatRefusal(t, refusal), isError: true });
  }

  /**
   * Calls a store action and shows its refusal. A tap that the state has overtaken, such as the
   * second of a double tap, gives the silent refusal `outdated`.
   */
  function attemptAction(callAction) {
    const result = ignoreIllegalTransition(callAction);
    const code = result.refusal?.code;
    if (code && code !== 'outdated' && !INLINE_REFUSAL_CODES.includes(code)) {
      showRefusal(result.refusal);
    }
    return result;
  }

  function showUndoToast(message, undo) {
    showToast({ message, action: { label: t('undo.undo'), onPress: () => attemptAction(undo) } });
  }

  return { attemptAction, showRefusal, showUndoToast };
}
