import { findById, updateById, updateByIds } from '../../utils/collections.js';
import { checkLimit, createRefusal, parseFields } from '../refusals.js';
import { courtFieldsSchema } from '../schemas.js';

import { setCourtState } from './matchStart.js';
import { getCourt, getRecord } from './records.js';

/** A playing court is closed by finishing or cancelling its match with `shouldCloseCourt`. */
export function closeCourt(data, { courtId }) {
  getCourt(data, courtId, 'free');
  return setCourtState(data, courtId, 'unavailable');
}

export function reopenCourt(data, { courtId }) {
  getCourt(data, courtId, 'unavailable');
  return setCourtState(data, courtId, 'free');
}

export function renameCourt(data, { courtId, name }) {
  getRecord(data.courts, courtId, 'court');
  const { fields, refusal } = parseFields(courtFieldsSchema, { name });
  return refusal ? { refusal } : { ...data, courts: updateById(data.courts, courtId, fields) };
}

/** Replaces the courts with `courtInputs`, each `{ id?, name }`. Existing courts keep their state. */
export function setCourts(data, courtInputs, { createId }) {
  const removedCourts = data.courts.filter((court) => !findById(courtInputs, court.id));
  const playingCourt = removedCourts.find((court) => court.state === 'playing');
  if (playingCourt) {
    return createRefusal('courtInPlay', { courtName: playingCourt.name });
  }
  const courts = courtInputs.map(({ id, name }, order) => ({
    ...(findById(data.courts, id) ?? { id: createId(), sessionId: data.session.id, state: 'free' }),
    name,
    order,
  }));
  const orphanedMatchIds = data.matches
    .filter((match) => findById(removedCourts, match.courtId))
    .map((match) => match.id);
  const matches = updateByIds(data.matches, orphanedMatchIds, (match) => ({
    courtId: null,
    courtName: findById(removedCourts, match.courtId).name,
  }));
  return checkLimit('courts', courts.length) ?? { ...data, courts, matches };
}
