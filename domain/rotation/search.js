/**
 * Exact branch and bound for the best lineup around a required player.
 *
 * The search places the required player's unit, then branches on buckets for the open slots, which
 * fixes the rating terms, and then on each bucket's placements by descending gain. A placement's
 * gain includes its pair cost with the required unit. The remaining pair costs are never negative,
 * so a sum of gains is an upper bound. Groups are branched on whole, so every leaf is legal.
 */
import { sumBy } from '../../utils/collections.js';

import { getCrossCost, getOwnGain, listPlacements, toLineup } from './placements.js';
import { createWeights, getGain, getRatingCost } from './score.js';

/**
 * By match type and shape of the required unit, the lists of shapes that complete a lineup. Team B
 * comes first, because its partnership is the largest cost that the bound leaves out.
 */
const COMPLETIONS = {
  singles: { A: [['B']] },
  doubles: {
    A: [['B', 'B', 'A'], ['BB', 'A'], ['AB', 'B'], ['ABB']],
    AA: [['B', 'B'], ['BB']],
    AB: [['A', 'B'], ['AB']],
    AAB: [['B']],
    ABB: [['A']],
    AABB: [[]],
  },
};

function comparePlacements(first, second) {
  return second.gain - first.gain || first.order - second.order;
}

/** Gives each bucket a bound on its gains that holds for any required player, and sorts by it. */
function resetBuckets(buckets, weights) {
  buckets.forEach((bucket) => {
    bucket.maxGain = getGain(weights, bucket.maxWaitSeconds, bucket.maxGamesBonus);
    bucket.isSorted = false;
  });
  return buckets
    .filter((bucket) => bucket.placements.length > 0)
    .sort((first, second) => second.maxGain - first.maxGain);
}

/** Drops the scheduled placements of `bucket`, sorts the rest by gain and tightens its bounds. */
function sortBucket({ pool, weights, requiredPlacement }, bucket) {
  const placements = [];
  let maxWaitSeconds = 0;
  let maxGamesBonus = 0;
  for (let index = 0; index < bucket.placements.length; index++) {
    const placement = bucket.placements[index];
    if (!placement.unit.isScheduled) {
      placement.gain =
        placement.unit === requiredPlacement.unit
          ? -Infinity
          : getOwnGain(pool, weights, placement) -
            getCrossCost(pool, weights, requiredPlacement, placement);
      placements.push(placement);
      if (placement.waitSeconds > maxWaitSeconds) {
        maxWaitSeconds = placement.waitSeconds;
      }
      if (placement.gamesBonus > maxGamesBonus) {
        maxGamesBonus = placement.gamesBonus;
      }
    }
  }
  bucket.placements = placements.sort(comparePlacements);
  bucket.maxWaitSeconds = maxWaitSeconds;
  bucket.maxGamesBonus = maxGamesBonus;
  bucket.maxGain = placements.length === 0 ? -Infinity : placements[0].gain;
  bucket.isSorted = true;
}

function visitLeaf(search, score) {
  const lineup = toLineup([search.requiredPlacement, ...search.placements]);
  if (search.isAllowed(lineup)) {
    search.bestScore = score;
    search.bestLineup = lineup;
  }
}

/** Chooses a placement from each of `search.buckets`. `score` is exact for those before `depth`. */
function visitPlacements(search, depth, startIndex, score) {
  const { pool, weights, buckets, placements: chosenPlacements } = search;
  if (depth === buckets.length) {
    visitLeaf(search, score);
    return;
  }
  // Two slots from one bucket take ascending indexes, so the second gain is at most the first.
  const isBucketRepeated = buckets[depth + 1] === buckets[depth];
  let laterGain = 0;
  for (let index = depth + (isBucketRepeated ? 2 : 1); index < buckets.length; index++) {
    laterGain += buckets[index].maxGain;
  }

  const { placements } = buckets[depth];
  for (let index = startIndex; index < placements.length; index++) {
    const placement = placements[index];
    const minScore = search.bestScore - (isBucketRepeated ? laterGain + placement.gain : laterGain);
    let nextScore = score + placement.gain;
    if (nextScore <= minScore) {
      return;
    }
    for (let chosenIndex = 0; chosenIndex < depth && nextScore > minScore; chosenIndex++) {
      const chosen = chosenPlacements[chosenIndex];
      nextScore -=
        chosen.unit === placement.unit ? Infinity : getCrossCost(pool, weights, chosen, placement);
    }
    if (nextScore > minScore) {
      chosenPlacements[depth] = placement;
      visitPlacements(search, depth + 1, isBucketRepeated ? index + 1 : 0, nextScore);
    }
  }
}

