/** Who is in a session. A transition here that also edits contacts returns `{ data, contacts }`. */
import { removeWhere, updateById } from '../../utils/collections.js';
import { assertLegal, checkLimit } from '../refusals.js';
import { ratingSchema } from '../schemas.js';
import { getProfile } from '../selectors/contacts.js';
import { selectCanRemovePlayer } from '../selectors/players.js';

import { resolveEntries } from './contacts.js';
import { getArrivalChanges, updatePlayers } from './playerStates.js';
import { checkOutPlayers, resumePlayers } from './playerStatus.js';
import { releaseFromProvisionalMatches } from './queueRebuild.js';
import { getPlayer } from './records.js';

export function createPlayer(data, { contactId, name, rating }, isAbsent, { now, createId }) {
  const player = {
    id: createId(),
    sessionId: data.session.id,
    contactId,
    name,
    rating,
    status: 'absent',
    pendingStatus: null,
    hasArrived: false,
    gamesPlayed: 0,
    gamesCredit: 0,
    waitingSince: null,
    totalWaitMs: 0,
    joinedAt: now,
  };
  return isAbsent ? player : { ...player, ...getArrivalChanges(data, player, now) };
}

/** Adds the `entries` (see resolveEntries) whose contacts are not in the session yet. */
export function addPlayers(data, { entries, isAbsent = false }, context) {
  const { contacts, profiles, refusal } = resolveEntries(entries, context);
  if (refusal) {
    return { refusal };
  }
  const joinedContactIds = new Set(data.players.map((player) => player.contactId));
  const newPlayers = [];
  for (const profile of profiles) {
    if (profile.contactId === null || !joinedContactIds.has(profile.contactId)) {
      joinedContactIds.add(profile.contactId);
      newPlayers.push(createPlayer(data, profile, isAbsent, context));
    }
  }
  const players = [...data.players, ...newPlayers];
  return (
    checkLimit('players', players.length) ?? {
      data: newPlayers.length === 0 ? data : { ...data, players },
      contacts,
    }
  );
}

/**
 * Applies a sign-up list: adds `entries`, checks in `listedPlayerIds` who have not arrived (unless
 * `isAbsent`), and marks `unlistedPlayerIds` as not here yet. An entry `{ playerId, rating }` sets
 * the rating of a player who has no contact.
 */
export function importPlayers(data, input, context) {
  const { entries, isAbsent = false, listedPlayerIds = [], unlistedPlayerIds = [] } = input;
  const ratedData = entries
    .filter((entry) => entry.playerId)
    .reduce((nextData, entry) => setPlayerRating(nextData, entry, context).data, data);
  const newEntries = entries.filter((entry) => !entry.playerId);
  const addition = addPlayers(ratedData, { entries: newEntries, isAbsent }, context);
  if (addition.refusal) {
    return addition;
  }
  const arrivingIds = listedPlayerIds.filter((id) => !isAbsent && !getPlayer(data, id).hasArrived);
  let nextData = resumePlayers(addition.data, { playerIds: arrivingIds }, context);
  if (unlistedPlayerIds.length > 0) {
    nextData = checkOutPlayers(
      nextData,
      { playerIds: unlistedPlayerIds, resolution: 'cancel' },
      { ...context, contacts: addition.contacts },
    );
    nextData = updatePlayers(nextData, unlistedPlayerIds, () => ({ hasArrived: false }));
  }
  return { data: nextData, contacts: addition.contacts };
}

export function removePlayer(data, { playerId }, context) {
  const player = getPlayer(data, playerId);
  assertLegal(selectCanRemovePlayer(data, playerId), `player ${playerId} has matches`);
  const nextData = {
    ...data,
    players: data.players.filter((other) => other !== player),
    playerTags: removeWhere(data.playerTags, (link) => link.sessionPlayerId === playerId),
  };
  return releaseFromProvisionalMatches(nextData, [playerId], context);
}

/** Sets the rating of the player and, while it exists, of the player's contact. */
export function setPlayerRating(data, { playerId, rating }, { contacts }) {
  const player = getPlayer(data, playerId);
  assertLegal(ratingSchema.safeParse(rating).success, `rating=${rating} is not valid`);
  const profile = getProfile(player, contacts);
  if (profile.rating === rating) {
    return { data, contacts };
  }
  return {
    data: updatePlayers(data, [playerId], () => ({ rating })),
    contacts: profile === player ? contacts : updateById(contacts, profile.id, { rating }),
  };
}
