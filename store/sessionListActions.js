import { assertLegal, checkLimit } from '../domain/refusals.js';
import { createSession, duplicateSession } from '../domain/transitions/sessionLifecycle.js';
import { getOpeningChanges, selectSession, selectSessionCount } from './state.js';

/** Actions on whole sessions. Creating, duplicating or undeleting a session also opens it. */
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

  function addSession(data) {
    const state = getState();
    const refusal = data.refusal ?? checkLimit('sessions', selectSessionCount(state) + 1)?.refusal;
    if (refusal) {
      return { refusal };
    }
    commit(getOpeningChanges(state, data));
    return { sessionId: data.session.id };
  }

  function deleteSession({ sessionId }) {
    openSession({ sessionId });
    const deletedSession = getState().openSession;
    commit({ openSession: null });
    return { deletedSession };
  }

  return {
    openSession,
    deleteSession,
    createSession: (input) => addSession(createSession(input, getContext())),
    duplicateSession({ sessionId, ...input }) {
      openSession({ sessionId });
      return addSession(duplicateSession(getState().openSession, input, getContext()));
    },
    undeleteSession: ({ deletedSession }) => addSession(deletedSession),
  };
}
