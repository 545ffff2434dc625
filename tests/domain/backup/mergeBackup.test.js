import { MAX_COUNTS } from '../../../constants/limits.js';
import { mergeBackup, replaceWithBackup } from '../../../domain/backup/mergeBackup.js';
import { createRange } from '../../../utils/collections.js';
import { createTestSnapshot, EMPTY_SNAPSHOT } from '../../support/testData.js';

const backup = createTestSnapshot(['s1', 's2']);
const current = {
  ...createTestSnapshot(['s2', 's3'], { finishedCount: 5 }),
  preferences: EMPTY_SNAPSHOT.preferences,
  contacts: backup.contacts.slice(0, 3).map((contact) => ({ ...contact, name: 'Renamed' })),
  groups: backup.groups.slice(0, 1),
};

describe('mergeBackup', () => {
  it('adds the records whose ids are absent, and leaves the rest unchanged', () => {
    expect(mergeBackup(current, backup).snapshot).toEqual({
      preferences: current.preferences,
      contacts: [...current.contacts, ...backup.contacts.slice(3)],
      groups: backup.groups,
      sessions: new Map(current.sessions).set('s1', backup.sessions.get('s1')),
    });
  });

  it('counts the added and the kept records', () => {
    expect(mergeBackup(current, backup)).toMatchObject({
      addedCounts: { contacts: 7, groups: 1, sessions: 1 },
      keptCounts: { contacts: 3, groups: 1, sessions: 1 },
    });
  });

  it('adds nothing the second time', () => {
    const { snapshot } = mergeBackup(current, backup);
    const { addedCounts } = mergeBackup(snapshot, backup);
    expect(addedCounts).toEqual({ contacts: 0, groups: 0, sessions: 0 });
  });

  it.each(['contacts', 'groups', 'sessions'])('refuses to pass the limit on %s', (item) => {
    const records = createRange(MAX_COUNTS[item]).map((index) => ({ id: `other${index}` }));
    const collection = item === 'sessions' ? new Map(records.map(({ id }) => [id, {}])) : records;
    expect(mergeBackup({ ...current, [item]: collection }, backup)).toEqual({
      refusal: { code: 'limit', item, max: MAX_COUNTS[item] },
    });
  });
});

it('replaceWithBackup returns the backup, with every record counted as added', () => {
  expect(replaceWithBackup(backup)).toEqual({
    snapshot: backup,
    addedCounts: { contacts: 10, groups: 2, sessions: 2 },
    keptCounts: { contacts: 0, groups: 0, sessions: 0 },
  });
});
