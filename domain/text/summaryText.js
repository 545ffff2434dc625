import { formatDate } from '../../utils/dates.js';

import { formatMinutes, joinDetails } from './formatters.js';

export function formatSignedNumber(value) {
  return value > 0 ? `+${value}` : String(value);
}

export function formatGameRange({ minGameCount, maxGameCount }) {
  return minGameCount === maxGameCount ? String(maxGameCount) : `${minGameCount}–${maxGameCount}`;
}

export function formatStanding(t, row) {
  return joinDetails([
    t('common.gameCount', { count: row.gameCount }),
    t('summary.winCount', { count: row.winCount }),
    row.pointDifference !== 0 && formatSignedNumber(row.pointDifference),
  ]);
}

/** The summary as plain text for a group chat. */
export function formatSummaryText({ t, locale }, session, summary) {
  return [
    joinDetails([session.name, formatDate(session.date, 'll', locale)]),
    joinDetails([
      t('common.matchCount', { count: summary.matchCount }),
      t('common.playerCount', { count: summary.standings.length }),
      formatMinutes(t, summary.durationMs),
    ]),
    '',
    ...summary.standings.map((row) => `${row.rank}. ${row.name} — ${formatStanding(t, row)}`),
  ].join('\n');
}
