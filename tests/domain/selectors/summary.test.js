import { MS_PER_MINUTE } from '../../../constants/time.js';
import { selectSummary } from '../../../domain/selectors/summary.js';
import { replaceFields } from '../../support/testData.js';
import { openTestSession } from '../../support/testSession.js';

const getSummary = (app) => selectSummary(app.getData(), app.getContext());
const getRow = (app, name) => getSummary(app).standings.find((row) => row.name === name);

it('is all zeros for a session without players', async () => {
  expect(getSummary(await openTestSession({ names: '', courtCount: 1 }))).toMatchObject({
    matchCount: 0,
    durationMs: 0,
    standings: [],
    minGameCount: 0,
    maxGameCount: 0,
    meanWaitMs: 0,
    courts: [{ matchCount: 0, useRatio: 0 }],
  });
});

it('ranks by wins, then point difference, with equal ranks for ties', async () => {
  const app = await openTestSession({ names: 'abcd' });
  app.playMatch('ab-cd', { scoreA: 21, scoreB: 15 });
  app.playMatch('c-d', { winner: 'B' });
  expect(getSummary(app).standings).toMatchObject([
    { name: 'a', rank: 1, gameCount: 1, winCount: 1, pointDifference: 6 },
    { name: 'b', rank: 1 },
    { name: 'd', rank: 3, gameCount: 2, winCount: 1, pointDifference: -6 },
    { name: 'c', rank: 4, winCount: 0 },
  ]);
});

it('lists a player who has left, and not one who never arrived', async () => {
  const app = await openTestSession({ names: 'ab', isAbsent: true });
  app.actions.checkInPlayers({ playerIds: app.getIds('a') });
  app.actions.checkOutPlayers({ playerIds: app.getIds('a') });
  expect(getSummary(app).standings.map((row) => row.name)).toEqual(['a']);
});

it('lists every player of a finished match, whatever their stored counts say', async () => {
  const app = await openTestSession({ names: 'ab' });
  app.playMatch('a-b');
  const players = replaceFields(app.getData().players, 0, { hasArrived: false, gamesPlayed: 0 });
  const { standings } = selectSummary({ ...app.getData(), players }, app.getContext());
  expect(standings).toHaveLength(2);
});

it('counts from the first match of a session that was set up the day before', async () => {
  const app = await openTestSession();
  app.advanceMinutes(24 * 60);
  app.startMatch('a-b');
  app.advanceMinutes(5);
  expect(getSummary(app)).toMatchObject({
    durationMs: 5 * MS_PER_MINUTE,
    maxWaitMs: 5 * MS_PER_MINUTE,
  });
});

it('does not count a rest as waiting', async () => {
  const app = await openTestSession();
  app.playMatch('a-b', { minutes: 10 });
  app.actions.restPlayers({ playerIds: app.getIds('c') });
  app.playMatch('a-b', { minutes: 20 });
  app.actions.resumePlayers({ playerIds: app.getIds('c') });
  app.playMatch('a-b', { minutes: 5 });
  expect(getRow(app, 'c').waitMs).toBe(15 * MS_PER_MINUTE);
});

it('stays the same after the session has ended', async () => {
  const app = await openTestSession();
  app.playMatch('ab-cd');
  const expectedSummary = getSummary(app);
  app.advanceMinutes(30);
  app.actions.endSession({ shouldFinishMatches: true });
  app.advanceMinutes(600);
  expect(getSummary(app)).toEqual(expectedSummary);
});

it('measures court use, including a match in play', async () => {
  const app = await openTestSession();
  app.playMatch('a-b', { minutes: 15 });
  app.startMatch('c-d', 1);
  app.advanceMinutes(5);
  expect(getSummary(app).courts).toMatchObject([
    { name: 'Court 1', matchCount: 1, useRatio: 0.75 },
    { name: 'Court 2', matchCount: 0, useRatio: 0.25 },
  ]);
});

it('keeps a removed court', async () => {
  const app = await openTestSession();
  app.playMatch('a-b', { courtIndex: 1 });
  const { session, courts } = app.getData();
  app.actions.editSession({ ...session, courts: courts.slice(0, 1) });
  expect(getSummary(app).courts[1]).toMatchObject({ name: 'Court 2', matchCount: 1 });
});
