/** Lookups that throw IllegalTransitionError when a record is missing or in the wrong state. */
import { findById } from '../../utils/collections.js';
import { assertLegal } from '../refusals.js';

export function getRecord(records, id, recordType) {
  const record = findById(records, id);
  assertLegal(record !== undefined, `${recordType} ${id} does not exist`);
  return record;
}

function getRecordInState(records, id, recordType, expectedStates) {
  const record = getRecord(records, id, recordType);
  assertLegal(
    expectedStates.includes(record.state),
    `${recordType} ${id} has state=${record.state}, expected ${expectedStates.join(' or ')}`,
  );
  return record;
}

export function getMatch(data, matchId, ...expectedStates) {
  return getRecordInState(data.matches, matchId, 'match', expectedStates);
}

export function getCourt(data, courtId, ...expectedStates) {
  return getRecordInState(data.courts, courtId, 'court', expectedStates);
}

export function getPlayer(data, playerId) {
  return getRecord(data.players, playerId, 'player');
}
