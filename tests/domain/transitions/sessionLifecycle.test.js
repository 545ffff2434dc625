import { MS_PER_MINUTE } from '../../../constants/time.js';
import { selectPlayerTags } from '../../../domain/selectors/players.js';
import { openTestSession } from '../../support/testSession.js';

const getMatchStates = (app) => app.getData().matches.map((match) => match.state);

/** One match in play for 10 minutes, and one queued. */
async function openInPlay() {
  const app = await openTestSession();
  app.startMatch('ab-cd');
  app.queueMatch('ef-gh');
  app.advanceMinutes(10);
  return app;
}

describe('duplicateSession', () => {
  function duplicate(app, input) {
    const sessionId = app.getData().session.id;
    app.actions.duplicateSession({
      sessionId,
      nameSuffix: ' (copy)',
      date: '2026-03-10',
      ...input,
    });
    return app.getData();
  }

  it('creates an active session with the given date and no matches', async () => {
    const app = await openInPlay();
    app.actions.archiveSession();
    expect(duplicate(app)).toMatchObject({
      session: { date: '2026-03-10', status: 'active', sourceSessionId: app.sessionId },
      matches: [],
    });
  });

  it.each([
    ['Club Night', 'Club Night (copy)'],
    ['Club Night (copy)', 'Club Night (copy) (copy)'],
    ['𠮷'.repeat(60), `${'𠮷'.repeat(53)} (copy)`],
  ])('names the copy of "%s"', async (name, expectedName) => {
    expect(duplicate(await openTestSession({ name })).session.name).toBe(expectedName);
  });

  it('copies the courts, all free', async () => {
    const app = await openInPlay();
    app.actions.closeCourt({ courtId: app.getCourtId(1) });
    expect(duplicate(app).courts).toMatchObject([
      { name: 'Court 1', state: 'free' },
      { name: 'Court 2', state: 'free' },
    ]);
  });

  it('copies the players as waiting from now with no games', async () => {
    const app = await openTestSession({ names: 'abc' });
    app.playMatch('a-b');
    app.actions.checkOutPlayers({ playerIds: app.getIds('c') });
    const fields = { status: 'waiting', gamesPlayed: 0, gamesCredit: 0, totalWaitMs: 0 };
    expect(duplicate(app).players).toMatchObject(
      [...'abc'].map((name) => ({ name, ...fields, waitingSince: app.clock.getTime() })),
    );
  });

  it('copies the players as not here yet with isAbsent', async () => {
    const { players } = duplicate(await openTestSession({ names: 'a' }), { isAbsent: true });
    expect(players).toMatchObject([{ status: 'absent', hasArrived: false }]);
  });

  it('copies the tags and who has them', async () => {
    const app = await openTestSession({ names: 'ab' });
    app.addTag('New', 'b');
    const data = duplicate(app);
    expect(data.players.map(({ id }) => selectPlayerTags(data, id))).toMatchObject([
      [],
      [{ text: 'New', sessionId: data.session.id }],
    ]);
  });

  it('leaves out guests and their tags', async () => {
    const app = await openTestSession({ names: '' });
    app.actions.addPlayers({ entries: [{ name: 'g', isGuest: true }] });
    app.addTag('Guest', 'g');
    expect(duplicate(app)).toMatchObject({ players: [], playerTags: [] });
  });

  it('applies a group that was switched off for the source session', async () => {
    const app = await openTestSession();
    app.actions.disableGroup({ groupId: app.addGroup('fixedPartners', 'ab') });
    expect(duplicate(app).session.disabledGroupIds).toEqual([]);
  });

  it('leaves the source as it was', async () => {
    const app = await openInPlay();
    const source = app.getData();
    duplicate(app);
    expect(app.getSnapshot().sessions.get(app.sessionId)).toEqual(source);
  });
});

describe('archiveSession', () => {
  it('cancels the matches on court and in the queue', async () => {
    const app = await openInPlay();
    app.actions.archiveSession();
    expect(getMatchStates(app)).toEqual(['cancelled', 'cancelled']);
  });

  it('makes the session read-only', async () => {
    const app = await openTestSession();
    app.actions.archiveSession();
    expect(() => app.actions.generateMatches()).toThrow('status=archived');
  });
});

describe('endSession', () => {
  it.each([
    [true, 'finished', 1],
    [false, 'cancelled', 0],
  ])(
    'with shouldFinishMatches=%s leaves the match on court %s and drops the queue',
    async (shouldFinishMatches, state, gamesPlayed) => {
      const app = await openInPlay();
      app.actions.endSession({ shouldFinishMatches });
      expect(getMatchStates(app)).toEqual([state]);
      expect(app.getPlayer('a').gamesPlayed).toBe(gamesPlayed);
      expect(app.getData().session.status).toBe('archived');
    },
  );

  it('counts open waits up to the end of the last match', async () => {
    const app = await openTestSession();
    app.playMatch('ab-cd', { minutes: 10 });
    app.advanceMinutes(600);
    app.actions.endSession({ shouldFinishMatches: true });
    expect(app.getFieldValues('ae', 'totalWaitMs')).toEqual([0, 10 * MS_PER_MINUTE]);
  });
});

describe('restoreSession', () => {
  it('makes the session active with waits that start now', async () => {
    const app = await openTestSession();
    app.actions.archiveSession();
    app.advanceMinutes(600);
    app.actions.restoreSession();
    expect(app.getData().session.status).toBe('active');
    expect(app.getPlayer('a').waitingSince).toBe(app.clock.getTime());
  });

  it('throws for an active session', async () => {
    const app = await openTestSession();
    expect(() => app.actions.restoreSession()).toThrow('status=active');
  });
});
