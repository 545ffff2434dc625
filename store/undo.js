/**
 * An undo step is `{ actionName, input, before, after, contactChanges }`. Undo and redo put back a
 * whole SessionData reference, and revert a contact only while nothing else has touched it.
 */
import { MAX_UNDO_STEPS } from '../constants/limits.js';
import { applyChanges, diffRecords, invertChanges } from '../domain/recordChanges.js';
import { assertLegal, checkLimit } from '../domain/refusals.js';

import { selectSession, selectUndoHistory } from './state.js';

function setUndoHistory(state, undoHistory) {
  return new Map(state.undoHistories).set(state.openSession.session.id, undoHistory);
}

/** Returns `state.undoHistories` with `step` recorded for the open session. */
export function pushUndoStep(state, step) {
  const undoStack = [...selectUndoHistory(state).undoStack, step].slice(-MAX_UNDO_STEPS);
  return setUndoHistory(state, { undoStack, redoStack: [] });
}

/**
 * Reverts `changes` to `state.contacts`, keeping a created contact that a group or a session of
 * `state` uses. Only a session that was opened since launch can use a contact created since then.
 */
export function revertContactChanges(state, changes) {
  if (changes.length === 0) {
    return state.contacts;
  }
  const sessions = [...state.undoHistories.keys()].map((id) => selectSession(state, id));
  const usedContactIds = new Set([
    ...state.groups.flatMap((group) => group.memberIds),
    ...sessions.flatMap((data) => data?.players ?? []).map((player) => player.contactId),
  ]);
  const revertibleChanges = changes.filter(({ id, before }) => before || !usedContactIds.has(id));
  return applyChanges(state.contacts, invertChanges(revertibleChanges));
}

export function createUndoActions({ getState, commit }) {
  function undo() {
    const state = getState();
    const { undoStack, redoStack } = selectUndoHistory(state);
    const step = undoStack.at(-1);
    assertLegal(step !== undefined, 'undo: undoStack is empty');
    const openSession = step.before;
    const contacts = revertContactChanges({ ...state, openSession }, step.contactChanges);
    // Redo repeats only what this undo reverted, so it cannot recreate a contact deleted elsewhere.
    const redoStep = { ...step, contactChanges: diffRecords(contacts, state.contacts) };
    commit({
      openSession,
      contacts,
      undoHistories: setUndoHistory(state, {
        undoStack: undoStack.slice(0, -1),
        redoStack: [...redoStack, redoStep],
      }),
    });
    return { step };
  }

  function redo() {
    const state = getState();
    const { undoStack, redoStack } = selectUndoHistory(state);
    const step = redoStack.at(-1);
    assertLegal(step !== undefined, 'redo: redoStack is empty');
    const contacts = applyChanges(state.contacts, step.contactChanges);
    const limitRefusal = checkLimit('contacts', contacts.length);
    if (limitRefusal) {
      return limitRefusal;
    }
    commit({
      openSession: step.after,
      contacts,
      undoHistories: setUndoHistory(state, {
        undoStack: [...undoStack, step],
        redoStack: redoStack.slice(0, -1),
      }),
    });
    return { step };
  }

  return { undo, redo };
}
