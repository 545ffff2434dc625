/** Improves doubles lineups that start together by dividing the players of each two anew. */
import { findCheaperDivision } from './divisions.js';
import { createWeights, getRatingCost, measureLineup, scoreLineup } from './score.js';

/** A lineup with its cost, which is its score without the players' gains, negated. */
function createEntry(pool, lineup, { weights, isAllowed }, changedAt) {
  const members = lineup.teamA.concat(lineup.teamB);
  const ratings = members.map((member) => member.rating);
  const terms = { ...measureLineup(pool, lineup), waitSeconds: 0, gamesBonus: 0 };
  return {
    lineup,
    members,
    cost: isAllowed(lineup) ? -scoreLineup(terms, weights) : Infinity,
    ratingSum: terms.ratingSumA + terms.ratingSumB,
    minRating: Math.min(...ratings),
    maxRating: Math.max(...ratings),
    firstIndex: Math.min(...members.map((member) => member.index)),
    changedAt,
  };
}

/**
 * A lower bound on the cost of any division that mixes two entries. An odd rating sum leaves a gap
 * of 1, and the highest and the lowest rating each share a lineup with a player of the other entry.
 */
function getMinMixedCost(weights, first, second) {
  return getRatingCost(
    weights,
    (first.ratingSum + second.ratingSum) % 2,
    Math.abs(first.maxRating - second.maxRating) + Math.abs(first.minRating - second.minRating),
  );
}

function findBetterLineups(pool, first, second, { weights, isAllowed }) {
  const currentCost = first.cost + second.cost;
  const minCost = getMinMixedCost(weights, first, second);
  if (currentCost <= minCost) {
    return null;
  }
  const members = first.members.concat(second.members);
  return findCheaperDivision(pool, members, { weights, currentCost, minCost, isAllowed });
}

/**
 * Repartitions `lineups` until no two of them improve. Every new lineup passes `isAllowed`. The
 * result is ordered by each lineup's first player in the pool.
 */
export function repartitionLineups(pool, lineups, isAllowed) {
  const options = { weights: createWeights(pool, 0), isAllowed };
  const entries = lineups.map((lineup) => createEntry(pool, lineup, options, 0));
  // `changedAt` and `triedAt` count the changes, so that a pair is tried again only after one.
  const triedAt = entries.map(() => entries.map(() => -1));
  let changeCount = 0;
  let previousChangeCount;
  do {
    previousChangeCount = changeCount;
    for (let firstIndex = 0; firstIndex < entries.length; firstIndex++) {
      for (let secondIndex = firstIndex + 1; secondIndex < entries.length; secondIndex++) {
        const first = entries[firstIndex];
        const second = entries[secondIndex];
        if (triedAt[firstIndex][secondIndex] >= Math.max(first.changedAt, second.changedAt)) {
          continue;
        }
        const betterLineups = findBetterLineups(pool, first, second, options);
        if (betterLineups) {
          changeCount += 1;
          entries[firstIndex] = createEntry(pool, betterLineups[0], options, changeCount);
          entries[secondIndex] = createEntry(pool, betterLineups[1], options, changeCount);
        }
        triedAt[firstIndex][secondIndex] = changeCount;
      }
    }
  } while (changeCount > previousChangeCount);

  return entries
    .sort((first, second) => first.firstIndex - second.firstIndex)
    .map((entry) => entry.lineup);
}
