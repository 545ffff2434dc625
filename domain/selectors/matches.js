import { MS_PER_MINUTE } from '../../constants/time.js';
import { memoizeByReference } from '../../utils/memoize.js';

const DEFAULT_MATCH_DURATION_MS = 15 * MS_PER_MINUTE;
const MIN_MATCH_COUNT_FOR_MEDIAN = 3;

export function getPlayerIds(lineup) {
  return [...lineup.teamA, ...lineup.teamB];
}

export function hasPlayer(lineup, playerId) {
  return lineup.teamA.includes(playerId) || lineup.teamB.includes(playerId);
}

export function isProvisional(match) {
  return match.state === 'queued' && !match.isLocked;
}

export function getMatchDurationMs(match) {
  return match.startedAt === null ? 0 : Math.max(0, match.endedAt - match.startedAt);
}

const partitionMatches = memoizeByReference((matches) => {
  const partitions = { queued: [], onCourt: [], finished: [], cancelled: [] };
  for (const match of matches) {
    partitions[match.state].push(match);
  }
  partitions.queued.sort((first, second) => first.queuePos - second.queuePos);
  return partitions;
});

export function selectQueue(data) {
  return partitionMatches(data.matches).queued;
}

export function selectOnCourtMatches(data) {
  return partitionMatches(data.matches).onCourt;
}

/** Finished matches, oldest first. */
export function selectFinishedMatches(data) {
  return partitionMatches(data.matches).finished;
}

/** Finished and cancelled matches, newest first. */
export function selectHistory(data) {
  return data.matches
    .filter(({ state }) => state === 'finished' || state === 'cancelled')
    .reverse();
}

export function selectCourtMatch(data, courtId) {
  return selectOnCourtMatches(data).find((match) => match.courtId === courtId);
}

/** The queued or on-court match that holds `playerId`, if any. */
export function selectActiveMatch(data, playerId) {
  const holdsPlayer = (match) => hasPlayer(match, playerId);
  return selectOnCourtMatches(data).find(holdsPlayer) ?? selectQueue(data).find(holdsPlayer);
}

export function selectFreeCourts(data) {
  return data.courts.filter((court) => court.state === 'free');
}

/** The name of the court that `match` is or was on; null for a match that never started. */
export function selectCourtName(data, match) {
  return data.courts.find((court) => court.id === match.courtId)?.name ?? match.courtName;
}

const findFirstStartTime = memoizeByReference((matches) => {
  const startTimes = matches.map((match) => match.startedAt).filter((time) => time !== null);
  return startTimes.length === 0 ? null : Math.min(...startTimes);
});

/** When the session's first match started; null before that. */
export function selectFirstStartTime(data) {
  return findFirstStartTime(data.matches);
}

const computeTypicalDurationMs = memoizeByReference((finishedMatches) => {
  if (finishedMatches.length < MIN_MATCH_COUNT_FOR_MEDIAN) {
    return DEFAULT_MATCH_DURATION_MS;
  }
  const durations = Float64Array.from(finishedMatches, getMatchDurationMs).sort();
  const middleIndex = (durations.length - 1) / 2;
  return (durations[Math.floor(middleIndex)] + durations[Math.ceil(middleIndex)]) / 2;
});

/** The median duration of the finished matches, or 15 minutes until there are three. */
export function selectTypicalDurationMs(data) {
  return computeTypicalDurationMs(selectFinishedMatches(data));
}

/** 'A', 'B' or null. A score decides; without one, the host's choice in `winner` applies. */
export function getWinner({ scoreA, scoreB, winner }) {
  if (scoreA === null || scoreB === null) {
    return winner;
  }
  if (scoreA === scoreB) {
    return null;
  }
  return scoreA > scoreB ? 'A' : 'B';
}

/** The teams of `lineup` with the two players exchanged, wherever either of them appears. */
export function exchangeInLineup(lineup, firstId, secondId) {
  const exchangeId = (id) => {
    if (id === firstId) {
      return secondId;
    }
    return id === secondId ? firstId : id;
  };
  return { teamA: lineup.teamA.map(exchangeId), teamB: lineup.teamB.map(exchangeId) };
}

/** The matches that are on a court in `nextData` and were not on that court in `previousData`. */
export function findArrivingMatches(previousData, nextData) {
  return selectOnCourtMatches(nextData).filter(
    (match) => selectCourtMatch(previousData, match.courtId)?.id !== match.id,
  );
}
