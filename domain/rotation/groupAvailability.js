import { DOUBLES_PLAYER_COUNT } from './groups.js';

/** Removes from `players` those whose group has a member outside `players`. */
export function removeIncompleteGroups(players, { mergedGroupByPlayerId }) {
  if (mergedGroupByPlayerId.size === 0) {
    return players;
  }
  const availableIds = new Set(players.map((player) => player.id));
  const isAvailable = (id) => availableIds.has(id);
  return players.filter(
    (player) => mergedGroupByPlayerId.get(player.id)?.playerIds.every(isAvailable) ?? true,
  );
}

/** The ids of those `players` who are in at least one legal doubles lineup of `players`. */
export function findSchedulableIds(players, groupRules) {
  const getGroupSize = (id) => groupRules.mergedGroupByPlayerId.get(id)?.playerIds.length ?? 1;
  const playerIds = removeIncompleteGroups(players, groupRules).map((player) => player.id);
  const [ungroupedCount, pairCount, tripleCount] = [1, 2, 3].map(
    (size) => playerIds.filter((id) => getGroupSize(id) === size).length / size,
  );
  const canFitBySize = {
    1: ungroupedCount >= 4 || (ungroupedCount >= 2 && pairCount >= 1) || tripleCount >= 1,
    2: ungroupedCount >= 2 || pairCount >= 2,
    3: ungroupedCount >= 1,
    [DOUBLES_PLAYER_COUNT]: true,
  };
  return new Set(playerIds.filter((id) => canFitBySize[getGroupSize(id)]));
}
