import {
  createTestSnapshot,
  EMPTY_SNAPSHOT,
  replaceFields,
  updateSessionData,
} from '../support/testData.js';
import { encodeSnapshot, loadEntries, readNextSnapshot } from '../support/testRepository.js';

const savedSnapshot = createTestSnapshot();
const savedData = savedSnapshot.sessions.get('s1');
const damagedMatches = replaceFields(savedData.matches, 0, { scoreA: 100 });

async function loadSession(changes) {
  const entries = await encodeSnapshot(updateSessionData(savedSnapshot, 's1', changes));
  const context = await loadEntries(entries);
  return { ...context, entries, storedData: context.snapshot.sessions.get('s1') };
}

it('returns an intact session and writes nothing', async () => {
  const { repository, storage, storedData } = await loadSession({});
  const result = repository.validateSession(storedData);
  await repository.flush();
  expect(result).toEqual({ data: savedData, unreadableKeys: [], backupKeyCount: 0 });
  expect(storage.getWriteCount()).toBe(0);
});

it('keeps the valid records and names the damaged key', async () => {
  const { repository, storedData } = await loadSession({ matches: damagedMatches });
  expect(repository.validateSession(storedData)).toEqual({
    data: { ...savedData, matches: savedData.matches.slice(1) },
    unreadableKeys: ['matches:s1'],
    backupKeyCount: 1,
  });
});

it('backs up the raw value', async () => {
  const { repository, storage, entries, storedData } = await loadSession({
    matches: damagedMatches,
  });
  repository.validateSession(storedData);
  await repository.flush();
  expect(storage.getEntries()['backup:matches:s1:1']).toBe(entries['matches:s1']);
});

it('saves every collection that the repair changed', async () => {
  const { repository, storage, storedData } = await loadSession({ matches: [] });
  const { data, unreadableKeys } = repository.validateSession(storedData);
  await repository.flush();
  expect(unreadableKeys).toEqual(['courts:s1', 'players:s1']);
  expect((await readNextSnapshot(storage)).sessions.get('s1')).toEqual(data);
});

it('returns the same reference for data that it has validated', async () => {
  const { repository, storedData } = await loadSession({});
  const { data } = repository.validateSession(storedData);
  expect(repository.validateSession(data).data).toBe(data);
});

it('returns the same reference for data that the app created and then changed', async () => {
  const { repository } = await loadEntries({});
  const nextSnapshot = updateSessionData(savedSnapshot, 's1', { playerTags: [] });
  repository.saveChanges(EMPTY_SNAPSHOT, savedSnapshot);
  repository.saveChanges(savedSnapshot, nextSnapshot);
  const data = nextSnapshot.sessions.get('s1');
  expect(repository.validateSession(data).data).toBe(data);
});

it('still validates a session that was changed before it was opened', async () => {
  const { repository, snapshot } = await loadSession({ matches: damagedMatches });
  const nextSnapshot = updateSessionData(snapshot, 's1', { playerTags: [] });
  repository.saveChanges(snapshot, nextSnapshot);
  const { unreadableKeys } = repository.validateSession(nextSnapshot.sessions.get('s1'));
  expect(unreadableKeys).toEqual(['matches:s1']);
});
