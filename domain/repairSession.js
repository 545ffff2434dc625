/**
 * Makes schema-valid session records agree with each other after some were lost or damaged. Matches
 * are the authority: courts and players follow them.
 */
import { DEFAULT_RATING } from '../constants/limits.js';
import { indexById, removeWhere } from '../utils/collections.js';

import { getPlayerIds } from './selectors/matches.js';

/** The name of a session, court or player whose record was lost. */
export const PLACEHOLDER_NAME = '?';
const PLACEHOLDER_COURT_ID = 'placeholder';

/** Merges `getChanges(record)` into each record. Keeps every reference that it does not alter. */
function correctRecords(records, getChanges) {
  const correctedRecords = records.map((record) => {
    const changes = getChanges(record);
    const isChanged = Object.keys(changes).some((field) => changes[field] !== record[field]);
    return isChanged ? { ...record, ...changes } : record;
  });
  const isChanged = correctedRecords.some((record, index) => record !== records[index]);
  return isChanged ? correctedRecords : records;
}

function removeDuplicates(records, getKey) {
  const seenKeys = new Set();
  return removeWhere(records, (record) => {
    const isDuplicate = seenKeys.has(getKey(record));
    seenKeys.add(getKey(record));
    return isDuplicate;
  });
}

function repairIdentities(records, sessionId) {
  const uniqueRecords = removeDuplicates(records, (record) => record.id);
  return correctRecords(uniqueRecords, () => ({ sessionId }));
}

/** Appends `createRecord(id, index)` for each of `ids` that `records` lacks. */
function addMissingRecords(records, ids, createRecord) {
  const recordsById = indexById(records);
  const missingIds = [...new Set(ids)].filter((id) => !recordsById.has(id));
  return missingIds.length === 0 ? records : [...records, ...missingIds.map(createRecord)];
}

const selectByState = (matches, state) => matches.filter((match) => match.state === state);

/** Cancels each on-court match whose court or players an earlier match already occupies. */
function cancelConflictingMatches(matches) {
  const occupiedCourtIds = new Set();
  const playingIds = new Set();
  return correctRecords(matches, (match) => {
    if (match.state !== 'onCourt') {
      return {};
    }
    const playerIds = getPlayerIds(match);
    const hasCourt = match.courtId !== null && !occupiedCourtIds.has(match.courtId);
    if (!hasCourt || match.startedAt === null || playerIds.some((id) => playingIds.has(id))) {
      return { state: 'cancelled' };
    }
    occupiedCourtIds.add(match.courtId);
    playerIds.forEach((id) => playingIds.add(id));
    return {};
  });
}

function repairEndTimes(matches, session) {
  return correctRecords(matches, ({ state, startedAt, endedAt }) =>
    state === 'finished' || state === 'cancelled'
      ? { endedAt: endedAt ?? startedAt ?? session.createdAt }
      : {},
  );
}

function repairCourts(courts, matches, session) {
  const occupiedIds = new Set(selectByState(matches, 'onCourt').map((match) => match.courtId));
  const isSorted = courts.every((court, index) => !(courts[index - 1]?.order > court.order));
  const sortedCourts = isSorted ? courts : [...courts].sort((a, b) => a.order - b.order);
  const nextOrder = Math.max(-1, ...courts.map((court) => court.order)) + 1;
  const hasNoCourt = courts.length === 0 && occupiedIds.size === 0;
  const requiredIds = hasNoCourt ? [PLACEHOLDER_COURT_ID] : occupiedIds;
  const allCourts = addMissingRecords(sortedCourts, requiredIds, (id, index) => ({
    id,
    sessionId: session.id,
    name: PLACEHOLDER_NAME,
    order: nextOrder + index,
    state: 'free',
  }));
  return correctRecords(allCourts, ({ id, state }) => {
    const idleState = state === 'playing' ? 'free' : state;
    return { state: occupiedIds.has(id) ? 'playing' : idleState };
  });
}

function createPlaceholderPlayer(id, matches, session) {
  const finishedMatches = selectByState(matches, 'finished');
  return {
    id,
    sessionId: session.id,
    contactId: null,
    name: PLACEHOLDER_NAME,
    rating: DEFAULT_RATING,
    status: 'absent',
    pendingStatus: 'absent',
    hasArrived: true,
    gamesPlayed: finishedMatches.filter((match) => getPlayerIds(match).includes(id)).length,
    gamesCredit: 0,
    waitingSince: null,
    totalWaitMs: 0,
    joinedAt: session.createdAt,
  };
}

function repairPlayers(players, matches, session) {
  const playingIds = new Set(selectByState(matches, 'onCourt').flatMap(getPlayerIds));
  const referencedIds = matches.filter(({ state }) => state !== 'queued').flatMap(getPlayerIds);
  const allPlayers = addMissingRecords(players, referencedIds, (id) =>
    createPlaceholderPlayer(id, matches, session),
  );
  return correctRecords(allPlayers, (player) => {
    if (playingIds.has(player.id)) {
      return { status: 'playing' };
    }
    const status =
      player.status === 'playing' ? (player.pendingStatus ?? 'waiting') : player.status;
    const waitingSince = status === 'waiting' ? (player.waitingSince ?? player.joinedAt) : null;
    return { status, pendingStatus: null, waitingSince };
  });
}

/** Removes each queued match that cannot start, and numbers the rest from 0. */
function repairQueue(matches, players) {
  const availableIds = new Set(
    players.filter(({ status }) => status === 'waiting').map(({ id }) => id),
  );
  const getRank = (match) => match.queuePos ?? Number.MAX_SAFE_INTEGER;
  const queuePositions = new Map();
  for (const match of selectByState(matches, 'queued').sort((a, b) => getRank(a) - getRank(b))) {
    const playerIds = getPlayerIds(match);
    if (playerIds.every((id) => availableIds.has(id))) {
      playerIds.forEach((id) => availableIds.delete(id));
      queuePositions.set(match.id, queuePositions.size);
    }
  }
  const remainingMatches = removeWhere(
    matches,
    ({ id, state }) => state === 'queued' && !queuePositions.has(id),
  );
  return correctRecords(remainingMatches, ({ id, state }) =>
    state === 'queued' ? { queuePos: queuePositions.get(id) } : {},
  );
}

function repairPlayerTags(playerTags, players, tags) {
  const playersById = indexById(players);
  const tagsById = indexById(tags);
  return removeWhere(
    removeDuplicates(playerTags, ({ sessionPlayerId, tagId }) => `${sessionPlayerId}:${tagId}`),
    ({ sessionPlayerId, tagId }) => !playersById.has(sessionPlayerId) || !tagsById.has(tagId),
  );
}

/**
 * Returns SessionData in which every id resolves, except `contactId` and the `courtId` of an ended
 * match, in which court, match and player states agree, and which has at least one court. A
 * collection that needs no repair keeps its reference.
 */
export function repairSession(data) {
  const { session } = data;
  const uniqueMatches = repairIdentities(data.matches, session.id);
  const matches = repairEndTimes(cancelConflictingMatches(uniqueMatches), session);
  const players = repairPlayers(repairIdentities(data.players, session.id), matches, session);
  const tags = repairIdentities(data.tags, session.id);
  return {
    session,
    courts: repairCourts(repairIdentities(data.courts, session.id), matches, session),
    players,
    tags,
    playerTags: repairPlayerTags(data.playerTags, players, tags),
    matches: repairQueue(matches, players),
  };
}
