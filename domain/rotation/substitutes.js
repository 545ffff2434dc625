import { hasPlayer } from '../selectors/matches.js';

import { createCandidatePool, toCandidateLineup } from './candidatePool.js';
import { resolveLineupGroups } from './groups.js';
import { createWeights, measureLineup, scoreLineup } from './score.js';
import { selectUnlockedPlayers } from './waitingOrder.js';

/**
 * The ids of the waiting players who are in neither `lineup` nor a locked match, by descending
 * score of `lineup` with them in the slot of `playerId`. Ties keep required-player order.
 */
export function rankSubstitutes(data, lineup, playerId, context) {
  const substitutes = selectUnlockedPlayers(data).filter(({ id }) => !hasPlayer(lineup, id));
  const lineupPlayers = data.players.filter(({ id }) => hasPlayer(lineup, id));
  const groupRules = resolveLineupGroups(data, lineup, context);
  const pool = createCandidatePool(data, [...substitutes, ...lineupPlayers], groupRules, context);
  const weights = createWeights(pool, pool.candidates[0].waitSeconds);

  const scoreSubstitute = (substituteId) => {
    const substitute = (team) => team.map((id) => (id === playerId ? substituteId : id));
    const newLineup = { teamA: substitute(lineup.teamA), teamB: substitute(lineup.teamB) };
    return scoreLineup(measureLineup(pool, toCandidateLineup(pool, newLineup)), weights);
  };
  return substitutes
    .map(({ id }) => ({ id, score: scoreSubstitute(id) }))
    .sort((first, second) => second.score - first.score)
    .map(({ id }) => id);
}
