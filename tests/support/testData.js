/** Consistent records of any size, built without the store so that thousands are quick to make. */
import { MS_PER_MINUTE } from '../../constants/time.js';
import { DEFAULT_PREFERENCES } from '../../domain/schemas.js';
import { createRange } from '../../utils/collections.js';

export const START_TIME = Date.UTC(2026, 2, 3, 19);
export const TYPICAL_SIZE = { playerCount: 30, courtCount: 4, finishedCount: 45, tagCount: 3 };

const createId = (prefix, index) => prefix + String(index).padStart(7, '0');

export function createTestContacts(count) {
  return createRange(count).map((index) => ({
    id: createId('c', index),
    name: `Player ${index}`,
    rating: 1 + (index % 10),
    note: '',
    createdAt: START_TIME,
  }));
}

export function createTestGroup(index, contacts) {
  const memberIds = contacts.map((contact) => contact.id);
  return { id: createId('g', index), name: `Group ${index}`, kind: 'playTogether', memberIds };
}

function createMatch(index, sessionId, playerIds, fields) {
  return {
    id: createId('m', index),
    sessionId,
    type: 'doubles',
    teamA: playerIds.slice(0, 2),
    teamB: playerIds.slice(2, 4),
    courtId: null,
    courtName: null,
    queuePos: null,
    manual: false,
    isLocked: false,
    startedAt: null,
    endedAt: null,
    scoreA: null,
    scoreB: null,
    winner: null,
    ...fields,
  };
}

/**
 * `matches` holds the finished matches, then one on the first court with players 0 to 3, then one
 * in the queue with players 4 to 7. The first `tagCount` players have one tag each.
 */
export function createTestSessionData(sessionId, size = {}) {
  const { playerCount = 10, courtCount = 2, finishedCount = 2, tagCount = 2 } = size;
  const playerIds = createRange(playerCount).map((index) => createId('p', index));
  const courts = createRange(courtCount).map((index) => ({
    id: createId('k', index),
    sessionId,
    name: `Court ${index + 1}`,
    order: index,
    state: index === 0 ? 'playing' : 'free',
  }));
  const gameCounts = new Map();
  const finishedMatches = createRange(finishedCount).map((index) => {
    const lineupIds = createRange(4).map((slot) => playerIds[(4 * index + slot) % playerCount]);
    lineupIds.forEach((id) => gameCounts.set(id, (gameCounts.get(id) ?? 0) + 1));
    return createMatch(index, sessionId, lineupIds, {
      state: 'finished',
      courtId: courts[index % courtCount].id,
      startedAt: START_TIME + index * MS_PER_MINUTE,
      endedAt: START_TIME + (index + 1) * MS_PER_MINUTE,
      scoreA: 21,
      scoreB: 18,
      winner: 'A',
    });
  });
  const tags = createRange(tagCount).map((index) => ({
    id: createId('t', index),
    sessionId,
    text: `Tag ${index}`,
    color: 'red',
  }));
  return {
    session: {
      id: sessionId,
      name: 'Tuesday Club Night',
      sport: 'badminton',
      date: '2026-03-03',
      endTime: null,
      defaultType: 'doubles',
      rotationMode: 'standard',
      status: 'active',
      createdAt: START_TIME,
      sourceSessionId: null,
      columnCount: null,
      disabledGroupIds: [],
    },
    courts,
    players: playerIds.map((id, index) => ({
      id,
      sessionId,
      contactId: createId('c', index),
      name: `Player ${index}`,
      rating: 1 + (index % 10),
      status: index < 4 ? 'playing' : 'waiting',
      pendingStatus: null,
      hasArrived: true,
      gamesPlayed: gameCounts.get(id) ?? 0,
      gamesCredit: 0,
      waitingSince: START_TIME,
      totalWaitMs: 30 * MS_PER_MINUTE,
      joinedAt: START_TIME,
    })),
    tags,
    playerTags: tags.map((tag, index) => ({ sessionPlayerId: playerIds[index], tagId: tag.id })),
    matches: [
      ...finishedMatches,
      createMatch(finishedCount, sessionId, playerIds.slice(0, 4), {
        state: 'onCourt',
        courtId: courts[0].id,
        startedAt: START_TIME + finishedCount * MS_PER_MINUTE,
      }),
      createMatch(finishedCount + 1, sessionId, playerIds.slice(4, 8), {
        state: 'queued',
        queuePos: 0,
      }),
    ],
  };
}

export const EMPTY_SNAPSHOT = {
  preferences: DEFAULT_PREFERENCES,
  contacts: [],
  groups: [],
  sessions: new Map(),
};

export function createTestSnapshot(sessionIds = ['s1', 's2'], size = {}) {
  const contacts = createTestContacts(size.playerCount ?? 10);
  return {
    preferences: { ...DEFAULT_PREFERENCES, appearance: 'dark' },
    contacts,
    groups: [createTestGroup(0, contacts.slice(0, 2)), createTestGroup(1, contacts.slice(2, 5))],
    sessions: new Map(sessionIds.map((id) => [id, createTestSessionData(id, size)])),
  };
}

/** Returns `snapshot` with `changes` merged into the SessionData of `sessionId`. */
export function updateSessionData(snapshot, sessionId, changes) {
  const data = { ...snapshot.sessions.get(sessionId), ...changes };
  return { ...snapshot, sessions: new Map(snapshot.sessions).set(sessionId, data) };
}

export function replaceFields(records, index, changes) {
  return records.map((record, other) => (other === index ? { ...record, ...changes } : record));
}
