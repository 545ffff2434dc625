/**
 * The working form of the players that one call of the generator considers.
 *
 * - A candidate holds a player's inputs to the score. `index` is its position in the pool.
 * - A unit is the candidates who are scheduled together: a merged group, or one ungrouped player.
 * - Inside `rotation/`, a lineup holds candidates. `toIdLineup` converts it for other modules.
 */
import { MS_PER_SECOND } from '../../constants/time.js';
import { getProfile } from '../selectors/contacts.js';

import { getGamesCount } from './gamesCredit.js';
import { getMatchIndexes, selectMatchHistory } from './history.js';
import { getWaitMs } from './waitingOrder.js';

const GAMES_BONUS_PER_GAME = 4;

export function createCandidatePool(data, players, groupRules, { now, contacts }) {
  const history = selectMatchHistory(data);
  const highestGamesCount = Math.max(...players.map(getGamesCount));
  const candidatesById = new Map();
  const unitsByKey = new Map();

  const candidates = players.map((player, index) => {
    const unitKey = groupRules.mergedGroupByPlayerId.get(player.id) ?? player;
    const unit = unitsByKey.get(unitKey) ?? { members: [], isScheduled: false };
    const candidate = {
      id: player.id,
      index,
      rating: getProfile(player, contacts).rating,
      waitSeconds: Math.floor(getWaitMs(player, now) / MS_PER_SECOND),
      gamesBonus: GAMES_BONUS_PER_GAME * (highestGamesCount - getGamesCount(player)),
      unit,
      partnerId: groupRules.partnerIdByPlayerId.get(player.id) ?? null,
      matchIndexes: getMatchIndexes(history, player.id),
      pairCounts: null,
    };
    unit.members.push(candidate);
    unitsByKey.set(unitKey, unit);
    candidatesById.set(player.id, candidate);
    return candidate;
  });

  return {
    rotationMode: data.session.rotationMode,
    finishedMatches: history.matches,
    maxMatchCount: Math.max(0, ...candidates.map(({ matchIndexes }) => matchIndexes.length)),
    candidates,
    candidatesById,
    units: [...unitsByKey.values()],
  };
}

export function toCandidateLineup(pool, { teamA, teamB }) {
  const getCandidate = (id) => pool.candidatesById.get(id);
  return { teamA: teamA.map(getCandidate), teamB: teamB.map(getCandidate) };
}

/** `lineup` as player ids. Each team, and the two teams, are in pool order. */
export function toIdLineup({ teamA, teamB }) {
  const [firstTeam, secondTeam] = [teamA, teamB]
    .map((team) => [...team].sort((first, second) => first.index - second.index))
    .sort((first, second) => first[0].index - second[0].index)
    .map((team) => team.map((candidate) => candidate.id));
  return { teamA: firstTeam, teamB: secondTeam };
}
