import { IllegalTransitionError } from '../../../domain/refusals.js';
import { getPlayerIds, selectHistory } from '../../../domain/selectors/matches.js';
import { openTestSession, TWELVE_NAMES } from '../../support/testSession.js';

const getIds = (matches) => matches.map((match) => match.id);

async function openWithQueue(options) {
  const app = await openTestSession({ names: TWELVE_NAMES, ...options });
  app.actions.generateMatches();
  return app;
}

describe('generateMatches', () => {
  it.each([
    [8, 2],
    [12, 3],
    [20, 3],
  ])('gives %i players on 2 free courts %i matches', async (playerCount, expectedCount) => {
    const app = await openWithQueue({ names: 'abcdefghijklmnopqrst'.slice(0, playerCount) });
    expect(new Set(app.getQueue().flatMap(getPlayerIds)).size).toBe(4 * expectedCount);
  });

  it('does not count an unavailable court as free', async () => {
    const app = await openTestSession({ names: TWELVE_NAMES });
    app.actions.closeCourt({ courtId: app.getCourtId(0) });
    app.actions.generateMatches();
    expect(app.getQueue()).toHaveLength(2);
  });

  it('counts locked matches toward the length', async () => {
    const app = await openTestSession({ names: TWELVE_NAMES, courtCount: 1 });
    app.queueMatch('ab-cd');
    app.actions.generateMatches();
    expect(app.getQueue().map((match) => match.isLocked)).toEqual([true, false]);
  });

  it('generates singles from 2 players', async () => {
    const app = await openWithQueue({ names: 'ab', defaultType: 'singles' });
    expect(app.getQueue()).toMatchObject([{ type: 'singles', ...app.parseLineup('a-b') }]);
  });

  it.each([
    ['doubles', 'abc'],
    ['singles', 'a'],
  ])('refuses %s with the players %s', async (defaultType, names) => {
    const app = await openTestSession({ names, defaultType });
    expect(app.actions.generateMatches().refusal).toEqual({ code: 'notEnoughPlayers' });
  });

  it('refuses when the queue is full and up to date', async () => {
    const app = await openWithQueue();
    expect(app.actions.generateMatches().refusal).toEqual({ code: 'queueFull' });
  });

  it('refuses when the waiting groups do not fit one match', async () => {
    const app = await openTestSession({ names: 'abcde' });
    app.addGroup('playTogether', 'abc');
    app.addGroup('fixedPartners', 'de');
    expect(app.actions.generateMatches().refusal).toEqual({ code: 'groupsDoNotFit' });
  });

  it('leaves out resting and absent players', async () => {
    const app = await openTestSession({ names: 'abcdef' });
    app.actions.restPlayers({ playerIds: app.getIds('a') });
    app.actions.checkOutPlayers({ playerIds: app.getIds('b') });
    app.actions.generateMatches();
    expect(app.getQueue().map(app.formatPlayers)).toEqual(['cdef']);
  });
});

describe('addManualMatch', () => {
  it.each([
    [true, 0],
    [false, 2],
  ])('with isNext=%s puts the match at queuePos=%i', async (isNext, queuePos) => {
    const app = await openWithQueue({ names: `${TWELVE_NAMES}mn`, courtCount: 1 });
    app.actions.addManualMatch({ ...app.parseLineup('ak-lm'), isNext });
    expect(app.getQueue()[queuePos]).toMatchObject({ manual: true, isLocked: true, queuePos });
  });

  it('accepts singles in a doubles session', async () => {
    const app = await openTestSession();
    expect(app.getMatch(app.queueMatch('a-b')).type).toBe('singles');
  });

  it('rebuilds the provisional matches that lose a player to it', async () => {
    const app = await openWithQueue({ names: 'abcdef', courtCount: 1 });
    app.queueMatch('a-b');
    expect(app.getQueue().map(app.formatPlayers)).toEqual(['cdef', 'ab']);
  });

  it('may separate fixed partners', async () => {
    const app = await openTestSession();
    app.addGroup('fixedPartners', 'ab');
    expect(app.formatLineup(app.getMatch(app.queueMatch('ac-bd')))).toBe('ac-bd');
  });

  it.each([
    ['a player twice', 'ef-eg'],
    ['unequal teams', 'ef-g'],
    ['a playing player', 'a-e'],
    ['a player of a locked match', 'c-e'],
  ])('throws for %s', async (_, lineupText) => {
    const app = await openTestSession();
    app.startMatch('a-b');
    app.queueMatch('c-d');
    expect(() => app.queueMatch(lineupText)).toThrow(IllegalTransitionError);
  });
});

