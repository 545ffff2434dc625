import { selectHistory } from '../../../domain/selectors/matches.js';
import { openTestSession, TWELVE_NAMES } from '../../support/testSession.js';

/** Players a to d have been on the first court for 10 minutes. */
async function openInPlay(options) {
  const app = await openTestSession(options);
  const matchId = app.startMatch('ab-cd');
  app.advanceMinutes(10);
  return { ...app, matchId };
}

describe.each([
  ['finishMatch', 'finished', 1],
  ['cancelCourtMatch', 'cancelled', 0],
])('%s', (actionName, state, gamesPlayed) => {
  const endMatch = (app, input) => app.actions[actionName]({ matchId: app.matchId, ...input });

  it(`adds the match to the history as ${state} and frees the court`, async () => {
    const app = await openInPlay();
    endMatch(app);
    expect(selectHistory(app.getData())).toMatchObject([{ state, endedAt: app.clock.getTime() }]);
    expect(app.getData().courts[0].state).toBe('free');
  });

  it(`returns the players to waiting from now with gamesPlayed=${gamesPlayed}`, async () => {
    const app = await openInPlay();
    endMatch(app);
    const expectedFields = { status: 'waiting', waitingSince: app.clock.getTime(), gamesPlayed };
    expect([...'abcd'].map(app.getPlayer)).toMatchObject(Array(4).fill(expectedFields));
  });

  it('adds no match to the queue', async () => {
    const app = await openInPlay();
    endMatch(app);
    expect(app.getQueue()).toEqual([]);
  });

  it('rebuilds a provisional match without adding it to the history', async () => {
    const app = await openInPlay({ courtCount: 1 });
    app.actions.generateMatches();
    app.addGroup('fixedPartners', 'ah');
    app.actions.setPlayerRating({ playerId: app.getId('e'), rating: 10 });
    const [provisionalMatch] = app.getQueue();
    endMatch(app);
    expect(app.getQueue()).toHaveLength(1);
    expect(app.formatLineup(app.getQueue()[0])).not.toBe(app.formatLineup(provisionalMatch));
    expect(selectHistory(app.getData())).toHaveLength(1);
  });

  it('keeps a locked match and its position', async () => {
    const app = await openInPlay({ names: TWELVE_NAMES });
    app.actions.generateMatches();
    app.actions.lockMatch({ matchId: app.getQueue()[1].id });
    const lockedMatch = app.getQueue()[1];
    endMatch(app);
    expect(app.getQueue()[1]).toEqual(lockedMatch);
  });

  it('applies nextStatuses', async () => {
    const app = await openInPlay();
    endMatch(app, { nextStatuses: { [app.getId('a')]: 'resting', [app.getId('b')]: 'absent' } });
    expect(app.getFieldValues('abc', 'status')).toEqual(['resting', 'absent', 'waiting']);
  });

  it('throws for a next status that is not off court', async () => {
    const app = await openInPlay();
    const nextStatuses = { [app.getId('a')]: 'playing' };
    expect(() => endMatch(app, { nextStatuses })).toThrow('nextStatuses=');
  });

  it('makes the court unavailable with shouldCloseCourt', async () => {
    const app = await openInPlay();
    endMatch(app, { shouldCloseCourt: true });
    expect(app.getData().courts[0].state).toBe('unavailable');
  });

  it('throws on a double tap', async () => {
    const app = await openInPlay();
    endMatch(app);
    expect(() => endMatch(app)).toThrow(`state=${state}, expected onCourt`);
  });
});

describe('the result', () => {
  it.each([
    [{}, null],
    [{ scoreA: 21, scoreB: 18 }, 'A'],
    [{ scoreA: 0, scoreB: 99 }, 'B'],
    [{ scoreA: 15, scoreB: 15, winner: 'A' }, null],
    [{ winner: 'B' }, 'B'],
    [{ scoreA: 21, scoreB: 18, winner: 'B' }, 'A'],
  ])('%j is stored with winner=%s', async (result, winner) => {
    const app = await openTestSession();
    expect(app.getMatch(app.playMatch('ab-cd', result))).toMatchObject({ ...result, winner });
  });

  it.each([
    [{ scoreA: 100, scoreB: 0 }, 'score'],
    [{ scoreA: -1, scoreB: 0 }, 'score'],
    [{ scoreA: 1.5, scoreB: 0 }, 'score'],
    [{ scoreA: NaN, scoreB: 0 }, 'score'],
    [{ scoreB: 21 }, 'incompleteScore'],
  ])('%o is refused with code=%s', async (result, code) => {
    const app = await openInPlay();
    const { refusal } = app.actions.finishMatch({ matchId: app.matchId, ...result });
    expect(refusal.fieldErrors).toEqual({ scoreA: { code } });
  });
});

