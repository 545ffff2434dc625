/**
 * A generator of a legal input for each store action outside a session. It takes the members of a
 * chooser, the store's `state`, and `results`, the latest result of each action by name.
 */
import { APPEARANCES, GROUP_KINDS, GROUP_SIZES } from '../../../constants/options.js';
import { selectAllSessions, selectSession, selectUndoHistory } from '../../../store/state.js';

import { requireChoice } from './chooser.js';
import { chooseName, chooseProfile, chooseProfiles, chooseSessionForm } from './formInputs.js';

const chooseNoInput = () => undefined;

function chooseSession({ state, chooseItem }) {
  return { sessionId: chooseItem([...selectAllSessions(state).keys()]) };
}

/** The id of the record to edit, or undefined to create one. */
function chooseEditedId({ chooseBoolean, chooseId }, records) {
  return chooseBoolean() ? chooseId(records) : undefined;
}

function chooseGroupFields(source) {
  const { state, chooseIds, chooseInteger, chooseItem } = source;
  const kind = chooseItem(GROUP_KINDS);
  const { min, max } = GROUP_SIZES[kind];
  return {
    groupId: chooseEditedId(source, state.groups),
    name: chooseName(source),
    kind,
    memberIds: chooseIds(state.contacts, chooseInteger(min, max)),
  };
}

function getResult({ results }, actionName) {
  requireChoice(results.has(actionName));
  return results.get(actionName);
}

export const STORE_INPUT_GENERATORS = {
  createBackup: chooseNoInput,
  createSession: chooseSessionForm,
  deleteAllData: chooseNoInput,
  deleteContact: ({ state, chooseId }) => ({ contactId: chooseId(state.contacts) }),
  deleteGroup: ({ state, chooseId }) => ({ groupId: chooseId(state.groups) }),
  deleteSession: chooseSession,
  dismissUnreadableKeys: chooseNoInput,
  duplicateSession: (source) => ({
    ...chooseSession(source),
    nameSuffix: ' (copy)',
    date: '2026-03-10',
    isAbsent: source.chooseInteger(0, 3) === 3,
  }),
  flushWrites: chooseNoInput,
  importContacts: (source) => ({ entries: chooseProfiles(source) }),
  launch: chooseNoInput,
  openSession: chooseSession,
  readBackup: (source) => new TextEncoder().encode(getResult(source, 'createBackup')),
  readUnreadableValues: chooseNoInput,
  redo: ({ state }) => requireChoice(selectUndoHistory(state).redoStack.length > 0),
  restoreBackup: (source) => ({
    backup: getResult(source, 'readBackup').backup,
    mode: source.chooseItem(['merge', 'replace']),
  }),
  retrySave: chooseNoInput,
  saveContact: (source) => ({
    ...chooseProfile(source),
    contactId: chooseEditedId(source, source.state.contacts),
  }),
  saveGroup: chooseGroupFields,
  setPreferences: ({ chooseItem }) => ({ appearance: chooseItem(APPEARANCES) }),
  undeleteSession: (source) => {
    const { deletedSession } = getResult(source, 'deleteSession');
    requireChoice(!selectSession(source.state, deletedSession.session.id));
    return { deletedSession };
  },
  undo: ({ state }) => requireChoice(selectUndoHistory(state).undoStack.length > 0),
  undoContactAction: ({ results, chooseItem }) =>
    chooseItem([...results.values()].filter((result) => result?.changes)).changes,
};
