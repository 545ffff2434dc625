import { MS_PER_MINUTE } from '../../../constants/time.js';
import { IllegalTransitionError } from '../../../domain/refusals.js';
import { openTestSession } from '../../support/testSession.js';

function replace(app, matchId, name, substituteName) {
  const [playerId, substituteId] = app.getIds(name + substituteName);
  return app.actions.replacePlayer({ matchId, playerId, substituteId });
}

const exchange = (app, names) => app.actions.exchangePlayers({ playerIds: app.getIds(names) });

describe('replacePlayer', () => {
  it('puts the substitute in the same slot and locks a queued match', async () => {
    const app = await openTestSession();
    const matchId = app.queueMatch('ab-cd');
    app.actions.unlockMatch({ matchId });
    replace(app, matchId, 'b', 'e');
    expect(app.getMatch(matchId)).toMatchObject({ ...app.parseLineup('ae-cd'), isLocked: true });
  });

  it('exchanges the statuses on court', async () => {
    const app = await openTestSession();
    replace(app, app.startMatch('ab-cd'), 'a', 'e');
    expect(app.getFieldValues('ae', 'status')).toEqual(['waiting', 'playing']);
  });

  it('gives a player who is swapped off court their wait back', async () => {
    const app = await openTestSession();
    app.playMatch('e-f');
    const expectedPlayer = app.getPlayer('a');
    const matchId = app.startMatch('ab-cd');
    app.advanceMinutes(1);
    replace(app, matchId, 'a', 'g');
    expect(app.getPlayer('a')).toEqual(expectedPlayer);
  });

  it("ends the substitute's wait at the start of the match", async () => {
    const app = await openTestSession();
    app.playMatch('e-f', { minutes: 10 });
    replace(app, app.startMatch('ab-cd'), 'a', 'g');
    expect(app.getPlayer('g').totalWaitMs).toBe(10 * MS_PER_MINUTE);
  });

  it('credits the game to the substitute', async () => {
    const app = await openTestSession();
    const matchId = app.startMatch('ab-cd');
    replace(app, matchId, 'a', 'e');
    app.actions.finishMatch({ matchId });
    expect(app.getFieldValues('ae', 'gamesPlayed')).toEqual([0, 1]);
  });

  it('applies the pending rest of the replaced player at once', async () => {
    const app = await openTestSession();
    const matchId = app.startMatch('ab-cd');
    app.actions.restPlayers({ playerIds: app.getIds('a') });
    replace(app, matchId, 'a', 'e');
    expect(app.getPlayer('a')).toMatchObject({ status: 'resting', pendingStatus: null });
  });

  it('rebuilds the provisional match that held the substitute', async () => {
    const app = await openTestSession();
    const matchId = app.startMatch('ab-cd');
    app.actions.generateMatches();
    replace(app, matchId, 'a', 'e');
    expect(app.getQueue().map(app.formatPlayers)).toEqual(['afgh']);
  });

  it.each([
    ['a substitute from the same match', 'a', 'b'],
    ['a substitute from a locked match', 'a', 'e'],
    ['a player outside the match', 'g', 'h'],
  ])('throws for %s', async (_, name, substituteName) => {
    const app = await openTestSession();
    const matchId = app.startMatch('ab-cd');
    app.queueMatch('e-f');
    expect(() => replace(app, matchId, name, substituteName)).toThrow(IllegalTransitionError);
  });
});

describe('exchangePlayers', () => {
  it('changes sides within a match', async () => {
    const app = await openTestSession();
    app.startMatch('ab-cd');
    exchange(app, 'bc');
    expect(app.formatLineup(app.getCourtMatch(0))).toBe('ac-bd');
  });

  it('exchanges players between two courts', async () => {
    const app = await openTestSession();
    app.startMatch('ab-cd');
    app.startMatch('ef-gh', 1);
    exchange(app, 'ah');
    expect([0, 1].map(app.getCourtMatch).map(app.formatLineup)).toEqual(['hb-cd', 'ef-ga']);
  });

  it('locks both queued matches', async () => {
    const app = await openTestSession();
    app.actions.generateMatches();
    app.actions.exchangePlayers({ playerIds: app.getQueue().map((match) => match.teamA[0]) });
    expect(app.getQueue().map((match) => match.isLocked)).toEqual([true, true]);
  });

  it.each(['ae', 'ea'])('exchanges the statuses of %s between court and queue', async (names) => {
    const app = await openTestSession();
    app.startMatch('ab-cd');
    app.queueMatch('ef-gh');
    exchange(app, names);
    expect(app.getFieldValues('ae', 'status')).toEqual(['waiting', 'playing']);
  });

  it.each(['aa', 'ae'])('throws for %s, who are not two players in matches', async (names) => {
    const app = await openTestSession();
    app.startMatch('ab-cd');
    expect(() => exchange(app, names)).toThrow(IllegalTransitionError);
  });
});