describe('finishAndStartNext', () => {
  const turnOver = (app, input) =>
    app.actions.finishAndStartNext({ matchId: app.matchId, ...input });

  it('equals Finish, Generate and starting the head of the queue on that court', async () => {
    const app = await openInPlay({ names: TWELVE_NAMES });
    const expectedApp = await openInPlay({ names: TWELVE_NAMES });
    expectedApp.actions.finishMatch({ matchId: app.matchId });
    expectedApp.actions.generateMatches();
    expectedApp.actions.startNextMatch({ courtId: app.getCourtId(0) });
    turnOver(app);
    expect(app.getData()).toEqual(expectedApp.getData());
  });

  it('starts a locked head as it is', async () => {
    const app = await openInPlay();
    const nextMatchId = app.queueMatch('e-h');
    turnOver(app);
    expect(app.getCourtMatch(0)).toMatchObject({ id: nextMatchId, ...app.parseLineup('e-h') });
  });

  it('starts nextLineup and takes its players out of the queue', async () => {
    const app = await openInPlay();
    turnOver(app, { nextLineup: app.parseLineup('ha-bg') });
    expect(app.formatLineup(app.getCourtMatch(0))).toBe('ha-bg');
    expect(app.getQueue().map(app.formatPlayers)).toEqual(['cdef']);
  });

  it('takes the match type from nextLineup', async () => {
    const app = await openInPlay();
    app.queueMatch('e-f');
    turnOver(app, { nextLineup: app.parseLineup('ef-gh') });
    expect(app.getCourtMatch(0).type).toBe('doubles');
  });

  it('throws if nextLineup holds a player who rests next', async () => {
    const app = await openInPlay();
    const input = {
      nextStatuses: { [app.getId('a')]: 'resting' },
      nextLineup: app.parseLineup('ae-fg'),
    };
    expect(() => turnOver(app, input)).toThrow('are not waiting');
  });

  it('only finishes when no next match can be made', async () => {
    const app = await openInPlay({ names: 'abcd' });
    turnOver(app, { nextStatuses: { [app.getId('a')]: 'absent' } });
    expect(app.getData().matches.map((match) => match.state)).toEqual(['finished']);
  });
});

describe('correctResult', () => {
  it('replaces the score and the winner', async () => {
    const app = await openTestSession();
    const matchId = app.playMatch('ab-cd', { scoreA: 21, scoreB: 18 });
    app.actions.correctResult({ matchId, winner: 'B' });
    expect(app.getMatch(matchId)).toMatchObject({ scoreA: null, scoreB: null, winner: 'B' });
  });

  it('refuses an invalid score', async () => {
    const app = await openTestSession();
    const input = { matchId: app.playMatch('ab-cd'), scoreA: 100, scoreB: 1 };
    expect(app.actions.correctResult(input).refusal.code).toBe('invalidFields');
  });
});

describe('deleteMatch', () => {
  it('decrements gamesPlayed for a finished match', async () => {
    const app = await openTestSession();
    const matchId = app.playMatch('ab-cd');
    app.playMatch('ae-fg');
    app.actions.deleteMatch({ matchId });
    expect(app.getFieldValues('abe', 'gamesPlayed')).toEqual([1, 0, 1]);
  });

  it('keeps gamesPlayed for a cancelled match', async () => {
    const app = await openTestSession();
    app.playMatch('ab-cd');
    const matchId = app.queueMatch('ab-cd');
    app.actions.cancelQueuedMatch({ matchId });
    app.actions.deleteMatch({ matchId });
    expect(app.getPlayer('a').gamesPlayed).toBe(1);
  });

  it('throws for a match in play', async () => {
    const app = await openInPlay();
    expect(() => app.actions.deleteMatch({ matchId: app.matchId })).toThrow('state=onCourt');
  });
});
