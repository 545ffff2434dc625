import { updateById } from '../../utils/collections.js';
import { getPlayerIds } from '../selectors/matches.js';

import { parseResult } from './matchEnd.js';
import { updatePlayers } from './playerStates.js';
import { getMatch } from './records.js';

export function correctResult(data, input) {
  getMatch(data, input.matchId, 'finished');
  const { fields, refusal } = parseResult(input);
  return refusal
    ? { refusal }
    : { ...data, matches: updateById(data.matches, input.matchId, fields) };
}

export function deleteMatch(data, { matchId }) {
  const match = getMatch(data, matchId, 'finished', 'cancelled');
  const nextData = { ...data, matches: data.matches.filter((other) => other !== match) };
  const creditedPlayerIds = match.state === 'finished' ? getPlayerIds(match) : [];
  return updatePlayers(nextData, creditedPlayerIds, (player) => ({
    gamesPlayed: Math.max(0, player.gamesPlayed - 1),
  }));
}
