import { createStore } from 'zustand/vanilla';

import { preferencesSchema } from '../domain/schemas.js';
import { createRepository } from '../storage/repository.js';

import { createContactActions } from './contactActions.js';
import { createDataActions } from './dataActions.js';
import { createSessionActions } from './sessionActions.js';
import { createSessionListActions } from './sessionListActions.js';
import { createInitialState, toSnapshot } from './state.js';
import { createUndoActions } from './undo.js';

/** Returns a zustand store with an `actions` property. An action returns a result or a refusal. */
export function createAppStore({ storage, clock, createId }) {
  const store = createStore(createInitialState);
  const { getState, setState } = store;
  const repository = createRepository(storage, {
    getNow: clock.getTime,
    onSaveFailedChange: (hasSaveFailed) => setState({ hasSaveFailed }),
  });

  /** Sets `changes` once and enqueues the collections that they change as one atomic write. */
  function commit(changes) {
    const previousState = getState();
    const nextState = { ...previousState, ...changes };
    const hasClosedSessionChanged = nextState.closedSessions !== previousState.closedSessions;
    const getSnapshot = (state) =>
      toSnapshot(state, hasClosedSessionChanged ? state.closedSessions : undefined);
    repository.saveChanges(getSnapshot(previousState), getSnapshot(nextState));
    setState(changes);
  }

  function getContext() {
    const { contacts, groups } = getState();
    return { now: clock.getTime(), createId, contacts, groups };
  }

  async function launch() {
    setState(createInitialState());
    const { status, snapshot, unreadableKeys, backupKeyCount } = await repository.load();
    if (status !== 'ready') {
      setState({ launchStatus: status });
      return;
    }
    const { sessions, ...collections } = snapshot;
    setState({
      ...collections,
      closedSessions: sessions,
      unreadableKeys,
      backupKeyCount,
      launchStatus: status,
    });
  }

  function setPreferences(changes) {
    commit({ preferences: preferencesSchema.parse({ ...getState().preferences, ...changes }) });
  }

  const dependencies = { getState, setState, commit, getContext, repository, clock };
  const actions = {
    launch,
    setPreferences,
    retrySave: repository.retry,
    flushWrites: repository.flush,
    dismissUnreadableKeys: () => setState({ unreadableKeys: [] }),
    ...createContactActions(dependencies),
    ...createSessionListActions(dependencies),
    ...createSessionActions(dependencies),
    ...createUndoActions(dependencies),
    ...createDataActions(dependencies),
  };
  return { ...store, actions };
}
