/** A reference for the generator: the score in exact arithmetic, and exhaustive enumeration. */
import { resolveGroups } from '../../../../domain/rotation/groups.js';
import { getPlayerIds } from '../../../../domain/selectors/matches.js';
import { findById, sumBy } from '../../../../utils/collections.js';

const WEIGHTS = {
  standard: { gap: 2, games: 0.5, partnership: 0, range: 0 },
  balanced: { gap: 40, games: 20, partnership: 2, range: 0 },
  variety: { gap: 20, games: 20, partnership: 20, range: 0 },
  similarRatings: { gap: 2, games: 0.5, partnership: 0, range: 1 },
};
const TIE_BREAK_SCALE = 1_000_000n;

export function listCombinations(items, size) {
  if (size === 0) {
    return [[]];
  }
  return items.flatMap((item, index) =>
    listCombinations(items.slice(index + 1), size - 1).map((rest) => [item, ...rest]),
  );
}

export function findMax(values) {
  return values.reduce((max, value) => (value > max ? value : max));
}

export function createReference(data, context) {
  const { mergedGroupByPlayerId, partnerIdByPlayerId } = resolveGroups(data, context);
  const weights = WEIGHTS[data.session.rotationMode];
  const teamSize = data.session.defaultType === 'doubles' ? 2 : 1;
  const history = data.matches.filter((match) => match.state === 'finished');
  const getPlayer = (id) => findById(data.players, id);
  const getWaitSeconds = (id) => Math.floor((context.now - getPlayer(id).waitingSince) / 1000);
  const getGamesCount = (id) => getPlayer(id).gamesPlayed + getPlayer(id).gamesCredit;
  const getGroupIds = (id) => mergedGroupByPlayerId.get(id)?.playerIds ?? [id];
  const areTeammates = ({ teamA }, first, second) =>
    teamA.includes(first) === teamA.includes(second);
  const listMatches = (id) => history.filter((match) => getPlayerIds(match).includes(id));
  const hasMetRecently = (id, otherId) =>
    listMatches(id)
      .slice(-3)
      .some((match) => getPlayerIds(match).includes(otherId));

  function isLegal(lineup) {
    const ids = getPlayerIds(lineup);
    return ids.every(
      (id) =>
        getGroupIds(id).every((memberId) => ids.includes(memberId)) &&
        areTeammates(lineup, id, partnerIdByPlayerId.get(id) ?? id),
    );
  }

  function listLegalLineups(candidateIds) {
    return listCombinations(candidateIds, 2 * teamSize)
      .flatMap(([firstId, ...otherIds]) =>
        listCombinations(otherIds, teamSize - 1).map((partnerIds) => ({
          teamA: [firstId, ...partnerIds],
          teamB: otherIds.filter((id) => !partnerIds.includes(id)),
        })),
      )
      .filter(isLegal);
  }

  function countPairs(lineup) {
    const counts = { repeats: 0, partnerships: 0, oppositions: 0 };
    for (const [first, second] of listCombinations(getPlayerIds(lineup), 2)) {
      const isGrouped = getGroupIds(first).includes(second);
      const isTeam = areTeammates(lineup, first, second);
      const sameRoleCount = listMatches(first).filter(
        (match) =>
          getPlayerIds(match).includes(second) && areTeammates(match, first, second) === isTeam,
      ).length;
      counts.repeats +=
        !isGrouped && (hasMetRecently(first, second) || hasMetRecently(second, first));
      counts.partnerships += isTeam && !isGrouped ? sameRoleCount : 0;
      counts.oppositions += isTeam ? 0 : sameRoleCount;
    }
    return counts;
  }

  /** The score times 10 × the wait divisor, with the tie-break in the lowest digits, as a BigInt. */
  function getScore(lineup, longestWaitSeconds) {
    const ids = getPlayerIds(lineup);
    const getRating = (id) => getPlayer(id).rating;
    const ratings = ids.map(getRating);
    const highestGamesCount = Math.max(...data.players.map(({ id }) => getGamesCount(id)));
    const { repeats, partnerships, oppositions } = countPairs(lineup);
    const otherTermsInTenths =
      -weights.gap * Math.abs(sumBy(lineup.teamA, getRating) - sumBy(lineup.teamB, getRating)) -
      15 * repeats +
      10 * weights.games * sumBy(ids, (id) => 4 * (highestGamesCount - getGamesCount(id))) -
      10 * weights.partnership * partnerships -
      10 * weights.range * (Math.max(...ratings) - Math.min(...ratings));
    const score =
      30 * sumBy(ids, getWaitSeconds) + Math.max(900, longestWaitSeconds) * otherTermsInTenths;
    return BigInt(score) * TIE_BREAK_SCALE - BigInt(4 * partnerships + oppositions);
  }

  /** The required player of `candidateIds` and the best score of their lineups; null if none. */
  function findOptimum(candidateIds) {
    const lineups = listLegalLineups(candidateIds);
    const [requiredId] = candidateIds
      .filter((id) => lineups.some((lineup) => getPlayerIds(lineup).includes(id)))
      .sort(
        (first, second) =>
          getPlayer(first).waitingSince - getPlayer(second).waitingSince ||
          getGamesCount(first) - getGamesCount(second),
      );
    if (requiredId === undefined) {
      return null;
    }
    const scoreWithRequired = (lineup) => getScore(lineup, getWaitSeconds(requiredId));
    const requiredLineups = lineups.filter((lineup) => getPlayerIds(lineup).includes(requiredId));
    return {
      requiredId,
      score: findMax(requiredLineups.map(scoreWithRequired)),
      scoreWithRequired,
    };
  }

  return { isLegal, listLegalLineups, getScore, findOptimum };
}
