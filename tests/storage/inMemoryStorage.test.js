import { createInMemoryStorage, MAX_VALUE_BYTES } from '../../dev/fakes/inMemoryStorage.js';

const PAIRS = Object.entries({ a: '1', b: '2' });

it('cannot read back a value over the limit in UTF-8 bytes', async () => {
  const storage = createInMemoryStorage({ a: '球'.repeat(MAX_VALUE_BYTES / 2) });
  await expect(storage.multiGet(['a'])).rejects.toThrow('key=a');
});

it('rejects a write past the total size', async () => {
  const storage = createInMemoryStorage({}, { maxTotalBytes: 3 });
  await expect(storage.multiSet(PAIRS)).rejects.toThrow('maxTotalBytes=3');
});

it('rejects an empty write', async () => {
  await expect(createInMemoryStorage().multiSet([])).rejects.toThrow('empty');
});

it('fails only the next write after failNextWrite', async () => {
  const storage = createInMemoryStorage();
  storage.failNextWrite();
  await expect(storage.multiSet(PAIRS)).rejects.toThrow('injected');
  await expect(storage.multiSet(PAIRS)).resolves.toBeUndefined();
});

it('applies part of a write at a crash, and nothing after it', async () => {
  const storage = createInMemoryStorage();
  storage.scheduleFault({ appliedFraction: 0.5, isCrash: true });
  await Promise.allSettled([storage.multiSet(PAIRS), storage.multiRemove(['a'])]);
  expect(storage.getEntries()).toEqual({ a: '1' });
});
