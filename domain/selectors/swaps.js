import { rankSubstitutes } from '../rotation/substitutes.js';

import { getPlayerIds, selectOnCourtMatches, selectQueue } from './matches.js';
import { indexPlayers } from './players.js';

/**
 * Who can take `playerId`'s slot in `match`: waiting `substitutes`, best first, and the players
 * to exchange with, among the `opponents` and in `otherMatches`. Each is `{ player, match? }`.
 */
export function selectSwapOptions(data, match, playerId, context) {
  const playersById = indexPlayers(data.players);
  const toOptions = (playerIds, holdingMatch) =>
    playerIds.map((id) => ({ player: playersById.get(id), match: holdingMatch }));
  return {
    substitutes: toOptions(rankSubstitutes(data, match, playerId, context)),
    opponents: toOptions(match.teamA.includes(playerId) ? match.teamB : match.teamA, match),
    otherMatches: [...selectQueue(data), ...selectOnCourtMatches(data)]
      .filter((otherMatch) => otherMatch.id !== match.id)
      .flatMap((otherMatch) => toOptions(getPlayerIds(otherMatch), otherMatch)),
  };
}
