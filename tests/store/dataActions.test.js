import { MAX_COUNTS } from '../../constants/limits.js';
import { selectUndoHistory } from '../../store/state.js';
import { NIGHT_STEPS, runSteps } from '../support/nightSteps.js';
import {
  createTestContacts,
  createTestSnapshot,
  EMPTY_SNAPSHOT,
  START_TIME,
} from '../support/testData.js';
import { encodeSnapshot } from '../support/testRepository.js';
import { launchStore, relaunchStore } from '../support/testStore.js';

const storedSnapshot = createTestSnapshot(['s1', 's2']);
const otherBackup = createTestSnapshot(['s2', 's3'], { playerCount: 12 });

async function launchWithData(rawValues) {
  return launchStore({ ...(await encodeSnapshot(storedSnapshot)), ...rawValues });
}

/** Opens s2 and records one undo step in it. */
function editOpenSession({ actions }) {
  actions.openSession({ sessionId: 's2' });
  actions.setColumnCount({ columnCount: 1 });
}

const readBackupText = (app, text) => app.actions.readBackup(new TextEncoder().encode(text));

async function restoreOnEmptyApp(text, mode = 'replace') {
  const app = await launchStore();
  const { backup } = await readBackupText(app, text);
  app.actions.restoreBackup({ backup, mode });
  await app.actions.flushWrites();
  return relaunchStore(app);
}

describe('createBackup', () => {
  it('restores to an equal state on an empty app, after each step of a night', async () => {
    const app = await launchStore();
    for (const step of NIGHT_STEPS) {
      await runSteps(app, [step]);
      const restoredApp = await restoreOnEmptyApp(await app.actions.createBackup());
      expect(restoredApp.getSnapshot()).toEqual(app.getSnapshot());
    }
  });

  it('includes changes that could not be saved', async () => {
    const app = await launchWithData();
    app.storage.setWritesFailing(true);
    editOpenSession(app);
    const restoredApp = await restoreOnEmptyApp(await app.actions.createBackup());
    expect(restoredApp.getSnapshot().sessions.get('s2').session.columnCount).toBe(1);
  });

  it('is restorable when a session that was never opened is damaged', async () => {
    const app = await launchWithData({ 'players:s1': '[{"id":7}]' });
    const restoredApp = await restoreOnEmptyApp(await app.actions.createBackup());
    expect(restoredApp.getSnapshot()).toEqual(app.getSnapshot());
  });

  it('reports the damage that it repairs, once', async () => {
    const app = await launchWithData({ 'playerTags:s1': '[{}]' });
    await app.actions.createBackup();
    app.actions.openSession({ sessionId: 's1' });
    expect(app.getState()).toMatchObject({ unreadableKeys: ['playerTags:s1'], backupKeyCount: 1 });
  });

  it('keeps the changes that the host makes while it runs', async () => {
    const app = await launchWithData({ 'playerTags:s1': '[{}]' });
    const backupPromise = app.actions.createBackup();
    app.actions.deleteSession({ sessionId: 's1' });
    editOpenSession(app);
    const expectedSnapshot = app.getSnapshot();
    expect((await restoreOnEmptyApp(await backupPromise)).getSnapshot()).toEqual(expectedSnapshot);
    expect((await relaunchStore(app)).getSnapshot()).toEqual(expectedSnapshot);
  });
});

describe('readBackup', () => {
  it('returns what the file holds, and changes nothing', async () => {
    const text = await (await launchWithData()).actions.createBackup();
    const app = await launchStore();
    expect(await readBackupText(app, text)).toEqual({
      backup: storedSnapshot,
      counts: { contacts: 10, groups: 2, sessions: 2 },
      createdAt: START_TIME,
    });
    expect(app.getSnapshot()).toEqual(EMPTY_SNAPSHOT);
  });

  it('returns a refusal for a foreign file', async () => {
    const result = await readBackupText(await launchStore(), 'name,rating');
    expect(result).toEqual({ refusal: { code: 'backupForeign' } });
  });
});

describe('restoreBackup', () => {
  it('reports the counts of a merge', async () => {
    const { actions } = await launchWithData();
    expect(actions.restoreBackup({ backup: otherBackup, mode: 'merge' })).toEqual({
      addedCounts: { contacts: 2, groups: 0, sessions: 1 },
      keptCounts: { contacts: 10, groups: 2, sessions: 1 },
    });
  });

  it('leaves the open session as it is in a merge', async () => {
    const app = await launchWithData();
    editOpenSession(app);
    const { openSession } = app.getState();
    app.actions.restoreBackup({ backup: otherBackup, mode: 'merge' });
    expect(app.getState().openSession).toBe(openSession);
    expect([...app.getState().closedSessions.keys()]).toEqual(['s1', 's3']);
  });

  it('stores only the backup after a replace', async () => {
    const app = await launchWithData();
    editOpenSession(app);
    app.actions.restoreBackup({ backup: otherBackup, mode: 'replace' });
    await app.actions.flushWrites();
    expect(app.storage.getEntries()).toEqual(await encodeSnapshot(otherBackup));
  });

  it('closes the open session when a replace removes it', async () => {
    const { actions, getState } = await launchWithData();
    actions.openSession({ sessionId: 's1' });
    actions.restoreBackup({ backup: otherBackup, mode: 'replace' });
    expect(getState().openSession).toBeNull();
  });

  it.each(['merge', 'replace'])('clears the undo history with mode=%s', async (mode) => {
    const app = await launchWithData();
    editOpenSession(app);
    app.actions.restoreBackup({ backup: otherBackup, mode });
    expect(selectUndoHistory(app.getState()).undoStack).toEqual([]);
  });

  it('changes nothing when a merge would pass a limit', async () => {
    const { actions, getState } = await launchWithData();
    const stateBefore = getState();
    const contacts = createTestContacts(MAX_COUNTS.contacts + 1).slice(1);
    const result = actions.restoreBackup({ backup: { ...otherBackup, contacts }, mode: 'merge' });
    expect(result.refusal).toMatchObject({ code: 'limit', item: 'contacts' });
    expect(getState()).toBe(stateBefore);
  });

  it('throws on an unknown mode', async () => {
    const { actions } = await launchWithData();
    expect(() => actions.restoreBackup({ backup: otherBackup })).toThrow('mode=undefined');
  });
});

it('deleteAllData gives the state and the storage of a fresh install', async () => {
  const app = await launchWithData({ groups: '[{' });
  editOpenSession(app);
  await app.actions.deleteAllData();
  expect(app.getState()).toEqual((await launchStore()).getState());
  expect(app.storage.getEntries()).toEqual({});
});

it('readUnreadableValues returns each backup key with its raw value', async () => {
  const { actions } = await launchWithData({ groups: '[{' });
  expect(JSON.parse(await actions.readUnreadableValues())).toEqual({ 'backup:groups:1': '[{' });
});
