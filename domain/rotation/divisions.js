/**
 * The 35 divisions of the 8 players of two doubles lineups into two quartets. The players' gains
 * are the same in every division, so the highest total score is the lowest total of pair and rating
 * costs. A position is a player's index among the 8, and a mask is a set of positions.
 */
import { createRange } from '../../utils/collections.js';

import { getPairCounts } from './history.js';
import { getPairCost, getRatingCost } from './score.js';

const POSITION_COUNT = 8;
const FULL_MASK = 2 ** POSITION_COUNT - 1;

const listPositions = (mask) => createRange(POSITION_COUNT).filter((index) => mask & (1 << index));
const getPairIndex = (first, second) => first * POSITION_COUNT + second;

/** The four positions of `mask`, as `a` to `d`, and the indexes of their six pairs. */
function createQuartet(mask) {
  const [a, b, c, d] = listPositions(mask);
  const [ab, ac, ad] = [b, c, d].map((position) => getPairIndex(a, position));
  const [bc, bd, cd] = [getPairIndex(b, c), getPairIndex(b, d), getPairIndex(c, d)];
  return { mask, a, b, c, d, ab, ac, ad, bc, bd, cd };
}

/** The divisions other than the current one, which is positions 0 to 3 against 4 to 7. */
const DIVISIONS = createRange(FULL_MASK)
  .filter((mask) => mask & 1 && listPositions(mask).length === 4 && mask !== 0b1111)
  .map((mask) => ({ first: createQuartet(mask), second: createQuartet(FULL_MASK ^ mask) }));

/** The inputs of the cost of each quartet of `members`, by position and by pair index. */
function createCostTable(pool, weights, members) {
  const ratings = [];
  const unitMasks = [];
  const opponentCosts = Array(POSITION_COUNT ** 2);
  // What a pair costs as teammates beyond its cost as opponents; infinite if they cannot partner.
  const extraCosts = Array(POSITION_COUNT ** 2);
  for (let position = 0; position < POSITION_COUNT; position++) {
    const member = members[position];
    const pairCounts = getPairCounts(pool, member);
    ratings[position] = member.rating;
    unitMasks[position] = 1 << position;
    for (let otherPosition = 0; otherPosition < position; otherPosition++) {
      const other = members[otherPosition];
      const pairIndex = getPairIndex(otherPosition, position);
      const canPartner =
        member.partnerId === null ? other.partnerId === null : member.partnerId === other.id;
      const opponentCost = getPairCost(weights, pairCounts, other.index, false);
      opponentCosts[pairIndex] = opponentCost;
      extraCosts[pairIndex] = canPartner
        ? getPairCost(weights, pairCounts, other.index, true) - opponentCost
        : Infinity;
      if (other.unit === member.unit) {
        unitMasks[position] |= 1 << otherPosition;
        unitMasks[otherPosition] |= 1 << position;
      }
    }
  }
  return { weights, members, ratings, unitMasks, opponentCosts, extraCosts, partnerPosition: 0 };
}

/**
 * The cost of `quartet` in its best legal teams; infinite if it divides a group. Sets
 * `table.partnerPosition` to the partner of `quartet.a` in those teams, to avoid an allocation.
 */
function getQuartetCost(table, { mask, a, b, c, d, ab, ac, ad, bc, bd, cd }) {
  const { weights, ratings, unitMasks, opponentCosts, extraCosts } = table;
  if ((unitMasks[a] | unitMasks[b] | unitMasks[c] | unitMasks[d]) !== mask) {
    return Infinity;
  }
  const ratingA = ratings[a];
  const ratingB = ratings[b];
  const ratingC = ratings[c];
  const ratingD = ratings[d];
  const range =
    weights.range === 0
      ? 0
      : Math.max(ratingA, ratingB, ratingC, ratingD) - Math.min(ratingA, ratingB, ratingC, ratingD);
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

/**
 * The two lineups of the cheapest other division of the 8 `members` that costs less than
 * `currentCost` and passes `isAllowed`, or null. No division costs less than `minCost`.
 */
export function findCheaperDivision(pool, members, { weights, currentCost, minCost, isAllowed }) {
  const table = createCostTable(pool, weights, members);
  let bestCost = currentCost;
  let bestLineups = null;
  for (let index = 0; index < DIVISIONS.length && bestCost > minCost; index++) {
    const { first, second } = DIVISIONS[index];
    const firstCost = getQuartetCost(table, first);
    const cost = firstCost < bestCost ? firstCost + getQuartetCost(table, second) : Infinity;
    if (cost < bestCost) {
      const lineups = [createLineup(table, first), createLineup(table, second)];
      if (lineups.every(isAllowed)) {
        bestCost = cost;
        bestLineups = lineups;
      }
    }
  }
  return bestLineups;
}
