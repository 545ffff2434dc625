import * as fc from 'fast-check';

import { createInMemoryStorage } from '../../dev/fakes/inMemoryStorage.js';
import { readAllEntries } from '../../storage/chunkedCalls.js';
import { CLEAR_BATCH, replayJournal } from '../../storage/journal.js';
import { createWriteQueue } from '../../storage/writeQueue.js';

const KEYS = ['a', 'b', 'c', 'd'];

const batchArbitrary = fc.oneof(
  { weight: 1, arbitrary: fc.constant(CLEAR_BATCH) },
  {
    weight: 6,
    arbitrary: fc.array(fc.tuple(fc.constantFrom(...KEYS), fc.option(fc.nat().map(String)))),
  },
);
const stepArbitrary = fc.record({
  batch: batchArbitrary,
  fault: fc.option(
    fc.record({ skippedWriteCount: fc.nat(6), appliedFraction: fc.constantFrom(0, 0.5, 1) }),
    { freq: 2 },
  ),
  tickCount: fc.nat(40),
  shouldRelaunch: fc.boolean(),
});

const describeValues = (entries) => KEYS.map((key) => entries.get(key)).join();

async function launchQueue(storedEntries) {
  const storage = createInMemoryStorage(storedEntries);
  const entries = await readAllEntries(storage);
  const recoveryBatch = replayJournal(entries);
  const queue = createWriteQueue(storage, () => {});
  if (recoveryBatch) {
    queue.enqueueBatch(recoveryBatch);
  }
  return { storage, queue, entries, history: [describeValues(entries)] };
}

function applyBatch({ queue, entries, history }, batch) {
  if (batch === CLEAR_BATCH) {
    entries.clear();
  } else {
    batch.forEach(([key, value]) => (value ? entries.set(key, value) : entries.delete(key)));
  }
  history.push(describeValues(entries));
  queue.enqueueBatch(batch === CLEAR_BATCH ? batch : new Map(batch));
}

it('holds a whole number of batches at every instant, under faults and relaunches', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 4 }), async (steps) => {
      let app = await launchQueue({});
      for (const { batch, fault, tickCount, shouldRelaunch } of steps) {
        if (fault) {
          app.storage.scheduleFault(fault);
        }
        applyBatch(app, batch);
        for (let tick = 0; tick < tickCount; tick += 1) {
          await Promise.resolve();
          const entries = new Map(Object.entries(app.storage.getEntries()));
          replayJournal(entries);
          expect(app.history).toContain(describeValues(entries));
        }
        app = shouldRelaunch ? await launchQueue(app.storage.getEntries()) : app;
      }
      while (!app.queue.isEmpty()) {
        await app.queue.retry();
      }
      expect(describeValues(await readAllEntries(app.storage))).toBe(app.history.at(-1));
    }),
    { seed: 1, numRuns: 200 },
  );
});
