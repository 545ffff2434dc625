import { MAX_COUNTS, MAX_LENGTHS } from '../../constants/limits.js';
import { createInMemoryStorage } from '../../dev/fakes/inMemoryStorage.js';
import { createRange } from '../../utils/collections.js';
import {
  createTestContacts,
  createTestGroup,
  createTestSessionData,
  createTestSnapshot,
  EMPTY_SNAPSHOT,
  TYPICAL_SIZE,
} from '../support/testData.js';
import { encodeSnapshot, loadEntries, loadRepository } from '../support/testRepository.js';

/** Text of `length` code points that take 4 bytes each in UTF-8. */
const createWidestText = (length) => '𠮷'.repeat(length);
const overwriteFields = (records, fields) => records.map((record) => ({ ...record, ...fields }));

function createLargestSnapshot() {
  const playerName = createWidestText(MAX_LENGTHS.playerName);
  const title = createWidestText(MAX_LENGTHS.title);
  const contacts = createTestContacts(MAX_COUNTS.contacts);
  const groups = createRange(MAX_COUNTS.groups).map((index) =>
    createTestGroup(index, contacts.slice(0, 4)),
  );
  const { session, courts, players, tags, matches } = createTestSessionData('s0000000', {
    playerCount: MAX_COUNTS.players,
    courtCount: MAX_COUNTS.courts,
    finishedCount: MAX_COUNTS.matches - 2,
    tagCount: MAX_COUNTS.tags,
  });
  const data = {
    session: { ...session, name: title, disabledGroupIds: groups.map((group) => group.id) },
    courts: overwriteFields(courts, { name: title }),
    players: overwriteFields(players, { name: playerName }),
    tags: overwriteFields(tags, { text: createWidestText(MAX_LENGTHS.tagText) }),
    playerTags: players.flatMap((player) =>
      tags.map((tag) => ({ sessionPlayerId: player.id, tagId: tag.id })),
    ),
    matches: overwriteFields(matches, { courtName: title }),
  };
  const note = createWidestText(MAX_LENGTHS.note);
  return {
    ...EMPTY_SNAPSHOT,
    contacts: overwriteFields(contacts, { name: playerName, note, rating: 10 }),
    groups: overwriteFields(groups, { name: title }),
    sessions: new Map([[session.id, data]]),
  };
}

it('reads back every key when each count and length is at its limit', async () => {
  const { status, unreadableKeys, snapshot, repository } = await loadEntries(
    await encodeSnapshot(createLargestSnapshot()),
  );
  expect({ status, unreadableKeys }).toEqual({ status: 'ready', unreadableKeys: [] });
  expect(repository.validateSession(snapshot.sessions.get('s0000000')).unreadableKeys).toEqual([]);
});

it('fits the maximum number of typical sessions, written as one batch', async () => {
  const sessionIds = createRange(MAX_COUNTS.sessions).map((index) => `s${1_000_000 + index}`);
  const { storage, repository, onSaveFailedChange } = await loadRepository(createInMemoryStorage());
  repository.saveChanges(EMPTY_SNAPSHOT, createTestSnapshot(sessionIds, TYPICAL_SIZE));
  await repository.flush();
  expect(onSaveFailedChange).not.toHaveBeenCalled();
  expect([...(await loadRepository(storage)).snapshot.sessions.keys()]).toEqual(sessionIds);
});

it('keeps the stored data when a write does not fit', async () => {
  const snapshot = createTestSnapshot();
  const entries = await encodeSnapshot(snapshot);
  const maxTotalBytes = createInMemoryStorage(entries).getTotalBytes() + 1000;
  const { storage, repository, onSaveFailedChange } = await loadRepository(
    createInMemoryStorage(entries, { maxTotalBytes }),
  );
  repository.saveChanges(snapshot, createTestSnapshot(['s1', 's2', 's3']));
  await repository.flush();
  expect(onSaveFailedChange).toHaveBeenCalledWith(true);
  expect((await loadRepository(storage)).snapshot).toEqual(snapshot);
});
