import { CLEAR_BATCH, writeBatch } from './journal.js';

/**
 * Writes batches one at a time. The head batch never changes and stays until it is written; later
 * batches merge into one behind it. `onSaveFailedChange` gets true at a failure, and false once
 * the queue is empty again.
 */
export function createWriteQueue(storage, onSaveFailedChange) {
  let batches = [];
  let isWriting = false;
  let hasFailed = false;
  let drainPromise = Promise.resolve();

  function setFailed(isFailed) {
    if (hasFailed !== isFailed) {
      hasFailed = isFailed;
      onSaveFailedChange(isFailed);
    }
  }

  async function drainQueue() {
    isWriting = true;
    while (batches.length > 0) {
      try {
        await writeBatch(storage, batches[0]);
      } catch {
        const isSuperseded = batches[1] === CLEAR_BATCH;
        if (!isSuperseded) {
          break;
        }
      }
      batches.shift();
    }
    isWriting = false;
    setFailed(batches.length > 0);
  }

  /** Starts writing, unless a write is in progress. Returns the same promise as `flush`. */
  function retry() {
    if (!isWriting) {
      drainPromise = drainQueue();
    }
    return drainPromise;
  }

  /** Takes ownership of `batch`. */
  function enqueueBatch(batch) {
    const lastBatch = batches[batches.length - 1];
    if (batch === CLEAR_BATCH) {
      batches = isWriting ? [batches[0], batch] : [batch];
    } else if (batches.length > 1 && lastBatch !== CLEAR_BATCH) {
      batch.forEach((value, key) => lastBatch.set(key, value));
    } else {
      batches.push(batch);
    }
    retry();
  }

  return { enqueueBatch, retry, flush: () => drainPromise, isEmpty: () => batches.length === 0 };
}
