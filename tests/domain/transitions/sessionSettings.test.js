import { selectCourtName } from '../../../domain/selectors/matches.js';
import { createSessionForm, openTestSession } from '../../support/testSession.js';

function editSession(app, fields) {
  const { session, courts } = app.getData();
  return app.actions.editSession({ ...session, courts, ...fields });
}

describe('editSession', () => {
  it('keeps the id and state of existing courts, and adds free ones in order', async () => {
    const app = await openTestSession({ courtCount: 1 });
    app.startMatch('ab-cd');
    const id = app.getCourtId(0);
    editSession(app, { courts: [{ name: 'New' }, { id, name: 'Show court' }] });
    expect(app.getData().courts).toMatchObject([
      { name: 'New', order: 0, state: 'free' },
      { id, name: 'Show court', order: 1, state: 'playing' },
    ]);
  });

  it('refuses to remove a court in play', async () => {
    const app = await openTestSession();
    app.startMatch('ab-cd', 1);
    const { refusal } = editSession(app, { courts: app.getData().courts.slice(0, 1) });
    expect(refusal).toEqual({ code: 'courtInPlay', courtName: 'Court 2' });
  });

  it('keeps the name of a removed court in the history', async () => {
    const app = await openTestSession();
    const matchId = app.playMatch('ab-cd', { courtIndex: 1 });
    editSession(app, { courts: app.getData().courts.slice(0, 1) });
    expect(selectCourtName(app.getData(), app.getMatch(matchId))).toBe('Court 2');
  });

  it('rebuilds only the provisional matches in a new match type', async () => {
    const app = await openTestSession();
    app.queueMatch('ab-cd');
    app.actions.generateMatches();
    editSession(app, { defaultType: 'singles' });
    expect(app.getQueue().map((match) => match.type)).toEqual(['doubles', 'singles']);
  });

  it.each([
    ['name', { name: ' ' }],
    ['date', { date: '2026-02-30' }],
    ['endTime', { endTime: '24:00' }],
    ['courts', { courts: [] }],
    ['courts.0.name', { courts: [{ name: '' }] }],
  ])('refuses an invalid %s', async (path, fields) => {
    const app = await openTestSession();
    const { refusal } = app.actions.editSession(createSessionForm(fields));
    expect(Object.keys(refusal.fieldErrors)).toEqual([path]);
  });
});

describe('courts', () => {
  it('reopens a closed court', async () => {
    const app = await openTestSession();
    app.actions.closeCourt({ courtId: app.getCourtId(0) });
    app.actions.reopenCourt({ courtId: app.getCourtId(0) });
    expect(app.getData().courts[0].state).toBe('free');
  });

  it('throws on closing a court in play', async () => {
    const app = await openTestSession();
    app.startMatch('ab-cd');
    expect(() => app.actions.closeCourt({ courtId: app.getCourtId(0) })).toThrow('state=playing');
  });

  it('renames a court', async () => {
    const app = await openTestSession();
    app.actions.renameCourt({ courtId: app.getCourtId(0), name: ' Show court ' });
    expect(app.getData().courts[0].name).toBe('Show court');
  });

  it('throws for a column count of 0', async () => {
    const app = await openTestSession();
    expect(() => app.actions.setColumnCount({ columnCount: 0 })).toThrow('"columnCount":0');
  });
});

it('rebuilds the provisional matches in a new rotation mode', async () => {
  const app = await openTestSession({ ratings: { a: 9, c: 9, e: 9, g: 9 } });
  app.actions.generateMatches();
  app.actions.setRotationMode({ rotationMode: 'similarRatings' });
  expect(app.getQueue().map(app.formatPlayers)).toEqual(['aceg', 'bdfh']);
});

describe('switching a group', () => {
  /** The two strongest players are fixed partners, which the best lineup would separate. */
  async function openWithPartners() {
    const app = await openTestSession({ names: 'abcd', ratings: { a: 9, b: 9 } });
    const groupId = app.addGroup('fixedPartners', 'ab');
    app.actions.generateMatches();
    app.actions.disableGroup({ groupId });
    return { ...app, groupId };
  }

  it('off rebuilds the queue without the group', async () => {
    const app = await openWithPartners();
    expect(app.formatLineup(app.getQueue()[0])).not.toBe('ab-cd');
  });

  it('on rebuilds the queue with the group', async () => {
    const app = await openWithPartners();
    app.actions.enableGroup({ groupId: app.groupId });
    expect(app.formatLineup(app.getQueue()[0])).toBe('ab-cd');
  });

  it('off twice records one undo step', async () => {
    const app = await openWithPartners();
    expect(app.actions.disableGroup({ groupId: app.groupId })).toEqual({});
  });
});
