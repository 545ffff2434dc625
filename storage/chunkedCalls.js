/**
 * Storage calls for any number of keys. AsyncStorage rejects an empty write, and its `multiGet`
 * takes time quadratic in the key count, so keys are passed in bounded, non-empty chunks.
 */
const MAX_KEYS_PER_CALL = 120;

async function forEachChunk(items, processChunk) {
  for (let index = 0; index < items.length; index += MAX_KEYS_PER_CALL) {
    await processChunk(items.slice(index, index + MAX_KEYS_PER_CALL));
  }
}

/** Returns a Map from every stored key to its string. */
export async function readAllEntries(storage) {
  const entries = new Map();
  await forEachChunk(await storage.getAllKeys(), async (keys) => {
    for (const [key, value] of await storage.multiGet(keys)) {
      if (typeof value === 'string') {
        entries.set(key, value);
      }
    }
  });
  return entries;
}

export function setEntries(storage, pairs) {
  return forEachChunk(pairs, (chunk) => storage.multiSet(chunk));
}

export function removeKeys(storage, keys) {
  return forEachChunk(keys, (chunk) => storage.multiRemove(chunk));
}
