import { getSessionKey, GLOBAL_KEYS, SESSION_FIELDS } from './keys.js';

/** Returns the batch that turns `previous` into `next`. Values are compared by reference. */
export function diffSnapshots(previous, next) {
  const batch = new Map();
  function addChange(key, previousValue, nextValue) {
    if (previousValue !== nextValue) {
      batch.set(key, nextValue === undefined ? null : JSON.stringify(nextValue));
    }
  }

  for (const key of GLOBAL_KEYS) {
    addChange(key, previous[key], next[key]);
  }
  if (previous.sessions === next.sessions) {
    return batch;
  }
  for (const sessionId of new Set([...previous.sessions.keys(), ...next.sessions.keys()])) {
    const previousData = previous.sessions.get(sessionId);
    const nextData = next.sessions.get(sessionId);
    if (previousData !== nextData) {
      for (const field of SESSION_FIELDS) {
        addChange(getSessionKey(field, sessionId), previousData?.[field], nextData?.[field]);
      }
    }
  }
  return batch;
}
