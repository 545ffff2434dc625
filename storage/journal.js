/**
 * Atomic writes on a storage whose `multiSet` is not atomic.
 *
 * A batch is a Map from key to string, or to null for a removal, or it is CLEAR_BATCH. It takes
 * effect when the commit key is written. Writing the same batch again is always safe. After a
 * failure, the next batch written must be the same one or CLEAR_BATCH, because any other would
 * replace staged values that the commit key may still list.
 */
import { z } from 'zod';

import { removeKeys, setEntries } from './chunkedCalls.js';
import { parseJson } from './salvage.js';

const COMMIT_KEY = 'journalCommit';
const STAGED_KEY_PREFIX = 'journal:';

/** The batch that removes every key. */
export const CLEAR_BATCH = Symbol('CLEAR_BATCH');

const commitSchema = z.object({
  isClear: z.boolean().default(false),
  setKeys: z.array(z.string()).default([]),
  removedKeys: z.array(z.string()).default([]),
});

const getStagedKey = (key) => STAGED_KEY_PREFIX + key;

async function applyUnderCommit(storage, commit, applyChanges) {
  await storage.multiSet([[COMMIT_KEY, JSON.stringify(commit)]]);
  await applyChanges();
  await storage.multiRemove([COMMIT_KEY]);
}

function clearStorage(storage) {
  return applyUnderCommit(storage, { isClear: true }, async () => {
    const keys = (await storage.getAllKeys()).filter((key) => key !== COMMIT_KEY);
    await removeKeys(storage, keys);
  });
}

async function writeChanges(storage, batch) {
  const pairs = [...batch].filter(([, value]) => value !== null);
  const stagedPairs = pairs.map(([key, value]) => [getStagedKey(key), value]);
  const setKeys = pairs.map(([key]) => key);
  const removedKeys = [...batch.keys()].filter((key) => batch.get(key) === null);

  await setEntries(storage, stagedPairs);
  await applyUnderCommit(storage, { setKeys, removedKeys }, async () => {
    await setEntries(storage, pairs);
    await removeKeys(storage, removedKeys);
  });
  await removeKeys(storage, setKeys.map(getStagedKey));
}

export function writeBatch(storage, batch) {
  return batch === CLEAR_BATCH ? clearStorage(storage) : writeChanges(storage, batch);
}

function findRecoveryBatch(entries) {
  const stagedKeys = [...entries.keys()].filter((key) => key.startsWith(STAGED_KEY_PREFIX));
  if (!entries.has(COMMIT_KEY)) {
    return stagedKeys.length === 0 ? null : new Map(stagedKeys.map((key) => [key, null]));
  }
  // Even a corrupt commit key shows that staging was complete.
  const commit = commitSchema.safeParse(parseJson(entries.get(COMMIT_KEY))).data ?? {
    setKeys: stagedKeys.map((key) => key.slice(STAGED_KEY_PREFIX.length)),
    removedKeys: [],
  };
  if (commit.isClear) {
    return CLEAR_BATCH;
  }
  const pairs = commit.setKeys
    .filter((key) => entries.has(getStagedKey(key)))
    .map((key) => [key, entries.get(getStagedKey(key))]);
  return new Map([...pairs, ...commit.removedKeys.map((key) => [key, null])]);
}

/**
 * Replays an interrupted write on the Map `entries`, in place. Returns the batch that brings the
 * storage to the same state, or null when no write was interrupted.
 */
export function replayJournal(entries) {
  const batch = findRecoveryBatch(entries);
  if (batch === CLEAR_BATCH) {
    entries.clear();
  } else {
    batch?.forEach((value, key) =>
      value === null ? entries.delete(key) : entries.set(key, value),
    );
  }
  return batch;
}
