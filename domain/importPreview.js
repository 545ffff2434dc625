/**
 * The rows of an import preview, and what each of them would do. A row is a parsed player with
 * `key`, `isTicked`, the host's `editedRating`, and `chosenContactId` (null for "a new contact").
 */
import { DEFAULT_RATING } from '../constants/limits.js';
import { groupBy } from '../utils/collections.js';
import { memoizeByReference } from '../utils/memoize.js';

import { parseFields } from './refusals.js';
import { contactFieldsSchema } from './schemas.js';
import { getNameKey, getProfile } from './selectors/contacts.js';
import { isProvisional } from './selectors/matches.js';

/** Without a session (`data` is null) a guest has nowhere to join, so starts unticked. */
export function createPreviewRow(player, key, data) {
  const isTicked = player.status === 'confirmed' && (data !== null || !player.isGuest);
  return { ...player, key, isTicked, editedRating: null, chosenContactId: undefined };
}

export function createRowFromSkippedLine({ suggestedName, text }, key, data) {
  const name = suggestedName || text;
  const player = { name, status: 'confirmed', rating: null, invalidLevel: null, isGuest: false };
  return createPreviewRow(player, key, data);
}

/**
 * Pairs `rows`, which share a name, with the session's `players` and the `contacts` of that name.
 * A row is ambiguous when there are more contacts to choose from than rows that need one.
 */
function matchNamesakes(rows, players, contacts, canJoinAsGuest) {
  const chosenIds = new Set(rows.map((row) => row.chosenContactId).filter(Boolean));
  const joinedIds = new Set(players.map((player) => player.contactId));
  const freePlayers = players.filter((player) => !chosenIds.has(player.contactId));
  const freeContacts = contacts.filter(({ id }) => !chosenIds.has(id) && !joinedIds.has(id));
  const findContact = (contactId) => contacts.find(({ id }) => id === contactId);
  const undecidedCount = rows.filter((row) => row.chosenContactId === undefined).length;
  const joinedContactCount = freePlayers.filter(({ contactId }) => findContact(contactId)).length;
  const isPlayerAmbiguous = joinedContactCount > undecidedCount;
  const isAmbiguous = freeContacts.length > Math.max(1, undecidedCount - freePlayers.length);

  return rows.map(({ chosenContactId, isGuest }) => {
    if (chosenContactId !== undefined) {
      const contact = findContact(chosenContactId);
      return {
        contact,
        player: contact && players.find(({ contactId }) => contactId === contact.id),
      };
    }
    if (isPlayerAmbiguous) {
      return { isAmbiguous: true };
    }
    if (freePlayers.length > 0) {
      const player = freePlayers.shift();
      return { player, contact: findContact(player.contactId) };
    }
    if (isGuest && canJoinAsGuest) {
      return {};
    }
    return isAmbiguous ? { isAmbiguous } : { contact: freeContacts.shift() };
  });
}

const nameFieldSchema = contactFieldsSchema.pick({ name: true });

export const getNameError = memoizeByReference(
  (row) => parseFields(nameFieldSchema, row).refusal?.fieldErrors.name,
);

function getOutcome(row, { player, contact, isAmbiguous }, data) {
  if (isAmbiguous) {
    return 'ambiguous';
  }
  if (player) {
    return 'inSession';
  }
  if (contact) {
    return 'contact';
  }
  return row.isGuest && data !== null ? 'guest' : 'new';
}

/**
 * Adds to each row its `outcome`, the matched `contact` and `player`, the `candidates` of that
 * name, its `resolvedRating` and any `nameError`. A contact keeps its rating unless the host edits it.
 */
export function resolvePreviewRows(rows, data, contacts) {
  const contactsByName = groupBy(contacts, getNameKey);
  const playersByName = groupBy(data?.players ?? [], (player) =>
    getNameKey(getProfile(player, contacts)),
  );
  const resolvedRowsByKey = new Map();
  // Ticked rows come first, so that an unticked namesake does not take their contact.
  const orderedRows = [
    ...rows.filter((row) => row.isTicked),
    ...rows.filter((row) => !row.isTicked),
  ];
  for (const [nameKey, namesakes] of groupBy(orderedRows, getNameKey)) {
    const candidates = contactsByName.get(nameKey) ?? [];
    const players = playersByName.get(nameKey) ?? [];
    const matches = matchNamesakes(namesakes, players, candidates, data !== null);
    namesakes.forEach((row, index) => {
      const { contact, player } = matches[index];
      resolvedRowsByKey.set(row.key, {
        ...row,
        contact,
        player,
        candidates,
        outcome: getOutcome(row, matches[index], data),
        resolvedRating:
          row.editedRating ?? (contact ?? player)?.rating ?? row.rating ?? DEFAULT_RATING,
        nameError: getNameError(row),
      });
    });
  }
  return rows.map((row) => resolvedRowsByKey.get(row.key));
}

/** The session's present players whom no ticked row names. Empty once the session has a match. */
export function findUnlistedPlayerIds(resolvedRows, data) {
  if (data === null || !data.matches.every(isProvisional)) {
    return [];
  }
  const listedIds = new Set(
    resolvedRows.filter((row) => row.isTicked).map((row) => row.player?.id),
  );
  return data.players
    .filter((player) => player.status !== 'absent' && !listedIds.has(player.id))
    .map((player) => player.id);
}

function toEntry({ name, contact, player, outcome, resolvedRating: rating }) {
  if (contact) {
    return { contactId: contact.id, rating };
  }
  return player ? { playerId: player.id, rating } : { name, rating, isGuest: outcome === 'guest' };
}

/** The input of `importPlayers` or `importContacts`, and the first row that needs the host. */
export function createImportPlan(resolvedRows, data) {
  const tickedRows = resolvedRows.filter((row) => row.isTicked);
  const addedOutcomes = data === null ? ['new'] : ['new', 'guest', 'contact'];
  return {
    entries: tickedRows.map(toEntry),
    listedPlayerIds: tickedRows.filter((row) => row.player).map((row) => row.player.id),
    addedCount: tickedRows.filter((row) => addedOutcomes.includes(row.outcome)).length,
    unresolvedRow: tickedRows.find((row) => row.outcome === 'ambiguous' || row.nameError),
  };
}
