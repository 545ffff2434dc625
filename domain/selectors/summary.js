import { groupBy, sumBy } from '../../utils/collections.js';

import {
  getMatchDurationMs,
  getPlayerIds,
  selectCourtName,
  selectFinishedMatches,
  selectFirstStartTime,
  selectOnCourtMatches,
} from './matches.js';
import { selectPlayerNames } from './players.js';
import { selectCountedWaitMs, selectPlayEndTime } from './waits.js';

function computeStandings(data, contacts, endTime) {
  const namesById = selectPlayerNames(data, contacts);
  const finishedMatches = selectFinishedMatches(data);
  const playedIds = new Set(finishedMatches.flatMap(getPlayerIds));
  const rowsById = new Map();
  for (const player of data.players) {
    const currentWaitMs =
      player.status === 'waiting' ? selectCountedWaitMs(data, player, endTime) : 0;
    if (player.hasArrived || playedIds.has(player.id)) {
      rowsById.set(player.id, {
        id: player.id,
        name: namesById.get(player.id),
        gameCount: player.gamesPlayed,
        winCount: 0,
        pointDifference: 0,
        waitMs: player.totalWaitMs + currentWaitMs,
      });
    }
  }

  function addResult(playerIds, hasWon, pointDifference) {
    for (const playerId of playerIds) {
      const row = rowsById.get(playerId);
      row.winCount += hasWon ? 1 : 0;
      row.pointDifference += pointDifference;
    }
  }
  for (const { teamA, teamB, scoreA, scoreB, winner } of finishedMatches) {
    const margin = scoreA === null ? 0 : scoreA - scoreB;
    addResult(teamA, winner === 'A', margin);
    addResult(teamB, winner === 'B', -margin);
  }

  const compareRows = (first, second) =>
    second.winCount - first.winCount || second.pointDifference - first.pointDifference;
  const rows = [...rowsById.values()].sort(compareRows);
  rows.forEach((row, index) => {
    const isTied = index > 0 && compareRows(rows[index - 1], row) === 0;
    row.rank = isTied ? rows[index - 1].rank : index + 1;
  });
  return rows;
}

function computeCourtUse(data, durationMs, now) {
  const matches = [
    ...selectFinishedMatches(data),
    ...selectOnCourtMatches(data).map((match) => ({ ...match, endedAt: now })),
  ];
  const matchesByCourt = groupBy(matches, (match) => match.courtId ?? `removed:${match.courtName}`);
  const courtIds = new Set([...data.courts.map((court) => court.id), ...matchesByCourt.keys()]);
  return [...courtIds].map((id) => {
    const courtMatches = matchesByCourt.get(id) ?? [];
    return {
      id,
      name: selectCourtName(data, courtMatches[0] ?? { courtId: id }),
      matchCount: courtMatches.filter((match) => match.state === 'finished').length,
      useRatio:
        durationMs > 0 ? Math.min(1, sumBy(courtMatches, getMatchDurationMs) / durationMs) : 0,
    };
  });
}

/** Standings, waits and court use, counted from the session's first match. */
export function selectSummary(data, { now, contacts }) {
  const endTime = selectPlayEndTime(data, now);
  const durationMs = Math.max(0, endTime - (selectFirstStartTime(data) ?? endTime));
  const standings = computeStandings(data, contacts, endTime);
  const gameCounts = standings.map((row) => row.gameCount);
  const waits = standings.map((row) => row.waitMs);
  return {
    matchCount: selectFinishedMatches(data).length,
    durationMs,
    standings,
    minGameCount: standings.length > 0 ? Math.min(...gameCounts) : 0,
    maxGameCount: Math.max(0, ...gameCounts),
    maxWaitMs: Math.max(0, ...waits),
    meanWaitMs: sumBy(standings, (row) => row.waitMs) / Math.max(1, standings.length),
    courts: computeCourtUse(data, durationMs, now),
  };
}
