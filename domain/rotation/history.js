import { memoizeByReference } from '../../utils/memoize.js';
import { selectFinishedMatches } from '../selectors/matches.js';

const RECENT_MATCH_COUNT = 3;
const NO_MATCH_INDEXES = [];

const indexFinishedMatches = memoizeByReference((matches) => {
  const matchIndexesByPlayerId = new Map();
  const addMatchIndex = (playerId, matchIndex) => {
    const matchIndexes = matchIndexesByPlayerId.get(playerId);
    if (matchIndexes) {
      matchIndexes.push(matchIndex);
    } else {
      matchIndexesByPlayerId.set(playerId, [matchIndex]);
    }
  };
  matches.forEach(({ teamA, teamB }, matchIndex) => {
    for (let index = 0; index < teamA.length; index++) {
      addMatchIndex(teamA[index], matchIndex);
      addMatchIndex(teamB[index], matchIndex);
    }
  });
  return { matches, matchIndexesByPlayerId };
});

/** The finished matches, indexed by player. */
export function selectMatchHistory(data) {
  return indexFinishedMatches(selectFinishedMatches(data));
}

/** The indexes of the finished matches of `playerId`, oldest first. */
export function getMatchIndexes(history, playerId) {
  return history.matchIndexesByPlayerId.get(playerId) ?? NO_MATCH_INDEXES;
}

function isRecentMatch({ matchIndexes }, matchIndex) {
  return (
    matchIndexes.length <= RECENT_MATCH_COUNT ||
    matchIndex >= matchIndexes[matchIndexes.length - RECENT_MATCH_COUNT]
  );
}

function countPairs(pool, candidate) {
  const repeats = new Uint8Array(pool.candidates.length);
  const partnerships = new Uint16Array(pool.candidates.length);
  const oppositions = new Uint16Array(pool.candidates.length);

  const countTeam = (playerIds, matchIndex) => {
    const isOwnTeam = playerIds.includes(candidate.id);
    for (let index = 0; index < playerIds.length; index++) {
      const other = pool.candidatesById.get(playerIds[index]);
      if (other === undefined) {
        continue;
      }
      if (!isOwnTeam) {
        oppositions[other.index] += 1;
      }
      // Pairs within one group count neither as repeats nor as partnerships.
      if (other.unit === candidate.unit) {
        continue;
      }
      if (isOwnTeam) {
        partnerships[other.index] += 1;
      }
      if (isRecentMatch(candidate, matchIndex) || isRecentMatch(other, matchIndex)) {
        repeats[other.index] = 1;
      }
    }
  };
  candidate.matchIndexes.forEach((matchIndex) => {
    countTeam(pool.finishedMatches[matchIndex].teamA, matchIndex);
    countTeam(pool.finishedMatches[matchIndex].teamB, matchIndex);
  });
  return { repeats, partnerships, oppositions };
}

/**
 * `{ repeats, partnerships, oppositions }` between `candidate` and each candidate of `pool`, by
 * candidate index. It is counted on first use, since a search visits few of the candidates.
 */
export function getPairCounts(pool, candidate) {
  candidate.pairCounts ??= countPairs(pool, candidate);
  return candidate.pairCounts;
}
