import { MS_PER_MINUTE } from '../../../constants/time.js';
import { openTestSession, TWELVE_NAMES } from '../../support/testSession.js';

const getCourtStates = (app) => app.getData().courts.map((court) => court.state);

describe('startMatch', () => {
  it('puts the match, the court and the players in play', async () => {
    const app = await openTestSession();
    const matchId = app.startMatch('ab-cd', 1);
    expect(app.getCourtMatch(1)).toMatchObject({ id: matchId, startedAt: app.clock.getTime() });
    expect(getCourtStates(app)).toEqual(['free', 'playing']);
    expect(app.getFieldValues('ade', 'status')).toEqual(['playing', 'playing', 'waiting']);
  });

  it('starts a later match and renumbers the queue', async () => {
    const app = await openTestSession({ names: TWELVE_NAMES });
    app.actions.generateMatches();
    const [first, second, third] = app.getQueue();
    app.actions.startMatch({ matchId: second.id, courtId: app.getCourtId(0) });
    expect(app.getQueue()).toEqual([first, { ...third, queuePos: 1 }]);
  });

  it('throws on a double tap, naming the action and the state', async () => {
    const app = await openTestSession();
    const matchId = app.startMatch('ab-cd');
    expect(() => app.actions.startMatch({ matchId, courtId: app.getCourtId(1) })).toThrow(
      `startMatch: match ${matchId} has state=onCourt, expected queued`,
    );
  });

  it('throws for an unavailable court', async () => {
    const app = await openTestSession();
    app.actions.closeCourt({ courtId: app.getCourtId(0) });
    expect(() => app.startMatch('ab-cd')).toThrow('state=unavailable');
  });

  it("adds the wait since the session's first match to totalWaitMs", async () => {
    const app = await openTestSession();
    app.advanceMinutes(24 * 60);
    app.startMatch('ab-cd');
    app.advanceMinutes(7);
    app.startMatch('ef-gh', 1);
    expect(app.getFieldValues('ae', 'totalWaitMs')).toEqual([0, 7 * MS_PER_MINUTE]);
  });
});

describe('startNextMatch', () => {
  it('starts the head of the queue', async () => {
    const app = await openTestSession();
    const matchId = app.queueMatch('ef-gh');
    app.queueMatch('ab-cd');
    app.actions.startNextMatch({ courtId: app.getCourtId(1) });
    expect(app.getCourtMatch(1).id).toBe(matchId);
  });

  it('runs Generate first when the queue is empty', async () => {
    const app = await openTestSession({ names: TWELVE_NAMES });
    app.actions.startNextMatch({ courtId: app.getCourtId(0) });
    expect(getCourtStates(app)).toEqual(['playing', 'free']);
    expect(app.getQueue()).toHaveLength(2);
  });

  it('refuses when too few players wait', async () => {
    const app = await openTestSession({ names: 'abc' });
    const { refusal } = app.actions.startNextMatch({ courtId: app.getCourtId(0) });
    expect(refusal).toEqual({ code: 'notEnoughPlayers' });
  });
});

describe('startAllCourts', () => {
  it('fills every free court and skips an unavailable one', async () => {
    const app = await openTestSession({ names: TWELVE_NAMES, courtCount: 3 });
    app.actions.closeCourt({ courtId: app.getCourtId(1) });
    app.actions.startAllCourts();
    expect(getCourtStates(app)).toEqual(['playing', 'unavailable', 'playing']);
  });

  it('fills as many courts as there are players for', async () => {
    const app = await openTestSession({ names: 'abcdef' });
    app.actions.startAllCourts();
    expect(getCourtStates(app)).toEqual(['playing', 'free']);
  });

  it('generates the matches that a short queue lacks, after the locked ones', async () => {
    const app = await openTestSession();
    app.queueMatch('ae-bf');
    app.actions.startAllCourts();
    expect([0, 1].map(app.getCourtMatch).map(app.formatPlayers)).toEqual(['abef', 'cdgh']);
  });
});

describe('moveMatch', () => {
  it('moves the match with its running timer and frees the previous court', async () => {
    const app = await openTestSession();
    const match = app.getMatch(app.startMatch('ab-cd'));
    app.advanceMinutes(3);
    app.actions.moveMatch({ matchId: match.id, courtId: app.getCourtId(1) });
    expect(app.getCourtMatch(1)).toEqual({ ...match, courtId: app.getCourtId(1) });
    expect(getCourtStates(app)).toEqual(['free', 'playing']);
  });

  it('throws for a court in play', async () => {
    const app = await openTestSession();
    const matchId = app.startMatch('ab-cd');
    app.startMatch('ef-gh', 1);
    expect(() => app.actions.moveMatch({ matchId, courtId: app.getCourtId(1) })).toThrow(
      'state=playing',
    );
  });
});
