import { normalizeForSearch } from '../../utils/text.js';

import { PLAYER_STATUSES } from './sections.js';

export function createPlayer(name, status, { rating, invalidLevel }, isGuest = false) {
  return { name, status, rating, invalidLevel, isGuest };
}

function mergePlayer(player, duplicate) {
  if (PLAYER_STATUSES.indexOf(duplicate.status) > PLAYER_STATUSES.indexOf(player.status)) {
    player.status = duplicate.status;
  }
  player.rating ??= duplicate.rating;
  player.invalidLevel = player.rating ? null : (player.invalidLevel ?? duplicate.invalidLevel);
}

/**
 * Merges the players of all sections. The nth occurrence of a name under one heading is the same
 * player as its nth occurrence under another, and the status that is last in PLAYER_STATUSES wins.
 * A status from a prefix or a remark counts as a heading of its own.
 */
export function mergeSections(playerLists) {
  const players = [];
  const namesakesByKey = new Map();
  for (const playerList of playerLists) {
    const occurrenceCounts = new Map();
    for (const player of playerList) {
      const key = normalizeForSearch(player.name);
      const countKey = player.status + key;
      const occurrenceIndex = occurrenceCounts.get(countKey) ?? 0;
      occurrenceCounts.set(countKey, occurrenceIndex + 1);
      const namesakes = namesakesByKey.get(key) ?? [];
      if (occurrenceIndex < namesakes.length) {
        mergePlayer(namesakes[occurrenceIndex], player);
      } else {
        namesakes.push(player);
        namesakesByKey.set(key, namesakes);
        players.push(player);
      }
    }
  }
  return players;
}
