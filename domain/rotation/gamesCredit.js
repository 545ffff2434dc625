import { sumBy } from '../../utils/collections.js';
import { memoizeByReference } from '../../utils/memoize.js';

/** A credit is a multiple of a quarter game, which is the smallest step of `gamesBonus`. */
export const GAMES_CREDIT_STEP = 0.25;

/** The games count that the rotation compares. It is never displayed. */
export function getGamesCount(player) {
  return player.gamesPlayed + player.gamesCredit;
}

/** Whether `player` takes part in the rotation: neither resting nor absent. */
export function isInRotation(player) {
  return player.status === 'waiting' || player.status === 'playing';
}

function getMeanGamesCount(players) {
  const meanCount = sumBy(players, getGamesCount) / Math.max(1, players.length);
  return Math.round(meanCount / GAMES_CREDIT_STEP) * GAMES_CREDIT_STEP;
}

/**
 * An arriving player is behind every waiting player, and so competes with the players who leave
 * the courts next. Their mean count includes the match in play.
 */
const getArrivalGamesCount = memoizeByReference((players) => {
  const playingPlayers = players.filter((player) => player.status === 'playing');
  return playingPlayers.length > 0
    ? getMeanGamesCount(playingPlayers) + 1
    : getMeanGamesCount(players.filter(isInRotation));
});

/**
 * The `gamesCredit` of `player` on arriving or resuming. It raises the games count to the mean of
 * the playing `players`, or of the waiting ones when nobody plays, and never decreases.
 */
export function getArrivalCredit(players, player) {
  return Math.max(player.gamesCredit, getArrivalGamesCount(players) - player.gamesPlayed);
}
