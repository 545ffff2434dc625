import { indexById } from '../../utils/collections.js';
import { memoizeByReference } from '../../utils/memoize.js';
import { getPlayerIds, hasPlayer } from '../selectors/matches.js';

import { createCandidatePool, toCandidateLineup } from './candidatePool.js';
import { NO_GROUP_RULES, resolveLineupGroups } from './groups.js';
import { measureLineup } from './score.js';
import { getWaitMs } from './waitingOrder.js';

const indexPlayers = memoizeByReference(indexById);

/** Teams are `close` while their rating sums differ by at most 1 for each player of a team. */
function classifyBalance({ ratingSumA, ratingSumB }, teamSize) {
  if (ratingSumA === ratingSumB) {
    return 'even';
  }
  return Math.abs(ratingSumA - ratingSumB) <= teamSize ? 'close' : 'uneven';
}

function findKeptGroupKind(lineup, mergedGroups) {
  const isWithin = (playerIds, team) => playerIds.every((id) => team.includes(id));
  const keptKinds = mergedGroups
    .flatMap((mergedGroup) => mergedGroup.activeGroups)
    .filter(({ group, playerIds }) =>
      group.kind === 'fixedPartners'
        ? isWithin(playerIds, lineup.teamA) || isWithin(playerIds, lineup.teamB)
        : playerIds.every((id) => hasPlayer(lineup, id)),
    )
    .map(({ group }) => group.kind);
  return keptKinds.includes('fixedPartners') ? 'fixedPartners' : (keptKinds[0] ?? null);
}

/** The terms of the score of `lineup` that its reason line shows. */
export function explainMatch(data, lineup, context) {
  const players = getPlayerIds(lineup).map((id) => indexPlayers(data.players).get(id));
  const measureWithRules = (groupRules) => {
    const pool = createCandidatePool(data, players, groupRules, context);
    return measureLineup(pool, toCandidateLineup(pool, lineup));
  };
  const groupRules = resolveLineupGroups(data, lineup, context);
  const mergedGroups = players.flatMap(({ id }) => groupRules.mergedGroupByPlayerId.get(id) ?? []);
  const terms = measureWithRules(groupRules);
  // The score exempts the partnerships within a group, but those partners are not new.
  const { partnershipCount } = mergedGroups.length === 0 ? terms : measureWithRules(NO_GROUP_RULES);
  const waitsMs = players.map((player) => getWaitMs(player, context.now));
  const longestWaitMs = Math.max(...waitsMs);

  return {
    ratingSumA: terms.ratingSumA,
    ratingSumB: terms.ratingSumB,
    balance: classifyBalance(terms, lineup.teamA.length),
    longestWaitPlayerId: players[waitsMs.indexOf(longestWaitMs)].id,
    longestWaitMs,
    repeatCount: terms.repeatCount,
    hasNewPartners: lineup.teamA.length > 1 && partnershipCount === 0,
    keptGroupKind: findKeptGroupKind(lineup, mergedGroups),
  };
}
