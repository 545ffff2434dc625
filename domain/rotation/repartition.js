/**
 * Improves doubles lineups that start together by dividing the 8 players of each two anew. The
 * players' gains are the same in every division, so the highest total score is the lowest total of
 * pair and rating costs. A position is a player's index among the 8.
 */
import { getPairCounts } from './history.js';
import { createWeights, getPairCost, getRatingCost } from './score.js';
import { createRange } from '../../utils/collections.js';

const POSITION_COUNT = 8;
const ALL_POSITIONS_MASK = 2 ** POSITION_COUNT - 1;

/** The four positions of `mask`, as `a` to `d`, and the table indexes of their six pairs. */
function createQuartet(mask) {
  const [a, b, c, d] = createRange(POSITION_COUNT).filter((position) => mask & (1 << position));
  const getPairIndex = (first, second) => first * POSITION_COUNT + second;
  return {
    mask,
    a,
    b,
    c,
    d,
    ab: getPairIndex(a, b),
    ac: getPairIndex(a, c),
    ad: getPairIndex(a, d),
    bc: getPairIndex(b, c),
    bd: getPairIndex(b, d),
    cd: getPairIndex(c, d),
  };
}

/** The 35 divisions of 8 positions into two quartets. The first keeps both lineups' players. */
const DIVISIONS = createRange(ALL_POSITIONS_MASK)
  .filter((mask) => mask & 1 && mask.toString(2).replaceAll('0', '').length === 4)
  .map((mask) => ({
    first: createQuartet(mask),
    second: createQuartet(ALL_POSITIONS_MASK ^ mask),
  }));

function createTable(pool) {
  return {
    pool,
    weights: createWeights(pool, 0),
    members: [],
    ratings: Array(POSITION_COUNT).fill(0),
    /** By position, the mask of the positions of its unit. */
    unitMasks: Array(POSITION_COUNT).fill(0),
    opponentCosts: Array(POSITION_COUNT ** 2).fill(0),
    /** What a pair costs as teammates beyond its cost as opponents; infinite if illegal. */
    teammateExtraCosts: Array(POSITION_COUNT ** 2).fill(0),
    /** Set by `getQuartetCost`: the position that partners `a` in the best teams. */
    partnerPosition: 0,
  };
}

function fillTable(table, members) {
  const { pool, weights, ratings, unitMasks, opponentCosts, teammateExtraCosts } = table;
  table.members = members;
  for (let position = 0; position < POSITION_COUNT; position++) {
    const member = members[position];
    const pairCounts = getPairCounts(pool, member);
    ratings[position] = member.rating;
    unitMasks[position] = 1 << position;
    for (let otherPosition = 0; otherPosition < position; otherPosition++) {
      const other = members[otherPosition];
      const pairIndex = otherPosition * POSITION_COUNT + position;
      const canPartner =
        member.partnerId === null ? other.partnerId === null : member.partnerId === other.id;
      const opponentCost = getPairCost(weights, pairCounts, other.index, false);
      opponentCosts[pairIndex] = opponentCost;
      teammateExtraCosts[pairIndex] = canPartner
        ? getPairCost(weights, pairCounts, other.index, true) - opponentCost
        : Infinity;
      if (other.unit === member.unit) {
        unitMasks[position] |= 1 << otherPosition;
        unitMasks[otherPosition] |= 1 << position;
      }
    }
  }
}

