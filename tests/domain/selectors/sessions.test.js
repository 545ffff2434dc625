import { MS_PER_MINUTE } from '../../../constants/time.js';
import {
  partitionSessions,
  selectColumnCount,
  selectEndTimeWarning,
  selectSessionCounts,
} from '../../../domain/selectors/sessions.js';
import { createTestSessionData } from '../../support/testData.js';
import { openTestSession } from '../../support/testSession.js';

it('divides sessions by status, the latest date and then the latest created first', () => {
  const sessions = [
    { id: 'a', date: '2026-03-03', createdAt: 1, status: 'active' },
    { id: 'b', date: '2026-03-10', createdAt: 0, status: 'active' },
    { id: 'c', date: '2026-03-03', createdAt: 2, status: 'active' },
    { id: 'd', date: '2026-04-01', createdAt: 3, status: 'archived' },
  ];
  expect(partitionSessions(sessions)).toMatchObject({
    active: [{ id: 'b' }, { id: 'c' }, { id: 'a' }],
    archived: [{ id: 'd' }],
  });
});

it('counts the records of a session card', () => {
  const data = createTestSessionData('s1', { playerCount: 9, courtCount: 3, finishedCount: 5 });
  expect(selectSessionCounts(data)).toEqual({
    courtCount: 3,
    playerCount: 9,
    matchCount: 5,
    playingCount: 1,
    queuedCount: 1,
  });
});

it.each([
  [null, 1, 1],
  [null, 5, 3],
  [4, 6, 4],
  [4, 2, 2],
])('with columnCount=%s gives %i courts %i columns', (columnCount, courtCount, expectedCount) => {
  expect(selectColumnCount({ session: { columnCount }, courts: Array(courtCount) })).toBe(
    expectedCount,
  );
});

describe('selectEndTimeWarning', () => {
  const getLocalTime = (timeOfDay) => new Date(`2026-03-03T${timeOfDay}`).getTime();

  /** The warning at `timeOfDay` in a session whose first match started at 19:00. */
  async function getWarning(endTime, timeOfDay) {
    const app = await openTestSession({ date: '2026-03-03', endTime });
    app.clock.setTime(getLocalTime('19:00'));
    app.startMatch('a-b');
    return selectEndTimeWarning(app.getData(), getLocalTime(timeOfDay));
  }

  it.each([
    [null, '23:59'],
    ['21:00', '20:45'],
    ['00:30', '23:00'],
  ])('is null for endTime=%s at %s', async (endTime, timeOfDay) => {
    expect(await getWarning(endTime, timeOfDay)).toBeNull();
  });

  it.each([
    ['21:00', '20:46', 14],
    ['21:00', '21:10', -10],
    ['00:05', '23:55', 10],
  ])('for endTime=%s at %s has %i minutes remaining', async (endTime, timeOfDay, minutes) => {
    expect(await getWarning(endTime, timeOfDay)).toEqual({
      remainingMs: minutes * MS_PER_MINUTE,
      typicalMs: 15 * MS_PER_MINUTE,
    });
  });
});
