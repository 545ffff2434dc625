import { assertLegal, parseFields } from '../refusals.js';
import { matchResultSchema } from '../schemas.js';
import { getPlayerIds, getWinner, selectQueue } from '../selectors/matches.js';

import { setCourtState, startMatch } from './matchStart.js';
import { getOffCourtChanges, updatePlayers } from './playerStates.js';
import { assertLineupAvailable, fillQueue } from './queue.js';
import {
  createQueuedMatch,
  haveSameTeams,
  moveMatchToEnd,
  rebuildQueue,
  releaseFromProvisionalMatches,
  setQueue,
} from './queueRebuild.js';
import { getMatch } from './records.js';

const OFF_COURT_STATUSES = ['waiting', 'resting', 'absent'];

/** Returns `{ fields: { scoreA, scoreB, winner } }` or a refusal. A score decides the winner. */
export function parseResult(input) {
  const { fields, refusal } = parseFields(matchResultSchema, input);
  return refusal ? { refusal } : { fields: { ...fields, winner: getWinner(fields) } };
}

/**
 * Ends a match in play with `outcome` (its `state` and result), leaving the queue as it is.
 * `nextStatuses` maps a player id to the status that replaces the player's `pendingStatus`.
 */
export function endCourtMatch(data, input, outcome, now) {
  const { matchId, nextStatuses = {}, shouldCloseCourt = false } = input;
  const match = getMatch(data, matchId, 'onCourt');
  assertLegal(
    Object.values(nextStatuses).every((status) => OFF_COURT_STATUSES.includes(status)),
    `nextStatuses=${JSON.stringify(nextStatuses)}, expected ${OFF_COURT_STATUSES.join(' or ')}`,
  );
  const nextData = setCourtState(
    moveMatchToEnd(data, { ...match, ...outcome, endedAt: now }),
    match.courtId,
    shouldCloseCourt ? 'unavailable' : 'free',
  );
  return updatePlayers(nextData, getPlayerIds(match), (player) => ({
    ...getOffCourtChanges(nextStatuses[player.id] ?? player.pendingStatus ?? 'waiting', now),
    gamesPlayed: player.gamesPlayed + (outcome.state === 'finished' ? 1 : 0),
  }));
}

function recordFinish(data, input, now) {
  const { fields, refusal } = parseResult(input);
  return refusal ? { refusal } : endCourtMatch(data, input, { state: 'finished', ...fields }, now);
}

export function finishMatch(data, input, context) {
  const finishedData = recordFinish(data, input, context.now);
  return finishedData.refusal ? finishedData : rebuildQueue(finishedData, context);
}

export function cancelCourtMatch(data, input, context) {
  return rebuildQueue(endCourtMatch(data, input, { state: 'cancelled' }, context.now), context);
}

/** The session after Finish and Generate: the head of its queue is the match that goes on next. */
export function previewTurnover(data, input, context) {
  const finishedData = recordFinish(data, input, context.now);
  return finishedData.refusal ? finishedData : fillQueue(finishedData, context);
}

function replaceHeadLineup(data, lineup, context) {
  const [head, ...laterMatches] = selectQueue(data);
  const match = {
    ...createQueuedMatch(data, head.id, lineup),
    manual: head.manual,
    isLocked: true,
  };
  assertLineupAvailable(setQueue(data, laterMatches), match);
  const nextData = setQueue(data, [match, ...laterMatches]);
  return releaseFromProvisionalMatches(nextData, getPlayerIds(match), context);
}

/**
 * Finish, Generate, and start the head of the queue on the same court. `nextLineup` is the lineup
 * that the host saw or edited in the preview; it starts even if the waits have changed since.
 */
export function finishAndStartNext(data, input, context) {
  const { courtId } = getMatch(data, input.matchId, 'onCourt');
  const filledData = previewTurnover(data, input, context);
  if (filledData.refusal || selectQueue(filledData).length === 0) {
    return filledData;
  }
  const [head] = selectQueue(filledData);
  const { nextLineup = head } = input;
  const nextData = haveSameTeams(head, nextLineup)
    ? filledData
    : replaceHeadLineup(filledData, nextLineup, context);
  return startMatch(nextData, { matchId: head.id, courtId }, context);
}
