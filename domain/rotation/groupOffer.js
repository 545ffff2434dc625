import { MS_PER_MINUTE } from '../../constants/time.js';
import { selectFirstStartTime, selectFreeCourts, selectQueue } from '../selectors/matches.js';

import { allowAnyLineup } from './cancelledLineups.js';
import { createCandidatePool, toIdLineup } from './candidatePool.js';
import { findSchedulableIds } from './groupAvailability.js';
import { createGroupRules, DOUBLES_PLAYER_COUNT, NO_GROUP_RULES, resolveGroups } from './groups.js';
import { createBuckets } from './placements.js';
import { findBestLineup } from './search.js';
import { selectUnlockedPlayers, selectUnqueuedPlayers } from './waitingOrder.js';

const LONG_WAIT_MS = 20 * MS_PER_MINUTE;

/**
 * The best lineup of `players` that holds `playerId`. It keeps together the group members who are
 * among `players` if any lineup does, and otherwise ignores the groups.
 */
function findManualLineup(data, players, playerId, context) {
  const findLineup = (groupRules) => {
    const pool = createCandidatePool(data, players, groupRules, context);
    return findBestLineup(pool, createBuckets(pool), {
      matchType: 'doubles',
      requiredCandidate: pool.candidatesById.get(playerId),
      isAllowed: allowAnyLineup,
    });
  };
  const partialRules = createGroupRules(players, context.groups, data.session.disabledGroupIds);
  return toIdLineup(findLineup(partialRules) ?? findLineup(NO_GROUP_RULES));
}

function createOffer(reason, data, players, playerId, context) {
  return { reason, playerId, lineup: findManualLineup(data, players, playerId, context) };
}

function findEmptyCourtOffer(data, groupRules, context) {
  if (selectFreeCourts(data).length <= selectQueue(data).length) {
    return null;
  }
  const players = selectUnqueuedPlayers(data);
  if (players.length < DOUBLES_PLAYER_COUNT || findSchedulableIds(players, groupRules).size > 0) {
    return null;
  }
  return createOffer('emptyCourt', data, players, players[0].id, context);
}

function findLongWaitOffer(data, groupRules, context) {
  const firstStartTime = selectFirstStartTime(data);
  if (firstStartTime === null) {
    return null;
  }
  const longWaitingPlayers = selectUnqueuedPlayers(data).filter(
    ({ waitingSince }) => context.now - Math.max(waitingSince, firstStartTime) > LONG_WAIT_MS,
  );
  if (longWaitingPlayers.length === 0) {
    return null;
  }
  const players = selectUnlockedPlayers(data);
  const schedulableIds = findSchedulableIds(players, groupRules);
  const blockedPlayer = longWaitingPlayers.find(({ id }) => !schedulableIds.has(id));
  if (!blockedPlayer || players.length < DOUBLES_PLAYER_COUNT) {
    return null;
  }
  return createOffer('longWait', data, players, blockedPlayer.id, context);
}

/**
 * `{ reason, playerId, lineup }`, a Manual match to offer when group rules leave a court empty
 * although enough players wait (`emptyCourt`), or keep `playerId` waiting over 20 minutes
 * (`longWait`). Null otherwise.
 */
export function findGroupOffer(data, context) {
  const groupRules = resolveGroups(data, context);
  if (groupRules.mergedGroupByPlayerId.size === 0) {
    return null;
  }
  return (
    findEmptyCourtOffer(data, groupRules, context) ?? findLongWaitOffer(data, groupRules, context)
  );
}
