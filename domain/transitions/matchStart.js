import { updateById } from '../../utils/collections.js';
import { assertLegal } from '../refusals.js';
import { getPlayerIds, selectFreeCourts, selectQueue } from '../selectors/matches.js';

import { getCourtEntryChanges, updatePlayers } from './playerStates.js';
import { explainUnfilledQueue, fillQueue } from './queue.js';
import { moveMatchToEnd } from './queueRebuild.js';
import { getCourt, getMatch } from './records.js';

export function setCourtState(data, courtId, state) {
  return { ...data, courts: updateById(data.courts, courtId, { state }) };
}

export function startMatch(data, { matchId, courtId }, { now }) {
  const match = getMatch(data, matchId, 'queued');
  getCourt(data, courtId, 'free');
  const startedMatch = { ...match, state: 'onCourt', courtId, queuePos: null, startedAt: now };
  const nextData = setCourtState(moveMatchToEnd(data, startedMatch), courtId, 'playing');
  return updatePlayers(nextData, getPlayerIds(match), (player) =>
    getCourtEntryChanges(data, player, now),
  );
}

/** Starts the head of the queue on each of `courts`, generating first if the queue is too short. */
function startOnCourts(data, courts, context) {
  const filledData = selectQueue(data).length < courts.length ? fillQueue(data, context) : data;
  const matches = selectQueue(filledData).slice(0, courts.length);
  if (matches.length === 0) {
    return explainUnfilledQueue(filledData);
  }
  return matches.reduce(
    (nextData, match, index) =>
      startMatch(nextData, { matchId: match.id, courtId: courts[index].id }, context),
    filledData,
  );
}

export function startNextMatch(data, { courtId }, context) {
  return startOnCourts(data, [getCourt(data, courtId, 'free')], context);
}

export function startAllCourts(data, _input, context) {
  const freeCourts = selectFreeCourts(data);
  assertLegal(freeCourts.length > 0, `session ${data.session.id} has no free court`);
  return startOnCourts(data, freeCourts, context);
}

/** Moves a match in play to the free court `courtId`. Its timer keeps running. */
export function moveMatch(data, { matchId, courtId }) {
  const match = getMatch(data, matchId, 'onCourt');
  getCourt(data, courtId, 'free');
  const nextData = setCourtState(setCourtState(data, match.courtId, 'free'), courtId, 'playing');
  return { ...nextData, matches: updateById(data.matches, matchId, { courtId }) };
}
