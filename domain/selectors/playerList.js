import { selectWaitingOrder } from '../rotation/waitingOrder.js';

import { createSearchFilter, getProfile } from './contacts.js';
import { getDisplayStatus, selectTaggedPlayerIds } from './players.js';

const LATER_STATUSES = ['playing', 'resting', 'notArrived', 'left'];

/** The `filterId` that selects the players who have not checked in. Any other is a tag id. */
export const NOT_ARRIVED_FILTER_ID = ':notArrived';

export function selectNotArrivedCount(data) {
  return data.players.filter((player) => getDisplayStatus(player) === 'notArrived').length;
}

function createPlayerFilter(data, filterId) {
  if (filterId === null) {
    return () => true;
  }
  if (filterId === NOT_ARRIVED_FILTER_ID) {
    return (player) => getDisplayStatus(player) === 'notArrived';
  }
  const taggedIds = selectTaggedPlayerIds(data, filterId);
  return (player) => taggedIds.has(player.id);
}

/** The ids for the Players list: waiting players by longest wait, then the other statuses. */
export function selectListedPlayerIds(data, { filterId, query }, contacts) {
  const matchesQuery = createSearchFilter(query);
  const laterPlayers = LATER_STATUSES.flatMap((status) =>
    data.players.filter((player) => getDisplayStatus(player) === status),
  );
  return [...selectWaitingOrder(data), ...laterPlayers]
    .filter(createPlayerFilter(data, filterId))
    .filter((player) => matchesQuery(getProfile(player, contacts)))
    .map((player) => player.id);
}

export function selectIsFilterOffered(data, filterId) {
  return filterId === NOT_ARRIVED_FILTER_ID
    ? selectNotArrivedCount(data) > 0
    : data.tags.some((tag) => tag.id === filterId);
}
