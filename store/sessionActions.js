import { diffRecords } from '../domain/recordChanges.js';
import { assertLegal, IllegalTransitionError } from '../domain/refusals.js';
import * as transitions from '../domain/transitions/index.js';

import { pushUndoStep } from './undo.js';

/**
 * One action for each transition, applied to the open session. It returns a refusal, `{}` if
 * nothing changed, or `{ step }` with the undo step that it recorded.
 */
export function createSessionActions({ getState, commit, getContext }) {
  function applyTransition(actionName, transition, input) {
    const state = getState();
    const before = state.openSession;
    assertLegal(before !== null, 'no session is open');
    assertLegal(
      before.session.status === 'active' || actionName === 'restoreSession',
      `session ${before.session.id} has status=archived, expected active`,
    );

    const result = transition(before, input, getContext());
    if (result.refusal) {
      return result;
    }
    const { data: after = result, contacts = state.contacts } = result;
    if (after === before && contacts === state.contacts) {
      return {};
    }
    const contactChanges = diffRecords(state.contacts, contacts);
    const step = { actionName, input, before, after, contactChanges };
    commit({ openSession: after, contacts, undoHistories: pushUndoStep(state, step) });
    return { step };
  }

  const createAction =
    (actionName, transition) =>
    (input = {}) => {
      try {
        return applyTransition(actionName, transition, input);
      } catch (error) {
        if (error instanceof IllegalTransitionError) {
          error.message = `${actionName}: ${error.message}`;
        }
        throw error;
      }
    };

  const actionEntries = Object.entries(transitions).map(([actionName, transition]) => [
    actionName,
    createAction(actionName, transition),
  ]);
  return Object.fromEntries(actionEntries);
}
