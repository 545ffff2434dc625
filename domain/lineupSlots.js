/** A lineup being built: team A's player ids, then team B's, with null for an empty slot. */
import { TEAM_SIZES } from '../constants/options.js';
import { createRange } from '../utils/collections.js';

export { getPlayerIds as toSlots } from './selectors/matches.js';

export function toLineup(slots) {
  const teamSize = slots.length / 2;
  return { teamA: slots.slice(0, teamSize), teamB: slots.slice(teamSize) };
}

export function isComplete(slots) {
  return !slots.includes(null);
}

/** The slots of `matchType`, holding as many of `playerIds` as fit. */
export function createSlots(matchType, playerIds = []) {
  const filledIds = playerIds.filter((playerId) => playerId !== null);
  return createRange(2 * TEAM_SIZES[matchType]).map((index) => filledIds[index] ?? null);
}

/** Empties the slot that holds `playerId`, or else puts the player in the first empty slot. */
export function togglePlayer(slots, playerId) {
  const isPresent = slots.includes(playerId);
  const slotIndex = slots.indexOf(isPresent ? playerId : null);
  const value = isPresent ? null : playerId;
  return slots.map((slot, index) => (index === slotIndex ? value : slot));
}
