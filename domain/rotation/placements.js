/**
 * A placement assigns each member of a unit to team A or B. Its shape spells the slots that it
 * fills, such as `B` or `AB`. The placements of one bucket have the same shape and the same effect
 * on the rating terms.
 */
import { getPairCounts } from './history.js';
import { getGain, getPairCost } from './score.js';

/** By unit size, each member's team in every division that leaves at most 2 members in a team. */
const TEAM_ASSIGNMENTS = {
  1: ['A', 'B'],
  2: ['AA', 'AB', 'BA', 'BB'],
  3: ['AAB', 'ABA', 'BAA', 'ABB', 'BAB', 'BBA'],
  4: ['AABB', 'ABAB', 'ABBA'],
};
const SHAPES_BY_ASSIGNMENT = Object.fromEntries(
  Object.values(TEAM_ASSIGNMENTS)
    .flat()
    .map((teams) => [teams, [...teams].sort().join('')]),
);

/** The shapes that fit beside the required player, who is always in team A. */
const BUCKET_SHAPES = ['A', 'B', 'AB', 'BB', 'ABB'];

function keepsFixedPartners(members, teams) {
  return members.every(
    ({ partnerId }, index) =>
      partnerId === null ||
      teams[index] === teams[members.findIndex((other) => other.id === partnerId)],
  );
}

function createPlacement(unit, teams) {
  const { members } = unit;
  let { rating: minRating, rating: maxRating } = members[0];
  let ratingDifference = 0;
  let waitSeconds = 0;
  let gamesBonus = 0;
  for (let index = 0; index < members.length; index++) {
    const member = members[index];
    ratingDifference += teams[index] === 'A' ? member.rating : -member.rating;
    minRating = member.rating < minRating ? member.rating : minRating;
    maxRating = member.rating > maxRating ? member.rating : maxRating;
    waitSeconds += member.waitSeconds;
    gamesBonus += member.gamesBonus;
  }
  return {
    unit,
    members,
    teams,
    shape: SHAPES_BY_ASSIGNMENT[teams],
    ratingDifference,
    minRating,
    maxRating,
    waitSeconds,
    gamesBonus,
    gain: 0,
    order: 0,
  };
}

/** The placements of `unit` that keep its fixed partners in one team. */
export function listPlacements(unit) {
  const { members } = unit;
  return TEAM_ASSIGNMENTS[members.length]
    .filter((teams) => members.length === 1 || keepsFixedPartners(members, teams))
    .map((teams) => createPlacement(unit, teams));
}

function addToBucket(bucketsByKey, placement) {
  const { ratingDifference, minRating, maxRating, waitSeconds, gamesBonus } = placement;
  const key = 10_000 * ratingDifference + 100 * minRating + maxRating;
  let bucket = bucketsByKey.get(key);
  if (bucket === undefined) {
    bucket = {
      ratingDifference,
      minRating,
      maxRating,
      placements: [],
      maxWaitSeconds: 0,
      maxGamesBonus: 0,
      maxGain: 0,
      isSorted: false,
    };
    bucketsByKey.set(key, bucket);
  }
  placement.order = bucket.placements.length;
  bucket.placements.push(placement);
  bucket.maxWaitSeconds = Math.max(bucket.maxWaitSeconds, waitSeconds);
  bucket.maxGamesBonus = Math.max(bucket.maxGamesBonus, gamesBonus);
}

/** A Map from each shape to its buckets, which hold the placements of all units of `pool`. */
export function createBuckets(pool) {
  const bucketMaps = new Map(BUCKET_SHAPES.map((shape) => [shape, new Map()]));
  pool.units.forEach((unit) => {
    listPlacements(unit).forEach((placement) => {
      const bucketsByKey = bucketMaps.get(placement.shape);
      if (bucketsByKey) {
        addToBucket(bucketsByKey, placement);
      }
    });
  });
  return new Map(BUCKET_SHAPES.map((shape) => [shape, [...bucketMaps.get(shape).values()]]));
}

/** The summed cost of the pairs with one member in `first` and one in `second`. */
export function getCrossCost(pool, weights, first, second) {
  // The search's innermost step, nearly always between two ungrouped players.
  if (first.members.length === 1 && second.members.length === 1) {
    const pairCounts = getPairCounts(pool, first.members[0]);
    return getPairCost(weights, pairCounts, second.members[0].index, first.teams === second.teams);
  }
  let cost = 0;
  for (let firstIndex = 0; firstIndex < first.members.length; firstIndex++) {
    const pairCounts = getPairCounts(pool, first.members[firstIndex]);
    for (let secondIndex = 0; secondIndex < second.members.length; secondIndex++) {
      const isTeammate = first.teams[firstIndex] === second.teams[secondIndex];
      cost += getPairCost(weights, pairCounts, second.members[secondIndex].index, isTeammate);
    }
  }
  return cost;
}

/** The gain of the members of `placement`, minus the cost of the pairs among them. */
export function getOwnGain(pool, weights, placement) {
  const gain = getGain(weights, placement.waitSeconds, placement.gamesBonus);
  // The cross cost of a placement with itself counts each pair twice.
  return placement.members.length === 1
    ? gain
    : gain - getCrossCost(pool, weights, placement, placement) / 2;
}

export function toLineup(placements) {
  const lineup = { teamA: [], teamB: [] };
  placements.forEach(({ members, teams }) => {
    members.forEach((member, index) => {
      (teams[index] === 'A' ? lineup.teamA : lineup.teamB).push(member);
    });
  });
  return lineup;
}