/** The cost of `quartet` in its best legal teams; infinite if it divides a group. */
function getQuartetCost(table, quartet) {
  const { weights, ratings, unitMasks, opponentCosts, teammateExtraCosts: extraCosts } = table;
  const { a, b, c, d } = quartet;
  if ((unitMasks[a] | unitMasks[b] | unitMasks[c] | unitMasks[d]) !== quartet.mask) {
    return Infinity;
  }
  const { ab, ac, ad, bc, bd, cd } = quartet;
  const [ratingA, ratingB, ratingC, ratingD] = [ratings[a], ratings[b], ratings[c], ratings[d]];
  const range =
    Math.max(ratingA, ratingB, ratingC, ratingD) - Math.min(ratingA, ratingB, ratingC, ratingD);
  const costWithB =
    extraCosts[ab] +
    extraCosts[cd] +
    getRatingCost(weights, ratingA + ratingB - ratingC - ratingD, range);
  const costWithC =
    extraCosts[ac] +
    extraCosts[bd] +
    getRatingCost(weights, ratingA + ratingC - ratingB - ratingD, range);
  const costWithD =
    extraCosts[ad] +
    extraCosts[bc] +
    getRatingCost(weights, ratingA + ratingD - ratingB - ratingC, range);
  const teamsCost = Math.min(costWithB, costWithC, costWithD);
  table.partnerPosition = teamsCost === costWithB ? b : teamsCost === costWithC ? c : d;
  return (
    teamsCost +
    opponentCosts[ab] +
    opponentCosts[ac] +
    opponentCosts[ad] +
    opponentCosts[bc] +
    opponentCosts[bd] +
    opponentCosts[cd]
  );
}

function createLineup(table, quartet) {
  getQuartetCost(table, quartet);
  const { members, partnerPosition } = table;
  const opponentPositions = [quartet.b, quartet.c, quartet.d].filter(
    (position) => position !== partnerPosition,
  );
  return {
    teamA: [members[quartet.a], members[partnerPosition]],
    teamB: opponentPositions.map((position) => members[position]),
  };
}

/** The best allowed division of the players of two lineups, or null if it is the current one. */
function findBetterDivision(table, first, second, isAllowed) {
  fillTable(table, first.teamA.concat(first.teamB, second.teamA, second.teamB));
  let bestCost =
    isAllowed(first) && isAllowed(second)
      ? getQuartetCost(table, DIVISIONS[0].first) + getQuartetCost(table, DIVISIONS[0].second)
      : Infinity;
  let bestLineups = null;
  for (let index = 1; index < DIVISIONS.length; index++) {
    const division = DIVISIONS[index];
    const firstCost = getQuartetCost(table, division.first);
    const cost =
      firstCost < bestCost ? firstCost + getQuartetCost(table, division.second) : Infinity;
    if (cost < bestCost) {
      const lineups = [createLineup(table, division.first), createLineup(table, division.second)];
      if (lineups.every(isAllowed)) {
        bestCost = cost;
        bestLineups = lineups;
      }
    }
  }
  return bestLineups;
}

function getLowestIndex({ teamA, teamB }) {
  return Math.min(teamA[0].index, teamA[1].index, teamB[0].index, teamB[1].index);
}

/**
 * Repartitions `initialLineups` until no two of them improve. Every new lineup passes `isAllowed`.
 * The result is ordered by each lineup's first player in the pool.
 */
export function repartitionLineups(pool, initialLineups, isAllowed) {
  const table = createTable(pool);
  const lineups = [...initialLineups];
  const lineupCount = lineups.length;
  // Attempt numbers: a pair is skipped unless one of its lineups changed after its last attempt.
  const changedAt = Array(lineupCount).fill(0);
  const triedAt = Array(lineupCount ** 2).fill(-1);
  let attemptCount = 0;
  let hasImproved = true;
  while (hasImproved) {
    hasImproved = false;
    for (let first = 0; first < lineupCount; first++) {
      for (let second = first + 1; second < lineupCount; second++) {
        const pairIndex = first * lineupCount + second;
        if (triedAt[pairIndex] >= changedAt[first] && triedAt[pairIndex] >= changedAt[second]) {
          continue;
        }
        attemptCount += 1;
        triedAt[pairIndex] = attemptCount;
        const division = findBetterDivision(table, lineups[first], lineups[second], isAllowed);
        if (division) {
          [lineups[first], lineups[second]] = division;
          changedAt[first] = attemptCount;
          changedAt[second] = attemptCount;
          hasImproved = true;
        }
      }
    }
  }
  return lineups.sort((first, second) => getLowestIndex(first) - getLowestIndex(second));
}
