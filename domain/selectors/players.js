import { groupBy, indexById } from '../../utils/collections.js';
import { memoizeByReference, memoizeLatest } from '../../utils/memoize.js';

import { getNameKey, getProfile } from './contacts.js';
import { createDisplayNames } from './displayNames.js';
import { hasPlayer, isProvisional } from './matches.js';

export const indexPlayers = memoizeByReference(indexById);

const computePlayerNames = memoizeLatest((players, contacts) =>
  createDisplayNames(
    players.map((player) => {
      const profile = getProfile(player, contacts);
      return {
        id: player.id,
        name: profile.name,
        nameKey: getNameKey(profile),
        note: profile.note,
      };
    }),
  ),
);

/** A Map from player id to the name to display, which tells namesakes apart. */
export function selectPlayerNames(data, contacts) {
  return computePlayerNames(data.players, contacts);
}

export function selectPlayerProfile(data, playerId, contacts) {
  return getProfile(indexPlayers(data.players).get(playerId), contacts);
}

/** `player.status`, with `absent` divided into `notArrived` and `left`. */
export function getDisplayStatus({ status, hasArrived }) {
  if (status !== 'absent') {
    return status;
  }
  return hasArrived ? 'left' : 'notArrived';
}

export function selectStatusCounts(data) {
  const counts = { playing: 0, waiting: 0, resting: 0, absent: 0 };
  for (const player of data.players) {
    counts[player.status] += 1;
  }
  return counts;
}

const indexLinksByTagId = memoizeByReference((links) => groupBy(links, (link) => link.tagId));

export function selectTaggedPlayerIds(data, tagId) {
  const links = indexLinksByTagId(data.playerTags).get(tagId) ?? [];
  return new Set(links.map((link) => link.sessionPlayerId));
}

const indexLinksByPlayerId = memoizeByReference((links) =>
  groupBy(links, (link) => link.sessionPlayerId),
);

export function selectPlayerTags(data, playerId) {
  const links = indexLinksByPlayerId(data.playerTags).get(playerId) ?? [];
  return data.tags.filter((tag) => links.some((link) => link.tagId === tag.id));
}

const indexGroupsByContactId = memoizeByReference((groups) => {
  const memberships = groups.flatMap((group) => group.memberIds.map((id) => ({ id, group })));
  return groupBy(memberships, (membership) => membership.id);
});

const indexJoinedContactIds = memoizeByReference(
  (players) => new Set(players.map((player) => player.contactId)),
);

export function selectJoinedContactIds(data) {
  return indexJoinedContactIds(data.players);
}

/** Those of `groups` that have two or more members in the session, switched off or not. */
export function selectSessionGroups(data, groups) {
  const joinedIds = selectJoinedContactIds(data);
  return groups.filter((group) => group.memberIds.filter((id) => joinedIds.has(id)).length >= 2);
}

export function selectPlayerGroups(data, player, groups) {
  const memberships = indexGroupsByContactId(groups).get(player.contactId) ?? [];
  return selectSessionGroups(
    data,
    memberships.map((membership) => membership.group),
  );
}

/** True when the player is in no match other than a provisional one. */
export function selectCanRemovePlayer(data, playerId) {
  return data.matches.every((match) => !hasPlayer(match, playerId) || isProvisional(match));
}
