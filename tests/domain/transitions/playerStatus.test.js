import { MS_PER_MINUTE } from '../../../constants/time.js';
import { getDisplayStatus } from '../../../domain/selectors/players.js';
import { openTestSession } from '../../support/testSession.js';

describe.each([
  ['restPlayers', 'resting'],
  ['checkOutPlayers', 'absent'],
])('%s', (actionName, status) => {
  const withdraw = (app, names, resolution) =>
    app.actions[actionName]({ playerIds: app.getIds(names), resolution });

  it(`makes several waiting players ${status}`, async () => {
    const app = await openTestSession();
    withdraw(app, 'ab');
    expect(app.getFieldValues('abc', 'status')).toEqual([status, status, 'waiting']);
  });

  it('records no undo step on a double tap', async () => {
    const app = await openTestSession();
    withdraw(app, 'a');
    expect(withdraw(app, 'a')).toEqual({});
  });

  it('adds the wait that it ends to totalWaitMs', async () => {
    const app = await openTestSession();
    app.startMatch('ab-cd');
    app.advanceMinutes(6);
    withdraw(app, 'e');
    expect(app.getPlayer('e').totalWaitMs).toBe(6 * MS_PER_MINUTE);
  });

  it('takes effect for a playing player when the match ends', async () => {
    const app = await openTestSession();
    const matchId = app.startMatch('ab-cd');
    withdraw(app, 'a');
    expect(app.getPlayer('a').status).toBe('playing');
    app.actions.finishMatch({ matchId });
    expect(app.getPlayer('a')).toMatchObject({ status, pendingStatus: null, gamesPlayed: 1 });
  });

  it('rebuilds a provisional match that holds the player', async () => {
    const app = await openTestSession({ names: 'abcde' });
    app.actions.generateMatches();
    withdraw(app, 'a');
    expect(app.getQueue().map(app.formatPlayers)).toEqual(['bcde']);
  });

  it('removes a provisional match that cannot be rebuilt', async () => {
    const app = await openTestSession({ names: 'abcd' });
    app.actions.generateMatches();
    withdraw(app, 'a');
    expect(app.getData().matches).toEqual([]);
  });

  it('rebuilds nothing when no provisional match holds the player', async () => {
    const app = await openTestSession({ names: 'abcd' });
    app.actions.generateMatches();
    app.actions.addPlayers({ entries: [{ name: 'e' }] });
    app.actions.setPlayerRating({ playerId: app.getId('a'), rating: 10 });
    const expectedQueue = app.getQueue();
    withdraw(app, 'e');
    expect(app.getQueue()).toEqual(expectedQueue);
  });

  describe('in a locked match', () => {
    async function openWithLockedMatch(names = 'abcde') {
      const app = await openTestSession({ names });
      return { ...app, matchId: app.queueMatch('ab-cd') };
    }

    it('offers a substitute and changes nothing', async () => {
      const app = await openWithLockedMatch();
      expect(withdraw(app, 'a')).toEqual({
        refusal: {
          code: 'lockedMatch',
          playerIds: app.getIds('a'),
          substituteIds: app.getIds('e'),
        },
      });
    });

    it('offers no substitute who is withdrawing too', async () => {
      const app = await openWithLockedMatch();
      expect(withdraw(app, 'ae').refusal.substituteIds).toEqual([]);
    });

    it('puts in the substitutes with resolution=substitute', async () => {
      const app = await openWithLockedMatch('abcdef');
      withdraw(app, 'ac', 'substitute');
      expect(app.formatLineup(app.getMatch(app.matchId))).toBe('eb-fd');
      expect(app.getFieldValues('ac', 'status')).toEqual([status, status]);
    });

    it('cancels the match with resolution=cancel', async () => {
      const app = await openWithLockedMatch();
      withdraw(app, 'ab', 'cancel');
      expect(app.getMatch(app.matchId).state).toBe('cancelled');
      expect(app.getFieldValues('abc', 'status')).toEqual([status, status, 'waiting']);
    });
  });
});

describe('resumePlayers', () => {
  it('starts a new wait', async () => {
    const app = await openTestSession();
    app.actions.restPlayers({ playerIds: app.getIds('a') });
    app.advanceMinutes(20);
    app.actions.resumePlayers({ playerIds: app.getIds('a') });
    expect(app.getPlayer('a')).toMatchObject({
      status: 'waiting',
      waitingSince: app.clock.getTime(),
    });
  });

  it('keeps the wait of a player who is already waiting', async () => {
    const app = await openTestSession();
    app.advanceMinutes(20);
    expect(app.actions.resumePlayers({ playerIds: app.getIds('a') })).toEqual({});
  });

  it('credits the games missed without changing gamesPlayed', async () => {
    const app = await openTestSession({ names: 'abcde' });
    app.actions.restPlayers({ playerIds: app.getIds('e') });
    app.playMatch('ab-cd');
    app.playMatch('ab-cd');
    app.actions.resumePlayers({ playerIds: app.getIds('e') });
    expect(app.getPlayer('e')).toMatchObject({ gamesPlayed: 0, gamesCredit: 2 });
  });

  it("revokes a playing player's pending rest", async () => {
    const app = await openTestSession();
    const matchId = app.startMatch('ab-cd');
    app.actions.restPlayers({ playerIds: app.getIds('a') });
    app.actions.resumePlayers({ playerIds: app.getIds('a') });
    app.actions.finishMatch({ matchId });
    expect(app.getPlayer('a').status).toBe('waiting');
  });
});

describe('checkInPlayers', () => {
  it('starts the wait of a player who was not here yet', async () => {
    const app = await openTestSession({ isAbsent: true });
    app.advanceMinutes(30);
    app.actions.checkInPlayers({ playerIds: app.getIds('a') });
    expect(app.getFieldValues('ab', 'waitingSince')).toEqual([app.clock.getTime(), null]);
  });

  it('tells a player who has left from one who is not here yet', async () => {
    const app = await openTestSession({ isAbsent: true });
    app.actions.checkInPlayers({ playerIds: app.getIds('a') });
    app.actions.checkOutPlayers({ playerIds: app.getIds('ab') });
    expect([...'ab'].map(app.getPlayer).map(getDisplayStatus)).toEqual(['left', 'notArrived']);
  });

  it('keeps the record of a player who left and returns', async () => {
    const app = await openTestSession();
    app.playMatch('ab-cd');
    app.actions.checkOutPlayers({ playerIds: app.getIds('a') });
    app.actions.checkInPlayers({ playerIds: app.getIds('a') });
    expect(app.getPlayer('a')).toMatchObject({ status: 'waiting', gamesPlayed: 1 });
  });
});
