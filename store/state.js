import { DEFAULT_PREFERENCES } from '../domain/schemas.js';

/**
 * The open session is held apart from the closed ones, so that an action inside it takes the same
 * time however many sessions are stored. Only the open session is known to have been validated.
 */
export function createInitialState() {
  return {
    /** 'loading', 'ready', 'readFailed' or 'newerFormat'. */
    launchStatus: 'loading',
    hasSaveFailed: false,
    /** Keys whose values could not be read, until the host dismisses the notice. */
    unreadableKeys: [],
    backupKeyCount: 0,
    preferences: DEFAULT_PREFERENCES,
    contacts: [],
    groups: [],
    /** SessionData, or null. */
    openSession: null,
    /** Session id to SessionData, without the open session. */
    closedSessions: new Map(),
    /** Session id to `{ undoStack, redoStack }`, for each session opened since launch. */
    undoHistories: new Map(),
  };
}

export function selectSession(state, sessionId) {
  return state.openSession?.session.id === sessionId
    ? state.openSession
    : state.closedSessions.get(sessionId);
}

export function selectSessionCount(state) {
  return state.closedSessions.size + (state.openSession ? 1 : 0);
}

/** A new Map of `sessions` and the open session. */
function includeOpenSession(sessions, openSession) {
  const allSessions = new Map(sessions);
  return openSession ? allSessions.set(openSession.session.id, openSession) : allSessions;
}

export function selectAllSessions(state) {
  return includeOpenSession(state.closedSessions, state.openSession);
}

/** What the repository stores. Pass no `closedSessions` to leave them out of a comparison. */
export function toSnapshot({ preferences, contacts, groups, openSession }, closedSessions) {
  return {
    preferences,
    contacts,
    groups,
    sessions: includeOpenSession(closedSessions, openSession),
  };
}

const EMPTY_UNDO_HISTORY = { undoStack: [], redoStack: [] };

export function selectUndoHistory(state) {
  return state.undoHistories.get(state.openSession?.session.id) ?? EMPTY_UNDO_HISTORY;
}

/** The state changes that make `data` the open session. */
export function getOpeningChanges(state, data) {
  const sessionId = data.session.id;
  const closedSessions = selectAllSessions(state);
  closedSessions.delete(sessionId);
  const undoHistory = state.undoHistories.get(sessionId) ?? EMPTY_UNDO_HISTORY;
  const undoHistories = new Map(state.undoHistories).set(sessionId, undoHistory);
  return { openSession: data, closedSessions, undoHistories };
}

export function selectRecordCounts(state) {
  return {
    sessions: selectSessionCount(state),
    contacts: state.contacts.length,
    groups: state.groups.length,
  };
}
