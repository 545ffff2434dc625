import { createInMemoryStorage } from '../../dev/fakes/inMemoryStorage.js';
import { DEFAULT_PREFERENCES } from '../../domain/schemas.js';
import { createRepository } from '../../storage/repository.js';
import { createTestSnapshot, EMPTY_SNAPSHOT, replaceFields } from '../support/testData.js';
import { encodeSnapshot, loadEntries, loadRepository } from '../support/testRepository.js';

const savedSnapshot = createTestSnapshot();
const savedData = savedSnapshot.sessions.get('s1');

async function loadWithValues(rawValues) {
  return loadEntries({ ...(await encodeSnapshot(savedSnapshot)), ...rawValues });
}

describe('intact data', () => {
  it('treats missing keys as empty collections and writes nothing', async () => {
    const { snapshot, storage } = await loadEntries({});
    expect(snapshot).toEqual(EMPTY_SNAPSHOT);
    expect(storage.getWriteCount()).toBe(0);
  });

  it('returns the saved snapshot and writes nothing', async () => {
    const { snapshot, unreadableKeys, storage } = await loadWithValues({});
    expect(snapshot).toEqual(savedSnapshot);
    expect(unreadableKeys).toEqual([]);
    expect(storage.getWriteCount()).toBe(0);
  });

  it('reads each key once, also for concurrent calls', async () => {
    const storage = createInMemoryStorage(await encodeSnapshot(savedSnapshot));
    const multiGet = jest.spyOn(storage, 'multiGet');
    const repository = createRepository(storage);
    await Promise.all([repository.load(), repository.load()]);
    expect(multiGet.mock.calls.flat(2)).toEqual(Object.keys(storage.getEntries()));
  });

  it('leaves the records that a session owns unvalidated', async () => {
    const { snapshot } = await loadWithValues({ 'matches:s1': '[{"id":7}]' });
    expect(snapshot.sessions.get('s1').matches).toEqual([{ id: 7 }]);
  });

  it('ignores unknown keys', async () => {
    const { snapshot } = await loadWithValues({ other: '{', 'session:not an id': '{' });
    expect(snapshot).toEqual(savedSnapshot);
  });
});

describe('a failed read', () => {
  async function loadWithFailingReads() {
    const storage = createInMemoryStorage(await encodeSnapshot(savedSnapshot));
    storage.setReadsFailing(true);
    return loadRepository(storage);
  }

  it('reports readFailed and writes nothing', async () => {
    const { status, storage } = await loadWithFailingReads();
    expect(status).toBe('readFailed');
    expect(storage.getWriteCount()).toBe(0);
  });

  it('rejects saveChanges', async () => {
    const { repository } = await loadWithFailingReads();
    expect(() => repository.saveChanges(EMPTY_SNAPSHOT, savedSnapshot)).toThrow('status=ready');
  });

  it('succeeds when load is called again', async () => {
    const { repository, storage } = await loadWithFailingReads();
    storage.setReadsFailing(false);
    expect((await repository.load()).snapshot).toEqual(savedSnapshot);
  });
});

describe('a newer format version', () => {
  it('reports newerFormat and leaves even corrupt values untouched', async () => {
    const { status, storage } = await loadWithValues({ formatVersion: '2', contacts: '{' });
    expect(status).toBe('newerFormat');
    expect(storage.getWriteCount()).toBe(0);
  });

  it('leaves the interrupted migration of a newer version untouched', async () => {
    const { status, storage } = await loadWithValues({
      journalCommit: '{"setKeys":["formatVersion"]}',
      'journal:formatVersion': '2',
    });
    expect(status).toBe('newerFormat');
    expect(storage.getWriteCount()).toBe(0);
  });
});

