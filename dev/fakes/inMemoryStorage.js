const BYTES_PER_MEGABYTE = 1024 * 1024;

/** The size of Android's CursorWindow. A larger value can be written but not read back. */
export const MAX_VALUE_BYTES = 2 * BYTES_PER_MEGABYTE;
/** The database size that the release configuration sets on Android. */
const MAX_TOTAL_BYTES = 512 * BYTES_PER_MEGABYTE;

const textEncoder = new TextEncoder();

/**
 * A fake of AsyncStorage with the weaknesses of both platforms: Android's size limits, and iOS's
 * writes, which apply one key at a time and can stop partway.
 *
 * `initialEntries` and the result of `getEntries()` are objects from key to stored string.
 */
export function createInMemoryStorage(
  initialEntries = {},
  { maxTotalBytes = MAX_TOTAL_BYTES } = {},
) {
  const entries = new Map();
  let totalBytes = 0;
  let writeCount = 0;
  let scheduledFault = null;
  let areWritesFailing = false;
  let areReadsFailing = false;

  function setEntry(key, value) {
    const byteCount = textEncoder.encode(key + value).length;
    const nextTotalBytes = totalBytes + byteCount - (entries.get(key)?.byteCount ?? 0);
    if (nextTotalBytes > maxTotalBytes) {
      throw new Error(`multiSet: key=${key} exceeds maxTotalBytes=${maxTotalBytes}`);
    }
    entries.set(key, { value, byteCount });
    totalBytes = nextTotalBytes;
  }

  function removeEntry(key) {
    totalBytes -= entries.get(key)?.byteCount ?? 0;
    entries.delete(key);
  }

  function readEntry(key) {
    const entry = entries.get(key);
    if (entry?.byteCount > MAX_VALUE_BYTES) {
      throw new Error(`multiGet: key=${key} has ${entry.byteCount} bytes, max=${MAX_VALUE_BYTES}`);
    }
    return [key, entry?.value ?? null];
  }

  async function read(getResult) {
    if (areReadsFailing) {
      throw new Error('read: injected failure');
    }
    return getResult();
  }

  async function write(items, applyItem) {
    // A native call takes effect after the calling code has returned.
    await Promise.resolve();
    if (items.length === 0) {
      throw new Error('write: items is empty, which AsyncStorage rejects');
    }
    const fault = scheduledFault?.writeIndex === writeCount ? scheduledFault : null;
    writeCount += 1;
    if (areWritesFailing) {
      throw new Error('write: injected failure');
    }
    if (fault) {
      items.slice(0, Math.floor(items.length * fault.appliedFraction)).forEach(applyItem);
      areWritesFailing = fault.isCrash;
      throw new Error(`write: injected fault at writeIndex=${fault.writeIndex}`);
    }
    items.forEach(applyItem);
  }

  /**
   * Rejects the write call that follows `skippedWriteCount` others, after it has applied
   * `appliedFraction` of its keys. With `isCrash`, no later write takes effect either.
   */
  function scheduleFault({ skippedWriteCount = 0, appliedFraction = 0, isCrash = false } = {}) {
    scheduledFault = { writeIndex: writeCount + skippedWriteCount, appliedFraction, isCrash };
  }

  Object.entries(initialEntries).forEach(([key, value]) => setEntry(key, value));

  return {
    getAllKeys: () => read(() => [...entries.keys()]),
    multiGet: (keys) => read(() => keys.map(readEntry)),
    multiSet: (pairs) => write(pairs, ([key, value]) => setEntry(key, value)),
    multiRemove: (keys) => write(keys, removeEntry),

    scheduleFault,
    failNextWrite: () => scheduleFault(),
    setWritesFailing(isFailing) {
      areWritesFailing = isFailing;
    },
    setReadsFailing(isFailing) {
      areReadsFailing = isFailing;
    },
    getEntries: () => Object.fromEntries([...entries].map(([key, { value }]) => [key, value])),
    getWriteCount: () => writeCount,
    getTotalBytes: () => totalBytes,
  };
}
