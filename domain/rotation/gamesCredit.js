/** The games count that the rotation compares. It is never displayed. */
export function getGamesCount(player) {
  return player.gamesPlayed + player.gamesCredit;
}

/** Whether `player` takes part in the rotation: neither resting nor absent. */
export function isInRotation(player) {
  return player.status === 'waiting' || player.status === 'playing';
}

/**
 * The `gamesCredit` of `player` on arriving or resuming. It raises the games count to the highest
 * among the waiting and playing `players`, and never decreases.
 */
export function getArrivalCredit(players, player) {
  const highestGamesCount = Math.max(0, ...players.filter(isInRotation).map(getGamesCount));
  return Math.max(player.gamesCredit, highestGamesCount - player.gamesPlayed);
}
