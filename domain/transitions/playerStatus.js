/** Rest, Resume, check-in and leaving. */
import { createRefusal } from '../refusals.js';
import { rankSubstitutes } from '../rotation/substitutes.js';
import { selectActiveMatch } from '../selectors/matches.js';

import {
  getArrivalChanges,
  getOffCourtChanges,
  getWaitEndChanges,
  updatePlayers,
} from './playerStates.js';
import { cancelQueuedMatch } from './queue.js';
import { releaseFromProvisionalMatches } from './queueRebuild.js';
import { getPlayer } from './records.js';
import { replacePlayer } from './swaps.js';

function filterPlayerIds(data, playerIds, predicate) {
  return playerIds.filter((playerId) => predicate(getPlayer(data, playerId)));
}

function findLockedMatch(data, playerId) {
  const match = selectActiveMatch(data, playerId);
  return match?.state === 'queued' && match.isLocked ? match : undefined;
}

/** Gives each locked slot of `playerIds` to the best substitute. Null if there are too few. */
function substituteInLockedMatches(data, playerIds, context) {
  let nextData = data;
  const substituteIds = [];
  for (const playerId of playerIds) {
    const match = findLockedMatch(nextData, playerId);
    if (match) {
      const substituteId = rankSubstitutes(nextData, match, playerId, context).find(
        (id) => !playerIds.includes(id),
      );
      if (!substituteId) {
        return null;
      }
      nextData = replacePlayer(nextData, { matchId: match.id, playerId, substituteId }, context);
      substituteIds.push(substituteId);
    }
  }
  return { data: nextData, substituteIds };
}

function cancelLockedMatches(data, playerIds, context) {
  return playerIds.reduce((nextData, playerId) => {
    const match = findLockedMatch(nextData, playerId);
    return match ? cancelQueuedMatch(nextData, { matchId: match.id }, context) : nextData;
  }, data);
}

/** `resolution` is the host's answer to the `lockedMatch` refusal: 'substitute' or 'cancel'. */
function releaseFromLockedMatches(data, { playerIds, resolution }, context) {
  const lockedPlayerIds = playerIds.filter((playerId) => findLockedMatch(data, playerId));
  if (lockedPlayerIds.length === 0) {
    return data;
  }
  if (resolution === 'cancel') {
    return cancelLockedMatches(data, lockedPlayerIds, context);
  }
  const substitution = substituteInLockedMatches(data, playerIds, context);
  if (resolution === 'substitute' && substitution) {
    return substitution.data;
  }
  return createRefusal('lockedMatch', {
    playerIds: lockedPlayerIds,
    substituteIds: substitution?.substituteIds ?? [],
  });
}

/** For a playing player, `status` takes effect when the match ends. */
function withdrawPlayers(data, playerIds, status, resolution, context) {
  if (playerIds.length === 0) {
    return data;
  }
  const releasedData = releaseFromLockedMatches(data, { playerIds, resolution }, context);
  if (releasedData.refusal) {
    return releasedData;
  }
  const nextData = updatePlayers(releasedData, playerIds, (player) =>
    player.status === 'playing'
      ? { pendingStatus: status }
      : {
          ...getWaitEndChanges(data, player, context.now),
          ...getOffCourtChanges(status, context.now),
        },
  );
  return releaseFromProvisionalMatches(nextData, playerIds, context);
}

export function restPlayers(data, { playerIds, resolution }, context) {
  const activeIds = filterPlayerIds(data, playerIds, ({ status, pendingStatus }) =>
    ['waiting', 'playing'].includes(pendingStatus ?? status),
  );
  return withdrawPlayers(data, activeIds, 'resting', resolution, context);
}

export function checkOutPlayers(data, { playerIds, resolution }, context) {
  const presentIds = filterPlayerIds(
    data,
    playerIds,
    ({ status, pendingStatus }) => (pendingStatus ?? status) !== 'absent',
  );
  return withdrawPlayers(data, presentIds, 'absent', resolution, context);
}

/** Resumes resting players, checks in absent ones, and revokes a playing player's pending rest. */
export function resumePlayers(data, { playerIds }, { now }) {
  const inactiveIds = filterPlayerIds(data, playerIds, ({ status, pendingStatus }) =>
    ['resting', 'absent'].includes(pendingStatus ?? status),
  );
  if (inactiveIds.length === 0) {
    return data;
  }
  return updatePlayers(data, inactiveIds, (player) =>
    player.status === 'playing' ? { pendingStatus: null } : getArrivalChanges(data, player, now),
  );
}
