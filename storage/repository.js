import { readAllEntries } from './chunkedCalls.js';
import { decodeSnapshot, validateSessionData } from './decodeSnapshot.js';
import { diffSnapshots } from './diffSnapshots.js';
import { CLEAR_BATCH, replayJournal } from './journal.js';
import { findUnusedBackupKey, FORMAT_VERSION, FORMAT_VERSION_KEY, isBackupKey } from './keys.js';
import { createWriteQueue } from './writeQueue.js';

/**
 * Loads and saves snapshots, `{ preferences, contacts, groups, sessions: Map<id, SessionData> }`,
 * on `storage`, which has AsyncStorage's `getAllKeys`, `multiGet`, `multiSet` and `multiRemove`.
 * `getNow` dates a session whose record is lost.
 */
export function createRepository(
  storage,
  { onSaveFailedChange = () => {}, getNow = Date.now } = {},
) {
  const writeQueue = createWriteQueue(storage, onSaveFailedChange);
  const validatedSessions = new WeakSet();
  let backupValues = new Map();
  let isLoaded = false;
  let hasFormatVersion = false;
  let loadPromise = null;

  function enqueueChanges(batch) {
    if (batch.size === 0) {
      return;
    }
    if (!hasFormatVersion) {
      batch.set(FORMAT_VERSION_KEY, String(FORMAT_VERSION));
      hasFormatVersion = true;
    }
    writeQueue.enqueueBatch(batch);
  }

  /** Writes each repaired value and the backup of its raw value in one batch. */
  function saveRepairs(repairs) {
    const batch = new Map();
    for (const { key, rawValue, value } of repairs) {
      if (rawValue !== undefined) {
        const backupKey = findUnusedBackupKey(key, backupValues);
        backupValues.set(backupKey, rawValue);
        batch.set(backupKey, rawValue);
      }
      batch.set(key, JSON.stringify(value));
    }
    enqueueChanges(batch);
    return { unreadableKeys: repairs.map(({ key }) => key), backupKeyCount: backupValues.size };
  }

  async function readSnapshot() {
    // While a write is outstanding, the storage does not hold the current state.
    await writeQueue.retry();
    const entries = writeQueue.isEmpty() ? await readAllEntries(storage).catch(() => null) : null;
    if (entries === null) {
      return { status: 'readFailed' };
    }
    const recoveryBatch = replayJournal(entries);
    if (Number(entries.get(FORMAT_VERSION_KEY)) > FORMAT_VERSION) {
      return { status: 'newerFormat' };
    }
    const { snapshot, repairs } = decodeSnapshot(entries, getNow());
    isLoaded = true;
    hasFormatVersion = entries.has(FORMAT_VERSION_KEY);
    backupValues = new Map([...entries].filter(([key]) => isBackupKey(key)));
    if (recoveryBatch) {
      writeQueue.enqueueBatch(recoveryBatch);
    }
    return { status: 'ready', snapshot, ...saveRepairs(repairs) };
  }

  /**
   * Resolves to `{ status: 'ready', snapshot, unreadableKeys, backupKeyCount }`, or, having written
   * nothing, to `{ status: 'newerFormat' }` or `{ status: 'readFailed' }`. Concurrent calls share
   * one read.
   */
  function load() {
    loadPromise ??= readSnapshot().finally(() => {
      loadPromise = null;
    });
    return loadPromise;
  }

  /**
   * Returns `{ data, unreadableKeys, backupKeyCount }` and saves any repair. `storedData` must be
   * the current data of its session, and the caller must replace it with `data`.
   */
  function validateSession(storedData) {
    const { data, repairs } = validatedSessions.has(storedData)
      ? { data: storedData, repairs: [] }
      : validateSessionData(storedData);
    validatedSessions.add(data);
    return { data, ...saveRepairs(repairs) };
  }

  /** Enqueues the difference between two snapshots as one atomic batch. */
  function saveChanges(previous, next) {
    if (!isLoaded) {
      throw new Error('saveChanges: load() has not resolved with status=ready');
    }
    for (const [sessionId, data] of next.sessions) {
      const previousData = previous.sessions.get(sessionId);
      if (previousData === undefined || validatedSessions.has(previousData)) {
        validatedSessions.add(data);
      }
    }
    enqueueChanges(diffSnapshots(previous, next));
    writeQueue.retry();
  }

  /** Removes every key atomically, and discards the writes that are outstanding. */
  function deleteAll() {
    backupValues = new Map();
    hasFormatVersion = false;
    writeQueue.enqueueBatch(CLEAR_BATCH);
    return writeQueue.flush();
  }

  return {
    load,
    validateSession,
    saveChanges,
    deleteAll,
    retry: writeQueue.retry,
    flush: writeQueue.flush,
    readBackupValues: async () => Object.fromEntries(backupValues),
  };
}
