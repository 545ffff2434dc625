import { findTimeOfDay } from '../../utils/dates.js';
import { memoizeByReference } from '../../utils/memoize.js';
import { compareText } from '../../utils/text.js';

import { selectFirstStartTime, selectTypicalDurationMs } from './matches.js';

/** Session records divided by status, the latest date first. */
export function partitionSessions(sessions) {
  const sortedSessions = [...sessions].sort(
    (first, second) => compareText(second.date, first.date) || second.createdAt - first.createdAt,
  );
  return {
    active: sortedSessions.filter((session) => session.status === 'active'),
    archived: sortedSessions.filter((session) => session.status === 'archived'),
  };
}

/**
 * Safe on a closed session, whose records have not been validated. Memoized, because the session
 * cards stay mounted under Session home and select this at every action there.
 */
export const selectSessionCounts = memoizeByReference(({ courts, players, matches }) => ({
  courtCount: courts.length,
  playerCount: players.length,
  matchCount: matches.filter((match) => match.state === 'finished').length,
  playingCount: matches.filter((match) => match.state === 'onCourt').length,
  queuedCount: matches.filter((match) => match.state === 'queued').length,
}));

function getDefaultColumnCount(courtCount) {
  return Math.max(1, Math.ceil(Math.sqrt(courtCount)));
}

export function selectColumnCount({ session, courts }) {
  const columnCount = session.columnCount ?? getDefaultColumnCount(courts.length);
  return Math.max(1, Math.min(columnCount, courts.length));
}

/** Returns `{ remainingMs, typicalMs }` once a typical match would pass the end time, or null. */
export function selectEndTimeWarning(data, now) {
  const { date, endTime } = data.session;
  if (endTime === null) {
    return null;
  }
  // An end time earlier than the first match, such as 00:30, is on the following day.
  const remainingMs = findTimeOfDay(date, endTime, selectFirstStartTime(data) ?? now) - now;
  const typicalMs = selectTypicalDurationMs(data);
  return remainingMs < typicalMs ? { remainingMs, typicalMs } : null;
}
