import { findById } from '../../utils/collections.js';
import { hasPlayer, selectQueue } from '../selectors/matches.js';

import { findSchedulableIds } from './groupAvailability.js';
import { DOUBLES_PLAYER_COUNT, resolveGroups } from './groups.js';
import { selectUnlockedPlayers, selectWaitingOrder } from './waitingOrder.js';

/** The name of the group that holds `playerId` and `memberId`, or else one that holds `playerId`. */
function findGroupName({ activeGroups }, playerId, memberId) {
  const ownGroups = activeGroups.filter(({ playerIds }) => playerIds.includes(playerId));
  const sharedGroup = ownGroups.find(({ playerIds }) => playerIds.includes(memberId));
  return (sharedGroup ?? ownGroups[0]).group.name;
}

function findBlocker(data, playerId, context) {
  const groupRules = resolveGroups(data, context);
  const mergedGroup = groupRules.mergedGroupByPlayerId.get(playerId);
  if (!mergedGroup) {
    return null;
  }
  const createBlocker = (code, memberId) => ({
    code,
    playerId: memberId,
    groupName: findGroupName(mergedGroup, playerId, memberId),
  });

  const playingId = mergedGroup.playerIds.find(
    (id) => findById(data.players, id).status === 'playing',
  );
  if (playingId) {
    return createBlocker('memberOnCourt', playingId);
  }
  const unlockedPlayers = selectUnlockedPlayers(data);
  const lockedId = mergedGroup.playerIds.find((id) => !findById(unlockedPlayers, id));
  if (lockedId) {
    return createBlocker('memberInLockedMatch', lockedId);
  }
  const doesNotFit =
    unlockedPlayers.length >= DOUBLES_PLAYER_COUNT &&
    !findSchedulableIds(unlockedPlayers, groupRules).has(playerId);
  return doesNotFit ? createBlocker('groupDoesNotFit', null) : null;
}

/**
 * When `playerId` plays next. `queueIndex` is null outside the queue, `waitRank` starts at 1 and is
 * null unless the player is waiting, and `blocker` is the group rule that keeps them unqueued.
 */
export function explainWait(data, playerId, context) {
  const waitingPlayers = selectWaitingOrder(data);
  const waitIndex = waitingPlayers.findIndex((player) => player.id === playerId);
  const queueIndex = selectQueue(data).findIndex((match) => hasPlayer(match, playerId));
  return {
    queueIndex: queueIndex === -1 ? null : queueIndex,
    waitRank: waitIndex === -1 ? null : waitIndex + 1,
    waitingCount: waitingPlayers.length,
    blocker: waitIndex !== -1 && queueIndex === -1 ? findBlocker(data, playerId, context) : null,
  };
}