function visitCombination(search, ratingCost) {
  search.buckets.forEach((bucket) => {
    if (!bucket.isSorted) {
      sortBucket(search, bucket);
    }
  });
  if (search.buckets.every((bucket) => bucket.maxGain > -Infinity)) {
    visitPlacements(search, 0, 0, search.requiredGain - ratingCost);
  }
}

/** Chooses a bucket from each of `search.bucketLists`. The other parameters cover those chosen. */
function visitBuckets(search, depth, startIndex, gain, ratingDifference, minRating, maxRating) {
  const { weights, bucketLists, laterGains } = search;
  const buckets = bucketLists[depth];
  const isLast = depth === bucketLists.length - 1;
  for (let index = startIndex; index < buckets.length; index++) {
    const bucket = buckets[index];
    const nextGain = gain + bucket.maxGain;
    const bound = nextGain + laterGains[depth];
    if (bound <= search.bestScore) {
      continue;
    }
    const nextDifference = ratingDifference + bucket.ratingDifference;
    const nextMin = bucket.minRating < minRating ? bucket.minRating : minRating;
    const nextMax = bucket.maxRating > maxRating ? bucket.maxRating : maxRating;
    // The gap is known only at the last bucket. The range can only grow.
    const ratingCost = getRatingCost(weights, isLast ? nextDifference : 0, nextMax - nextMin);
    if (bound - ratingCost <= search.bestScore) {
      continue;
    }
    search.buckets[depth] = bucket;
    if (isLast) {
      visitCombination(search, ratingCost);
    } else {
      const nextStartIndex = bucketLists[depth + 1] === buckets ? index : 0;
      visitBuckets(search, depth + 1, nextStartIndex, nextGain, nextDifference, nextMin, nextMax);
    }
  }
}

/** Searches the lineups that take one placement from a bucket of each of `bucketLists`. */
function visitCompletion(search, bucketLists) {
  const { weights, requiredGain, requiredPlacement } = search;
  const { ratingDifference, minRating, maxRating } = requiredPlacement;
  search.bucketLists = bucketLists;
  search.buckets = [];
  search.placements = [];
  if (bucketLists.length === 0) {
    const score = requiredGain - getRatingCost(weights, ratingDifference, maxRating - minRating);
    if (score > search.bestScore) {
      visitLeaf(search, score);
    }
  } else if (bucketLists.every((buckets) => buckets.length > 0)) {
    const maxGains = bucketLists.map((buckets) =>
      Math.max(...buckets.map(({ maxGain }) => maxGain)),
    );
    search.laterGains = maxGains.map((_, depth) => sumBy(maxGains.slice(depth + 1), Number));
    visitBuckets(search, 0, 0, requiredGain, ratingDifference, minRating, maxRating);
  }
}

/**
 * The lineup with the highest score among those that hold `requiredCandidate`, take the other
 * players from the unscheduled units in `bucketsByShape`, and pass `isAllowed`. Null if none.
 */
export function findBestLineup(pool, bucketsByShape, { matchType, requiredCandidate, isAllowed }) {
  const weights = createWeights(pool, requiredCandidate.waitSeconds);
  const search = {
    pool,
    weights,
    isAllowed,
    bestScore: -Infinity,
    bestLineup: null,
    requiredPlacement: null,
    requiredGain: 0,
    bucketLists: [],
    laterGains: [],
    buckets: [],
    placements: [],
  };
  // Exchanging the teams changes no score, so the unit's first member is always in team A.
  const requiredPlacements = listPlacements(requiredCandidate.unit).filter(
    ({ teams }) => teams[0] === 'A',
  );
  for (const requiredPlacement of requiredPlacements) {
    search.requiredPlacement = requiredPlacement;
    search.requiredGain = getOwnGain(pool, weights, requiredPlacement);
    const resetBucketsByShape = {};
    const getBuckets = (shape) =>
      (resetBucketsByShape[shape] ??= resetBuckets(bucketsByShape.get(shape), weights));
    for (const shapes of COMPLETIONS[matchType][requiredPlacement.shape]) {
      visitCompletion(search, shapes.map(getBuckets));
    }
  }
  return search.bestLineup;
}