describe('corrupt values', () => {
  const corruptCases = ['contacts', 'groups', 'preferences', 'formatVersion', 'session:s1']
    .concat(['courts:s1', 'players:s1', 'tags:s1', 'playerTags:s1', 'matches:s1'])
    .flatMap((key) => ['[{"id":', '', 'null', '[null]'].map((rawValue) => [key, rawValue]));

  it.each(corruptCases)('reports and backs up %s = %j', async (key, rawValue) => {
    const { unreadableKeys, storage } = await loadWithValues({ [key]: rawValue });
    expect(unreadableKeys).toContain(key);
    expect(storage.getEntries()[`backup:${key}:1`]).toBe(rawValue);
  });

  it('treats a corrupt collection as empty', async () => {
    const { snapshot } = await loadWithValues({ 'matches:s1': '[{' });
    expect(snapshot.sessions.get('s1')).toEqual({ ...savedData, matches: [] });
  });

  it('reports a corrupt value at one launch only', async () => {
    const { storage } = await loadWithValues({ 'matches:s1': '[{' });
    expect(await loadRepository(storage)).toMatchObject({ unreadableKeys: [], backupKeyCount: 1 });
  });

  it('never overwrites a backup key', async () => {
    const { repository } = await loadWithValues({ groups: 'second', 'backup:groups:1': 'first' });
    expect(await repository.readBackupValues()).toEqual({
      'backup:groups:1': 'first',
      'backup:groups:2': 'second',
    });
  });

  it('offers a raw value even when its backup cannot be written', async () => {
    const storage = createInMemoryStorage({ contacts: '[{' });
    storage.setWritesFailing(true);
    const { repository } = await loadRepository(storage);
    expect(await repository.readBackupValues()).toEqual({ 'backup:contacts:1': '[{' });
  });

  it('keeps the valid contacts', async () => {
    const contacts = JSON.stringify(replaceFields(savedSnapshot.contacts, 9, { rating: 11 }));
    const { snapshot } = await loadWithValues({ contacts });
    expect(snapshot.contacts).toEqual(savedSnapshot.contacts.slice(0, 9));
  });

  it('keeps one contact of each id', async () => {
    const contacts = JSON.stringify([...savedSnapshot.contacts, savedSnapshot.contacts[0]]);
    expect((await loadWithValues({ contacts })).snapshot).toEqual(savedSnapshot);
  });

  it('removes lost contacts from groups, and groups that become too small', async () => {
    const { contacts } = savedSnapshot;
    const { snapshot } = await loadWithValues({ contacts: JSON.stringify(contacts.slice(3)) });
    expect(snapshot.groups.map((group) => group.memberIds)).toEqual([
      [contacts[3].id, contacts[4].id],
    ]);
  });

  it('keeps the valid preferences', async () => {
    const { snapshot } = await loadWithValues({ preferences: '{"locale":"en","speechRate":9}' });
    expect(snapshot.preferences).toEqual({ ...DEFAULT_PREFERENCES, locale: 'en' });
  });

  it('keeps the valid fields of a session record', async () => {
    const session = JSON.stringify({ ...savedData.session, sport: 'curling' });
    const { snapshot } = await loadWithValues({ 'session:s1': session });
    expect(snapshot.sessions.get('s1').session).toEqual({ ...savedData.session, sport: 'other' });
  });

  it('takes the id of a session from its key', async () => {
    const session = JSON.stringify({ ...savedData.session, id: 's2' });
    expect((await loadWithValues({ 'session:s1': session })).snapshot).toEqual(savedSnapshot);
  });

  it('keeps the collections of a session whose record is corrupt', async () => {
    const { snapshot } = await loadWithValues({ 'session:s1': '{"id' });
    const session = expect.objectContaining({ id: 's1', name: '?' });
    expect(snapshot.sessions.get('s1')).toEqual({ ...savedData, session });
  });

  it('keeps the collections of a session whose record is missing', async () => {
    const { snapshot } = await loadEntries({ 'players:s1': JSON.stringify(savedData.players) });
    expect(snapshot.sessions.get('s1').players).toEqual(savedData.players);
  });
});
