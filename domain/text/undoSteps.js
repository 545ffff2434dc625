import { findById } from '../../utils/collections.js';
import { getProfile } from '../selectors/contacts.js';
import { selectCourtName } from '../selectors/matches.js';
import { indexPlayers } from '../selectors/players.js';

import { formatNamesOrCount, joinDetails } from './formatters.js';

function getAffectedPlayers({ input, before, after }) {
  const playerIds = input.playerIds ?? (input.playerId ? [input.playerId] : []);
  const addedPlayers = after.players.slice(before.players.length);
  return [...playerIds.map((id) => indexPlayers(before.players).get(id)), ...addedPlayers];
}

function getCourtName({ input, before, after }) {
  const match = findById(before.matches, input.matchId);
  return findById(after.courts, input.courtId)?.name ?? (match && selectCourtName(before, match));
}

/** Names an undo step by its action and the players or the court that it applied to. */
export function formatUndoStep(t, step, contacts) {
  const names = getAffectedPlayers(step).map((player) => getProfile(player, contacts).name);
  const subject = names.length > 0 ? formatNamesOrCount(t, names) : getCourtName(step);
  return joinDetails([t(`actions.${step.actionName}`), subject]);
}
