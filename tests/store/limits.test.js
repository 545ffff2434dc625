/** The roster and backup size limits are tested with their parsers. */
import { MAX_COUNTS } from '../../constants/limits.js';
import { createRange } from '../../utils/collections.js';
import {
  createTestContacts,
  createTestGroup,
  createTestSessionData,
  EMPTY_SNAPSHOT,
} from '../support/testData.js';
import {
  addSessionHelpers,
  createEntries,
  createSessionForm,
  openTestSession,
} from '../support/testSession.js';
import { launchStore } from '../support/testStore.js';

async function launchWith(collections) {
  const app = addSessionHelpers(await launchStore());
  app.actions.restoreBackup({ backup: { ...EMPTY_SNAPSHOT, ...collections }, mode: 'replace' });
  return app;
}

function expectLimitRefusal(app, item, max, runAction) {
  const expectedState = app.getState();
  expect(runAction()).toEqual({ refusal: { code: 'limit', item, max } });
  expect(app.getState()).toBe(expectedState);
}

describe('2,000 contacts', () => {
  const newContact = { name: 'New', rating: 5 };

  async function openAtLimit() {
    const app = await launchWith({ contacts: createTestContacts(1999) });
    app.actions.createSession(createSessionForm());
    expect(app.actions.addPlayers({ entries: [newContact] }).refusal).toBeUndefined();
    return app;
  }

  it.each([
    ['saveContact', newContact],
    ['importContacts', { entries: [newContact] }],
    ['addPlayers', { entries: [newContact] }],
    ['importPlayers', { entries: [newContact] }],
  ])('refuse %s', async (actionName, input) => {
    const app = await openAtLimit();
    expectLimitRefusal(app, 'contacts', 2000, () => app.actions[actionName](input));
  });

  it('refuse a redo that would add one', async () => {
    const app = await openAtLimit();
    app.actions.undo();
    app.actions.saveContact(newContact);
    expectLimitRefusal(app, 'contacts', 2000, app.actions.redo);
  });

  it('refuse to undo a deletion', async () => {
    const app = await openAtLimit();
    const { changes } = app.actions.deleteContact({ contactId: app.getContact('New').id });
    app.actions.saveContact(newContact);
    expectLimitRefusal(app, 'contacts', 2000, () => app.actions.undoContactAction(changes));
  });

  it('still allow an edit', async () => {
    const app = await openAtLimit();
    const input = { ...newContact, contactId: app.getContact('New').id };
    expect(app.actions.saveContact(input).refusal).toBeUndefined();
  });
});

it('refuses a group past 2,000', async () => {
  const contacts = createTestContacts(2);
  const groups = createRange(2000).map((index) => createTestGroup(index, contacts));
  const app = await launchWith({ contacts, groups });
  expectLimitRefusal(app, 'groups', 2000, () => app.actions.saveGroup(groups[0]));
});

describe('2,000 sessions', () => {
  let app;
  beforeAll(async () => {
    const sessionIds = createRange(1999).map((index) => `s${index}`);
    app = await launchWith({
      sessions: new Map(sessionIds.map((id) => [id, createTestSessionData(id)])),
    });
    expect(app.actions.createSession(createSessionForm()).refusal).toBeUndefined();
  });

  it.each([
    ['createSession', createSessionForm()],
    ['duplicateSession', { sessionId: 's0', nameSuffix: ' (copy)', date: '2026-03-10' }],
    ['undeleteSession', { deletedSession: createTestSessionData('deleted') }],
  ])('refuse %s', (actionName, input) => {
    expectLimitRefusal(app, 'sessions', 2000, () => app.actions[actionName](input));
  });
});

it('refuses a player past 500, and creates no contact', async () => {
  const app = await openTestSession({ names: createEntries(500).map((entry) => entry.name) });
  expect(app.getData().players).toHaveLength(500);
  expectLimitRefusal(app, 'players', 500, () =>
    app.actions.addPlayers({ entries: [{ name: 'New' }] }),
  );
});

it.each(['createSession', 'editSession'])('refuses a court past 40 in %s', async (actionName) => {
  const app = await openTestSession({ courtCount: 40 });
  expectLimitRefusal(app, 'courts', 40, () =>
    app.actions[actionName](createSessionForm({ courtCount: 41 })),
  );
});

it('refuses a tag past 50', async () => {
  const app = await openTestSession();
  createRange(50).forEach((index) => app.addTag(`Tag ${index}`));
  expect(app.getData().tags).toHaveLength(50);
  expectLimitRefusal(app, 'tags', 50, () => app.actions.createTag({ text: 'New', color: 'red' }));
});

describe('2,000 matches', () => {
  /** One match is in play and one is queued. */
  async function openWithMatches(matchCount) {
    const size = { playerCount: 20, courtCount: 3, finishedCount: matchCount - 2 };
    const app = await launchWith({
      sessions: new Map([['s1', createTestSessionData('s1', size)]]),
    });
    app.actions.openSession({ sessionId: 's1' });
    return app;
  }

  it('are where Generate stops filling the queue', async () => {
    const app = await openWithMatches(MAX_COUNTS.matches - 1);
    app.actions.generateMatches();
    expect(app.getData().matches).toHaveLength(2000);
  });

  it.each([
    ['generateMatches', () => ({})],
    ['startAllCourts', () => ({})],
    ['startNextMatch', (app) => ({ courtId: app.getCourtId(2) })],
    [
      'addManualMatch',
      (app) => ({ teamA: [app.getId('Player 18')], teamB: [app.getId('Player 19')] }),
    ],
  ])('refuse %s', async (actionName, getInput) => {
    const app = await openWithMatches(2000);
    app.actions.startNextMatch({ courtId: app.getCourtId(1) });
    expectLimitRefusal(app, 'matches', 2000, () => app.actions[actionName](getInput(app)));
  });

  it('still allow Finish', async () => {
    const app = await openWithMatches(2000);
    expect(app.actions.finishAndStartNext({ matchId: app.getCourtMatch(0).id }).step).toBeDefined();
  });
});

describe.each([
  ['contact name', 40, (app, name) => app.actions.saveContact({ name, rating: 5 })],
  ['note', 200, (app, note) => app.actions.saveContact({ name: 'a', rating: 5, note })],
  ['session name', 60, (app, name) => app.actions.createSession(createSessionForm({ name }))],
  ['court name', 60, (app, name) => app.actions.renameCourt({ courtId: app.getCourtId(0), name })],
  ['tag', 20, (app, text) => app.actions.createTag({ text, color: 'red' })],
  [
    'group name',
    60,
    (app, name) => {
      const memberIds = [...'ab'].map((member) => app.getContact(member).id);
      return app.actions.saveGroup({ name, kind: 'fixedPartners', memberIds });
    },
  ],
])('a %s', (_, max, saveText) => {
  it(`may have ${max} code points after trimming`, async () => {
    expect(saveText(await openTestSession(), ` ${'𠮷'.repeat(max)} `).refusal).toBeUndefined();
  });

  it(`may not have ${max + 1}`, async () => {
    const { refusal } = saveText(await openTestSession(), 'x'.repeat(max + 1));
    expect(Object.values(refusal.fieldErrors)).toEqual([{ code: 'tooLong', max }]);
  });
});
