import { sumBy } from '../../utils/collections.js';

import { getPairCounts } from './history.js';

const WAIT_WEIGHT = 3;
const REPEAT_WEIGHT = 1.5;
const MODE_WEIGHTS = {
  standard: { gap: 2, games: 0.5, partnership: 0, range: 0 },
  balanced: { gap: 40, games: 20, partnership: 2, range: 0 },
  variety: { gap: 20, games: 20, partnership: 20, range: 0 },
  similarRatings: { gap: 2, games: 0.5, partnership: 0, range: 1 },
};
const RATING_GAP_DIVISOR = 10;
const MIN_WAIT_DIVISOR_SECONDS = 15 * 60;

const PARTNERSHIP_TIE_BREAK = 4;
const OPPOSITION_TIE_BREAK = 1;
/** The most that each earlier match of the busiest player adds to the tie-break of two lineups. */
const MAX_TIE_BREAK_PER_MATCH = 2 * (2 * PARTNERSHIP_TIE_BREAK + 4 * OPPOSITION_TIE_BREAK);

/**
 * The weight of each term, multiplied by one factor that makes every weight an integer. The
 * smallest score difference then exceeds any tie-break, so the tie-break is part of the
 * `partnership` and `opposition` weights and equal scores compare exactly.
 */
export function createWeights(pool, longestWaitSeconds) {
  const mode = MODE_WEIGHTS[pool.rotationMode];
  const waitDivisor = Math.max(MIN_WAIT_DIVISOR_SECONDS, longestWaitSeconds);
  const tieBreakLimit = MAX_TIE_BREAK_PER_MATCH * pool.maxMatchCount + 1;
  const scale = RATING_GAP_DIVISOR * waitDivisor * tieBreakLimit;
  return {
    wait: WAIT_WEIGHT * (scale / waitDivisor),
    gap: mode.gap * (scale / RATING_GAP_DIVISOR),
    repeat: REPEAT_WEIGHT * scale,
    games: mode.games * scale,
    partnership: mode.partnership * scale + PARTNERSHIP_TIE_BREAK,
    range: mode.range * scale,
    opposition: OPPOSITION_TIE_BREAK,
  };
}

/** The score of a lineup with the `terms` of `measureLineup`. Higher is better. */
export function scoreLineup(terms, weights) {
  return (
    weights.wait * terms.waitSeconds -
    weights.gap * Math.abs(terms.ratingSumA - terms.ratingSumB) -
    weights.repeat * terms.repeatCount +
    weights.games * terms.gamesBonus -
    weights.partnership * terms.partnershipCount -
    weights.range * terms.ratingRange -
    weights.opposition * terms.oppositionCount
  );
}

/** The terms of the score of a lineup of candidates. */
export function measureLineup(pool, { teamA, teamB }) {
  const members = [...teamA, ...teamB];
  const ratings = members.map((member) => member.rating);
  const terms = {
    waitSeconds: sumBy(members, (member) => member.waitSeconds),
    gamesBonus: sumBy(members, (member) => member.gamesBonus),
    ratingSumA: sumBy(teamA, (member) => member.rating),
    ratingSumB: sumBy(teamB, (member) => member.rating),
    ratingRange: Math.max(...ratings) - Math.min(...ratings),
    repeatCount: 0,
    partnershipCount: 0,
    oppositionCount: 0,
  };
  members.forEach((member, memberIndex) => {
    const { repeats, partnerships, oppositions } = getPairCounts(pool, member);
    for (const other of members.slice(memberIndex + 1)) {
      terms.repeatCount += repeats[other.index];
      if (teamA.includes(member) === teamA.includes(other)) {
        terms.partnershipCount += partnerships[other.index];
      } else {
        terms.oppositionCount += oppositions[other.index];
      }
    }
  });
  return terms;
}

/*
 * The same score, divided into the parts that the search bounds separately:
 * score = Σ getGain(player) − Σ getPairCost(pair) − getRatingCost(lineup).
 */

export function getGain(weights, waitSeconds, gamesBonus) {
  return weights.wait * waitSeconds + weights.games * gamesBonus;
}

/** The cost of the owner of `pairCounts` with the candidate at `otherIndex`. Never negative. */
export function getPairCost(weights, pairCounts, otherIndex, isTeammate) {
  return (
    weights.repeat * pairCounts.repeats[otherIndex] +
    (isTeammate
      ? weights.partnership * pairCounts.partnerships[otherIndex]
      : weights.opposition * pairCounts.oppositions[otherIndex])
  );
}

export function getRatingCost(weights, ratingDifference, ratingRange) {
  const ratingGap = ratingDifference < 0 ? -ratingDifference : ratingDifference;
  return weights.gap * ratingGap + weights.range * ratingRange;
}
