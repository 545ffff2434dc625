import { MAX_LENGTHS } from '../../constants/limits.js';
import { countCodePoints } from '../../utils/text.js';
import { assertLegal } from '../refusals.js';
import { selectWaitingOrder } from '../rotation/waitingOrder.js';
import { getProfile } from '../selectors/contacts.js';
import { selectOnCourtMatches, selectQueue } from '../selectors/matches.js';
import { selectPlayEndTime } from '../selectors/waits.js';

import { endCourtMatch } from './matchEnd.js';
import { getWaitEndChanges, updatePlayers } from './playerStates.js';
import { cancelQueuedMatch } from './queue.js';
import { setQueue } from './queueRebuild.js';
import { createPlayer } from './sessionPlayers.js';
import { editSession, updateSession } from './sessionSettings.js';

function createEmptySession(fields, { now, createId }) {
  return {
    session: { ...fields, id: createId(), status: 'active', createdAt: now },
    courts: [],
    players: [],
    tags: [],
    playerTags: [],
    matches: [],
  };
}

export function createSession(input, context) {
  const defaults = { sourceSessionId: null, columnCount: null, disabledGroupIds: [] };
  return editSession(createEmptySession(defaults, context), input, context);
}

/** Appends `suffix`, shortening `name` to fit the length limit. */
function createCopyName(name, suffix) {
  return [...name].slice(0, MAX_LENGTHS.title - countCodePoints(suffix)).join('') + suffix;
}

/** Copies the courts, the players other than guests, and the tags. Every group is on in the copy. */
export function duplicateSession(source, { nameSuffix, date, isAbsent = false }, context) {
  const { createId, contacts } = context;
  const data = createEmptySession(
    {
      ...source.session,
      name: createCopyName(source.session.name, nameSuffix),
      date,
      sourceSessionId: source.session.id,
      disabledGroupIds: [],
    },
    context,
  );
  const sessionId = data.session.id;

  const playersBySourceId = new Map();
  for (const player of source.players.filter(({ contactId }) => contactId !== null)) {
    const profile = { ...getProfile(player, contacts), contactId: player.contactId };
    playersBySourceId.set(player.id, createPlayer(data, profile, isAbsent, context));
  }
  const tagsBySourceId = new Map(
    source.tags.map((tag) => [tag.id, { ...tag, id: createId(), sessionId }]),
  );
  return {
    ...data,
    courts: source.courts.map((court) => ({ ...court, id: createId(), sessionId, state: 'free' })),
    players: [...playersBySourceId.values()],
    tags: [...tagsBySourceId.values()],
    playerTags: source.playerTags
      .filter((link) => playersBySourceId.has(link.sessionPlayerId))
      .map((link) => ({
        sessionPlayerId: playersBySourceId.get(link.sessionPlayerId).id,
        tagId: tagsBySourceId.get(link.tagId).id,
      })),
  };
}

function getWaitingPlayerIds(data) {
  return selectWaitingOrder(data).map((player) => player.id);
}

/** Finishes or cancels the matches on court, drops the queue and archives the session. */
export function endSession(data, { shouldFinishMatches }, { now }) {
  const playEndTime = selectPlayEndTime(data, now);
  const outcome = { state: shouldFinishMatches ? 'finished' : 'cancelled' };
  const stoppedData = updatePlayers(setQueue(data, []), getWaitingPlayerIds(data), (player) => ({
    ...getWaitEndChanges(data, player, playEndTime),
    waitingSince: now,
  }));
  const endedData = selectOnCourtMatches(data).reduce(
    (nextData, match) => endCourtMatch(nextData, { matchId: match.id }, outcome, now),
    stoppedData,
  );
  return updateSession(endedData, { status: 'archived' });
}

/** Cancels every queued and on-court match and archives the session. */
export function archiveSession(data, _input, context) {
  const dequeuedData = selectQueue(data).reduce(
    (nextData, match) => cancelQueuedMatch(nextData, { matchId: match.id }, context),
    data,
  );
  return endSession(dequeuedData, { shouldFinishMatches: false }, context);
}

export function restoreSession(data, _input, { now }) {
  const { id, status } = data.session;
  assertLegal(status === 'archived', `session ${id} has status=${status}, expected archived`);
  return updatePlayers(
    updateSession(data, { status: 'active' }),
    getWaitingPlayerIds(data),
    () => ({
      waitingSince: now,
    }),
  );
}
