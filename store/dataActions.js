import { countRecords, mergeBackup, replaceWithBackup } from '../domain/backup/mergeBackup.js';
import { parseBackup } from '../domain/backup/parseBackup.js';
import { serializeBackup } from '../domain/backup/serializeBackup.js';
import { yieldToEventLoop } from '../domain/backup/yieldToEventLoop.js';
import { assertLegal } from '../domain/refusals.js';

import { createInitialState, toSnapshot } from './state.js';

/** Actions on all of the data: backup, restore and deletion. */
export function createDataActions({ getState, setState, commit, repository, clock }) {
  function getSnapshot() {
    const state = getState();
    return toSnapshot(state, state.closedSessions);
  }

  /** `replacements` maps SessionData to its validated form. Sessions changed since are skipped. */
  function getReplacementChanges(replacements) {
    const entries = [...getState().closedSessions];
    return {
      closedSessions: new Map(entries.map(([id, data]) => [id, replacements.get(data) ?? data])),
    };
  }

  /** The host can act between two sessions, so each is read from the state at its turn. */
  async function validateClosedSessions() {
    const replacements = new Map();
    for (const sessionId of getState().closedSessions.keys()) {
      await yieldToEventLoop();
      const storedData = getState().closedSessions.get(sessionId);
      if (storedData === undefined) {
        continue;
      }
      const { data, unreadableKeys, backupKeyCount } = repository.validateSession(storedData);
      replacements.set(storedData, data);
      // A repair is already being written, so the state cannot wait for the end of the loop.
      if (unreadableKeys.length > 0) {
        setState({
          ...getReplacementChanges(replacements),
          unreadableKeys: [...getState().unreadableKeys, ...unreadableKeys],
          backupKeyCount,
        });
      }
    }
    setState(getReplacementChanges(replacements));
  }

  /** Resolves to the JSON text of a backup file. It includes changes that are not saved yet. */
  async function createBackup() {
    await validateClosedSessions();
    return serializeBackup(getSnapshot(), clock.getTime());
  }

  /** Changes nothing: resolves to `{ backup, counts, createdAt }` or a refusal. */
  async function readBackup(bytes) {
    const result = await parseBackup(bytes);
    return result.refusal ? result : { ...result, counts: countRecords(result.backup) };
  }

  /** The open session stays open if the restored data has a session with its id. */
  function restoreBackup({ backup, mode }) {
    assertLegal(
      mode === 'merge' || mode === 'replace',
      `restoreBackup: mode=${mode}, expected merge or replace`,
    );
    const result =
      mode === 'merge' ? mergeBackup(getSnapshot(), backup) : replaceWithBackup(backup);
    if (result.refusal) {
      return result;
    }
    const { snapshot, addedCounts, keptCounts } = result;
    const { sessions, ...collections } = snapshot;
    const openSessionId = getState().openSession?.session.id;
    commit({
      ...collections,
      openSession: sessions.get(openSessionId) ?? null,
      closedSessions: new Map([...sessions].filter(([id]) => id !== openSessionId)),
      undoHistories: new Map(),
    });
    return { addedCounts, keptCounts };
  }

  /** Empties the state at once. Resolves when the removal has been written or has failed. */
  function deleteAllData() {
    const { launchStatus, hasSaveFailed } = getState();
    const flushPromise = repository.deleteAll();
    setState({ ...createInitialState(), launchStatus, hasSaveFailed });
    return flushPromise;
  }

  /** Resolves to JSON text: an object from each backup key to the string that it holds. */
  async function readUnreadableValues() {
    return JSON.stringify(await repository.readBackupValues(), null, 2);
  }

  return { createBackup, readBackup, restoreBackup, deleteAllData, readUnreadableValues };
}
