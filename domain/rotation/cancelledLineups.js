import { getPlayerIds } from '../selectors/matches.js';

import { toIdLineup } from './candidatePool.js';

const joinSorted = (ids) => [...ids].sort().join();
const getPlayersKey = (lineup) => joinSorted(getPlayerIds(lineup));
const getTeamsKey = ({ teamA, teamB }) => joinSorted([joinSorted(teamA), joinSorted(teamB)]);

export const allowAnyLineup = () => true;

/** The matches that were cancelled from the queue since the last Finish. */
function selectCancelledMatches({ matches }) {
  const cancelledMatches = [];
  for (let index = matches.length - 1; index >= 0 && matches[index].state !== 'finished'; index--) {
    if (matches[index].state === 'cancelled' && matches[index].startedAt === null) {
      cancelledMatches.push(matches[index]);
    }
  }
  return cancelledMatches;
}

/**
 * Predicates on a lineup of candidates, from strictest to loosest: other players than in any
 * cancelled match, the same players in other teams, and any lineup.
 */
export function createLineupFilters(data) {
  const cancelledMatches = selectCancelledMatches(data);
  if (cancelledMatches.length === 0) {
    return [allowAnyLineup];
  }
  const createFilter = (getKey) => {
    const cancelledKeys = new Set(cancelledMatches.map(getKey));
    return (lineup) => !cancelledKeys.has(getKey(toIdLineup(lineup)));
  };
  return [createFilter(getPlayersKey), createFilter(getTeamsKey), allowAnyLineup];
}
