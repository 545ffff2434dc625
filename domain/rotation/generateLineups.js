import { TEAM_SIZES } from '../../constants/options.js';

import { createLineupFilters } from './cancelledLineups.js';
import { createCandidatePool, toIdLineup } from './candidatePool.js';
import { removeIncompleteGroups } from './groupAvailability.js';
import { resolveGroups } from './groups.js';
import { createBuckets } from './placements.js';
import { repartitionLineups } from './repartition.js';
import { findBestLineup } from './search.js';
import { selectUnqueuedPlayers } from './waitingOrder.js';

/** The best lineup of the first unscheduled candidate who has one, under the strictest filter. */
function findNextLineup(pool, buckets, matchType, lineupFilters) {
  for (const isAllowed of lineupFilters) {
    for (let index = 0; index < pool.candidates.length; index++) {
      const requiredCandidate = pool.candidates[index];
      const { unit } = requiredCandidate;
      if (!unit.isScheduled && unit.members[0] === requiredCandidate) {
        const lineup = findBestLineup(pool, buckets, { matchType, requiredCandidate, isAllowed });
        if (lineup) {
          return lineup;
        }
      }
    }
  }
  return null;
}

function generateFromPlayers(data, players, options, context) {
  const { lineupCount, simultaneousCount, lineupFilters } = options;
  const matchType = data.session.defaultType;
  const pool = createCandidatePool(data, players, resolveGroups(data, context), context);
  const buckets = createBuckets(pool);
  const lineups = [];
  while (lineups.length < lineupCount) {
    const lineup = findNextLineup(pool, buckets, matchType, lineupFilters);
    if (lineup === null) {
      break;
    }
    for (const candidate of [...lineup.teamA, ...lineup.teamB]) {
      candidate.unit.isScheduled = true;
    }
    lineups.push(lineup);
  }
  if (matchType === 'doubles' && simultaneousCount > 1) {
    const simultaneousLineups = lineups.splice(0, simultaneousCount);
    lineups.unshift(...repartitionLineups(pool, simultaneousLineups, lineupFilters[0]));
  }
  return lineups;
}

/**
 * Leaves the last of `players` out, unless they are needed to complete one more lineup for a group
 * or to avoid a cancelled lineup.
 */
function generateWithoutLastPlayer(data, players, options, context) {
  const countPreferred = (lineups) => lineups.filter(options.lineupFilters[0]).length;
  const lineups = generateFromPlayers(data, players.slice(0, -1), options, context);
  if (countPreferred(lineups) === options.lineupCount) {
    return lineups;
  }
  const lineupsWithLast = generateFromPlayers(data, players, options, context);
  const advantage =
    lineupsWithLast.length - lineups.length ||
    countPreferred(lineupsWithLast) - countPreferred(lineups);
  return advantage > 0 ? lineupsWithLast : lineups;
}

/**
 * Up to `lineupCount` lineups of the session's default match type, from the waiting players who are
 * in no queued match. The first `simultaneousCount` are for courts that are free together.
 */
export function generateLineups(data, { lineupCount, simultaneousCount }, context) {
  const groupRules = resolveGroups(data, context);
  const players = removeIncompleteGroups(selectUnqueuedPlayers(data), groupRules);
  const lineupSize = 2 * TEAM_SIZES[data.session.defaultType];
  const maxCount = Math.min(lineupCount, Math.floor(players.length / lineupSize));
  if (maxCount <= 0) {
    return [];
  }
  const lineupFilters = createLineupFilters(data);
  const options = { lineupCount: maxCount, simultaneousCount, lineupFilters };

  const leftoverCount = players.length - lineupSize * Math.min(maxCount, simultaneousCount);
  const isLastUngrouped = !groupRules.mergedGroupByPlayerId.has(players[players.length - 1].id);
  const shouldLastSitOut = simultaneousCount >= 2 && leftoverCount === 1 && isLastUngrouped;
  const generate = shouldLastSitOut ? generateWithoutLastPlayer : generateFromPlayers;
  return generate(data, players, options, context).map(toIdLineup);
}
