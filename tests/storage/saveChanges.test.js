import { createTestSnapshot, updateSessionData } from '../support/testData.js';
import {
  encodeSnapshot,
  loadEntries,
  loadRepository,
  readNextSnapshot,
} from '../support/testRepository.js';

const first = createTestSnapshot();
const second = updateSessionData(first, 's1', { tags: [], playerTags: [] });
const third = { ...second, groups: [] };
const fourth = { ...third, groups: first.groups.slice(1) };

async function loadFirstSnapshot(extraEntries) {
  return loadEntries({ ...(await encodeSnapshot(first)), ...extraEntries });
}

function listCommits(multiSet) {
  return multiSet.mock.calls
    .flat(2)
    .filter(([key]) => key === 'journalCommit')
    .map(([, value]) => JSON.parse(value).setKeys);
}

describe('saveChanges', () => {
  it('stores one key per collection and session, and the format version', async () => {
    const entries = await encodeSnapshot(createTestSnapshot(['s1']));
    expect(Object.keys(entries).sort()).toEqual(
      ['formatVersion', 'preferences', 'contacts', 'groups', 'session:s1', 'courts:s1']
        .concat(['players:s1', 'tags:s1', 'playerTags:s1', 'matches:s1'])
        .sort(),
    );
  });

  it('writes only the collections whose references changed', async () => {
    const { repository, storage } = await loadFirstSnapshot();
    const multiSet = jest.spyOn(storage, 'multiSet');
    repository.saveChanges(first, second);
    await repository.flush();
    expect(listCommits(multiSet)).toEqual([['tags:s1', 'playerTags:s1']]);
  });

  it('writes nothing when nothing changed', async () => {
    const { repository, storage } = await loadFirstSnapshot();
    repository.saveChanges(first, { ...first, sessions: new Map(first.sessions) });
    await repository.flush();
    expect(storage.getWriteCount()).toBe(0);
  });

  it('removes every key of a deleted session', async () => {
    const { repository, storage } = await loadFirstSnapshot();
    repository.saveChanges(first, { ...first, sessions: new Map([...first.sessions].slice(1)) });
    await repository.flush();
    expect(storage.getEntries()).toEqual(await encodeSnapshot(createTestSnapshot(['s2'])));
  });
});

describe('a failed write', () => {
  async function failSecondSnapshot() {
    const context = await loadFirstSnapshot();
    context.storage.setWritesFailing(true);
    context.repository.saveChanges(first, second);
    await context.repository.flush();
    return context;
  }

  it('is reported once, however often it is retried', async () => {
    const { repository, onSaveFailedChange } = await failSecondSnapshot();
    await repository.retry();
    expect(onSaveFailedChange.mock.calls).toEqual([[true]]);
  });

  it('is written by retry', async () => {
    const { repository, storage } = await failSecondSnapshot();
    storage.setWritesFailing(false);
    await repository.retry();
    expect(await readNextSnapshot(storage)).toEqual(second);
  });

  it('is repeated by an action that changes nothing', async () => {
    const { repository, storage } = await failSecondSnapshot();
    storage.setWritesFailing(false);
    repository.saveChanges(second, second);
    await repository.flush();
    expect(await readNextSnapshot(storage)).toEqual(second);
  });

  it('stays at the head, while later changes merge into one batch', async () => {
    const { repository, storage } = await failSecondSnapshot();
    repository.saveChanges(second, third);
    await repository.flush();
    storage.setWritesFailing(false);
    const multiSet = jest.spyOn(storage, 'multiSet');
    repository.saveChanges(third, fourth);
    await repository.flush();
    expect(listCommits(multiSet)).toEqual([['tags:s1', 'playerTags:s1'], ['groups']]);
    expect(await readNextSnapshot(storage)).toEqual(fourth);
  });

  it('stays reported until the queue is empty', async () => {
    const { repository, storage, onSaveFailedChange } = await failSecondSnapshot();
    const groupsAtChange = [];
    onSaveFailedChange.mockImplementation(() => groupsAtChange.push(storage.getEntries().groups));
    storage.setWritesFailing(false);
    repository.saveChanges(second, third);
    await repository.flush();
    expect(onSaveFailedChange.mock.calls).toEqual([[true], [false]]);
    expect(groupsAtChange).toEqual(['[]']);
  });

  it('keeps load from returning the stale stored state', async () => {
    const { repository } = await failSecondSnapshot();
    expect(await repository.load()).toEqual({ status: 'readFailed' });
  });

  it('is discarded by deleteAll', async () => {
    const { repository, storage, onSaveFailedChange } = await failSecondSnapshot();
    storage.setWritesFailing(false);
    await repository.deleteAll();
    expect(storage.getEntries()).toEqual({});
    expect(onSaveFailedChange).toHaveBeenLastCalledWith(false);
  });
});

describe('deleteAll', () => {
  it('removes every key, including backup keys', async () => {
    const { repository, storage } = await loadFirstSnapshot({ 'backup:groups:1': '{', other: '1' });
    await repository.deleteAll();
    expect(storage.getEntries()).toEqual({});
    expect(await repository.readBackupValues()).toEqual({});
  });

  it('supersedes a write that fails while in progress, and those behind it', async () => {
    const { repository, storage, onSaveFailedChange } = await loadFirstSnapshot();
    storage.failNextWrite();
    repository.saveChanges(first, second);
    repository.saveChanges(second, third);
    await repository.deleteAll();
    expect(storage.getEntries()).toEqual({});
    expect(onSaveFailedChange).not.toHaveBeenCalled();
  });

  it('keeps a change that follows it, with the format version', async () => {
    const { repository, storage } = await loadFirstSnapshot();
    repository.saveChanges(first, second);
    repository.deleteAll();
    repository.saveChanges(second, third);
    await repository.flush();
    expect(storage.getEntries()).toEqual({ groups: '[]', formatVersion: '1' });
  });
});

describe('an interrupted write', () => {
  const stagedEntries = { 'journal:groups': '[]' };
  const committedEntries = { ...stagedEntries, journalCommit: '{"setKeys":["groups"]}' };

  it('is discarded at launch without the commit key', async () => {
    const { storage } = await loadFirstSnapshot(stagedEntries);
    expect(storage.getEntries()).toEqual(await encodeSnapshot(first));
  });

  it('is completed at launch with the commit key', async () => {
    const { storage } = await loadFirstSnapshot(committedEntries);
    expect(storage.getEntries()).toEqual(await encodeSnapshot({ ...first, groups: [] }));
  });

  it('is completed at launch with a corrupt commit key', async () => {
    const { snapshot } = await loadFirstSnapshot({ ...stagedEntries, journalCommit: '{"set' });
    expect(snapshot.groups).toEqual([]);
  });

  it('is shown even when its completion cannot be written', async () => {
    const { storage } = await loadFirstSnapshot();
    await storage.multiSet(Object.entries(committedEntries));
    storage.setWritesFailing(true);
    const { snapshot, onSaveFailedChange } = await loadRepository(storage);
    expect(snapshot.groups).toEqual([]);
    expect(onSaveFailedChange).toHaveBeenCalledWith(true);
  });
});
