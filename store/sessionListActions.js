import { assertLegal, checkLimit } from '../domain/refusals.js';
import { createSession, duplicateSession } from '../domain/transitions/sessionLifecycle.js';

import { getOpeningChanges, selectSession, selectSessionCount } from './state.js';

/** Actions on whole sessions. Creating or duplicating a session also opens it. */
export function createSessionListActions({ getState, setState, commit, getContext, repository }) {
  /** Validates the session's records and makes it the target of the session actions. */
  function openSession({ sessionId }) {
    const state = getState();
    const storedData = selectSession(state, sessionId);
    assertLegal(storedData !== undefined, `openSession: session ${sessionId} does not exist`);
    if (storedData !== state.openSession) {
      const { data, unreadableKeys, backupKeyCount } = repository.validateSession(storedData);
      setState({
        ...getOpeningChanges(state, data),
        unreadableKeys: [...state.unreadableKeys, ...unreadableKeys],
        backupKeyCount,
      });
    }
    return {};
  }

  function checkSessionLimit() {
    return checkLimit('sessions', selectSessionCount(getState()) + 1);
  }

  function addSession(data) {
    if (data.refusal) {
      return data;
    }
    commit(getOpeningChanges(getState(), data));
    return { sessionId: data.session.id };
  }

  function duplicateStoredSession({ sessionId, ...input }) {
    openSession({ sessionId });
    return addSession(duplicateSession(getState().openSession, input, getContext()));
  }

  function undeleteSession({ deletedSession }) {
    const state = getState();
    const sessionId = deletedSession.session.id;
    assertLegal(!selectSession(state, sessionId), `undeleteSession: session ${sessionId} exists`);
    const limitRefusal = checkSessionLimit();
    if (limitRefusal) {
      return limitRefusal;
    }
    commit({ closedSessions: new Map(state.closedSessions).set(sessionId, deletedSession) });
    return {};
  }

  function deleteSession({ sessionId }) {
    openSession({ sessionId });
    const deletedSession = getState().openSession;
    commit({ openSession: null });
    return { deletedSession };
  }

  return {
    openSession,
    createSession: (input) => checkSessionLimit() ?? addSession(createSession(input, getContext())),
    duplicateSession: (input) => checkSessionLimit() ?? duplicateStoredSession(input),
    deleteSession,
    undeleteSession,
  };
}
