import { MS_PER_MINUTE } from '../../../constants/time.js';
import {
  findArrivingMatches,
  selectActiveMatch,
  selectHistory,
  selectTypicalDurationMs,
} from '../../../domain/selectors/matches.js';
import { selectIsNextInLine } from '../../../domain/selectors/queue.js';
import { selectSwapOptions } from '../../../domain/selectors/swaps.js';
import { openTestSession } from '../../support/testSession.js';

it('lists the history by when each match ended, newest first', async () => {
  const app = await openTestSession();
  const firstStartedId = app.startMatch('ab-cd');
  const queuedId = app.queueMatch('g-h');
  const secondStartedId = app.playMatch('e-f', { courtIndex: 1 });
  app.actions.cancelQueuedMatch({ matchId: queuedId });
  app.actions.finishMatch({ matchId: firstStartedId });
  app.startMatch('ab-cd');
  expect(selectHistory(app.getData()).map((match) => match.id)).toEqual([
    firstStartedId,
    queuedId,
    secondStartedId,
  ]);
});

it.each([
  [[], 15],
  [[4, 6], 15],
  [[30, 4, 6], 6],
  [[30, 4, 6, 9], 7.5],
])('takes matches of %j minutes to be typically %d', async (durations, expectedMinutes) => {
  const app = await openTestSession();
  durations.forEach((minutes) => app.playMatch('a-b', { minutes }));
  expect(selectTypicalDurationMs(app.getData())).toBe(expectedMinutes * MS_PER_MINUTE);
});

it("finds a player's queued or on-court match, and no finished one", async () => {
  const app = await openTestSession();
  app.playMatch('e-f');
  const expectedIds = [app.startMatch('a-b'), app.queueMatch('c-d'), undefined];
  const matches = app.getIds('ace').map((id) => selectActiveMatch(app.getData(), id));
  expect(matches.map((match) => match?.id)).toEqual(expectedIds);
});

it('finds a moved match as arriving, and not one that stays', async () => {
  const app = await openTestSession({ courtCount: 3 });
  app.startMatch('a-b');
  const matchId = app.startMatch('c-d', 1);
  const { step } = app.actions.moveMatch({ matchId, courtId: app.getCourtId(2) });
  expect(findArrivingMatches(step.before, step.after)).toMatchObject([{ id: matchId }]);
});

describe('selectIsNextInLine', () => {
  it.each([
    ['no court is free and 4 wait', { courtCount: 1 }, true],
    ['a court is free', { courtCount: 2 }, false],
    ['5 wait', { courtCount: 1, names: 'abcdefghi' }, false],
  ])('when %s', async (_, options, isExpected) => {
    const app = await openTestSession(options);
    app.startMatch('ab-cd');
    app.actions.generateMatches();
    expect(selectIsNextInLine(app.getData())).toBe(isExpected);
  });

  it('is false for a locked match', async () => {
    const app = await openTestSession({ courtCount: 1 });
    app.startMatch('ab-cd');
    app.queueMatch('ef-gh');
    expect(selectIsNextInLine(app.getData())).toBe(false);
  });
});

it('offers the best substitutes first, then the opponents and the other matches', async () => {
  const app = await openTestSession({ ratings: { g: 10 } });
  const match = app.getMatch(app.startMatch('ab-cd'));
  app.queueMatch('e-f');
  const options = selectSwapOptions(app.getData(), match, app.getId('a'), app.getContext());
  const getNames = (list) => list.map(({ player }) => player.name).join('');
  const { substitutes, opponents, otherMatches } = options;
  expect([substitutes, opponents, otherMatches].map(getNames)).toEqual(['hg', 'cd', 'ef']);
});