describe('reorderQueue', () => {
  it('moves the match and renumbers the queue', async () => {
    const app = await openWithQueue();
    const [first, second, third] = getIds(app.getQueue());
    app.actions.reorderQueue({ matchId: third, toIndex: 0 });
    expect(app.getQueue()).toMatchObject(
      [third, first, second].map((id, queuePos) => ({ id, queuePos })),
    );
  });

  it('locks only the moved match', async () => {
    const app = await openWithQueue();
    app.actions.reorderQueue({ matchId: app.getQueue()[0].id, toIndex: 1 });
    expect(app.getQueue().map((match) => match.isLocked)).toEqual([false, true, false]);
  });

  it.each([-1, 3])('throws for toIndex=%i in a queue of 3', async (toIndex) => {
    const app = await openWithQueue();
    const matchId = app.getQueue()[0].id;
    expect(() => app.actions.reorderQueue({ matchId, toIndex })).toThrow(`toIndex=${toIndex}`);
  });
});

describe('unlockMatch', () => {
  it('makes a manual match provisional', async () => {
    const app = await openTestSession();
    const matchId = app.queueMatch('ab-cd');
    app.actions.unlockMatch({ matchId });
    expect(app.getMatch(matchId)).toMatchObject({ isLocked: false, manual: false });
  });

  it('records no undo step for a provisional match', async () => {
    const app = await openWithQueue();
    expect(app.actions.unlockMatch({ matchId: app.getQueue()[0].id })).toEqual({});
  });
});

describe('cancelQueuedMatch', () => {
  it('keeps the order of the other matches', async () => {
    const app = await openWithQueue();
    const [first, second, third] = app.getQueue();
    app.actions.cancelQueuedMatch({ matchId: second.id });
    expect(app.getQueue()).toEqual([first, { ...third, queuePos: 1 }]);
  });

  it('keeps the original waitingSince of its players', async () => {
    const app = await openWithQueue();
    const expectedPlayers = app.getData().players;
    app.advanceMinutes(5);
    app.actions.cancelQueuedMatch({ matchId: app.getQueue()[0].id });
    expect(app.getData().players).toEqual(expectedPlayers);
  });

  it('adds the match to the history', async () => {
    const app = await openWithQueue();
    const matchId = app.getQueue()[0].id;
    app.actions.cancelQueuedMatch({ matchId });
    expect(selectHistory(app.getData())).toMatchObject([{ id: matchId, state: 'cancelled' }]);
  });

  it('makes Generate skip the cancelled lineup', async () => {
    const app = await openWithQueue({ names: 'abcde' });
    const [match] = app.getQueue();
    app.actions.cancelQueuedMatch({ matchId: match.id });
    app.actions.generateMatches();
    expect(app.formatPlayers(app.getQueue()[0])).not.toBe(app.formatPlayers(match));
  });

  it('lets Generate repeat the cancelled lineup when no other exists', async () => {
    const app = await openWithQueue({ names: 'ab', defaultType: 'singles' });
    app.actions.cancelQueuedMatch({ matchId: app.getQueue()[0].id });
    app.actions.generateMatches();
    expect(app.getQueue().map(app.formatLineup)).toEqual(['a-b']);
  });
});

describe('announceNextMatch', () => {
  it('locks the head of the queue', async () => {
    const app = await openWithQueue();
    app.actions.announceNextMatch();
    expect(app.getQueue().map((match) => match.isLocked)).toEqual([true, false, false]);
  });

  it('locks nothing when no court is free and exactly one match of players waits', async () => {
    const app = await openWithQueue();
    app.actions.startAllCourts();
    expect(app.actions.announceNextMatch()).toEqual({});
  });

  it('refuses an empty queue', async () => {
    const app = await openTestSession();
    expect(app.actions.announceNextMatch().refusal).toEqual({ code: 'emptyQueue' });
  });
});
