import { MAX_COUNTS } from '../../constants/limits.js';
import { updateById } from '../../utils/collections.js';
import { assertLegal, checkLimit, createRefusal } from '../refusals.js';
import { selectUnlockedPlayers, selectUnqueuedPlayers } from '../rotation/waitingOrder.js';
import { isValidLineup } from '../schemas.js';
import { getPlayerIds, selectFreeCourts, selectQueue } from '../selectors/matches.js';
import { selectIsNextInLine, selectMatchSize } from '../selectors/queue.js';

import {
  createQueuedMatch,
  moveMatchToEnd,
  rebuildQueue,
  releaseFromProvisionalMatches,
  setQueue,
} from './queueRebuild.js';
import { getMatch } from './records.js';

function getTargetLength(data) {
  return selectFreeCourts(data).length + 1;
}

/** Rebuilds the queue and fills it to free courts plus one, within the match limit. */
export function fillQueue(data, context) {
  const maxLength = selectQueue(data).length + MAX_COUNTS.matches - data.matches.length;
  return rebuildQueue(data, context, Math.min(getTargetLength(data), maxLength));
}

/** The refusal that explains why fillQueue added no match to `data`. */
export function explainUnfilledQueue(data) {
  if (selectQueue(data).length >= getTargetLength(data)) {
    return createRefusal('queueFull');
  }
  const unqueuedCount = selectUnqueuedPlayers(data).length;
  return (
    checkLimit('matches', data.matches.length + 1) ??
    createRefusal(unqueuedCount < selectMatchSize(data) ? 'notEnoughPlayers' : 'groupsDoNotFit')
  );
}

export function generateMatches(data, _input, context) {
  const nextData = fillQueue(data, context);
  return nextData === data ? explainUnfilledQueue(data) : nextData;
}

/** Throws unless `match` has full teams of distinct players who are free to be queued. */
export function assertLineupAvailable(data, match) {
  const playerIds = getPlayerIds(match);
  assertLegal(isValidLineup(match), `lineup [${playerIds}] is not valid for type=${match.type}`);
  const availableIds = new Set(selectUnlockedPlayers(data).map((player) => player.id));
  const unavailableIds = playerIds.filter((playerId) => !availableIds.has(playerId));
  assertLegal(
    unavailableIds.length === 0,
    `players [${unavailableIds}] are not waiting or are in a locked match`,
  );
}

export function addManualMatch(data, { teamA, teamB, isNext = false }, context) {
  const limitRefusal = checkLimit('matches', data.matches.length + 1);
  if (limitRefusal) {
    return limitRefusal;
  }
  const match = {
    ...createQueuedMatch(data, context.createId(), { teamA, teamB }),
    manual: true,
    isLocked: true,
  };
  assertLineupAvailable(data, match);
  const queue = selectQueue(data);
  const nextData = setQueue(data, isNext ? [match, ...queue] : [...queue, match]);
  return releaseFromProvisionalMatches(nextData, getPlayerIds(match), context);
}

export function reorderQueue(data, { matchId, toIndex }) {
  const match = getMatch(data, matchId, 'queued');
  const queue = selectQueue(data).filter((other) => other !== match);
  assertLegal(
    toIndex >= 0 && toIndex <= queue.length,
    `toIndex=${toIndex} is outside 0..${queue.length}`,
  );
  queue.splice(toIndex, 0, { ...match, isLocked: true });
  return setQueue(data, queue);
}

export function lockMatch(data, { matchId }) {
  const match = getMatch(data, matchId, 'queued');
  return match.isLocked
    ? data
    : { ...data, matches: updateById(data.matches, matchId, { isLocked: true }) };
}

export function unlockMatch(data, { matchId }) {
  if (!getMatch(data, matchId, 'queued').isLocked) {
    return data;
  }
  return {
    ...data,
    matches: updateById(data.matches, matchId, { isLocked: false, manual: false }),
  };
}

/** Its players never stopped waiting, so they keep `waitingSince`. */
export function cancelQueuedMatch(data, { matchId }, { now }) {
  const match = getMatch(data, matchId, 'queued');
  return moveMatchToEnd(data, { ...match, state: 'cancelled', queuePos: null, endedAt: now });
}

/** Locks the head of the queue, because players have heard it, unless it is only next in line. */
export function announceNextMatch(data) {
  const [head] = selectQueue(data);
  if (!head) {
    return createRefusal('emptyQueue');
  }
  return selectIsNextInLine(data) ? data : lockMatch(data, { matchId: head.id });
}
