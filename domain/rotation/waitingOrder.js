import { memoizeByReference } from '../../utils/memoize.js';
import { getPlayerIds, selectQueue } from '../selectors/matches.js';

import { getGamesCount } from './gamesCredit.js';

// `players` is in check-in order and the sort is stable, which makes check-in the last key.
const sortWaitingPlayers = memoizeByReference((players) =>
  players
    .filter((player) => player.status === 'waiting')
    .sort(
      (first, second) =>
        first.waitingSince - second.waitingSince || getGamesCount(first) - getGamesCount(second),
    ),
);

/** The waiting players in required-player order: longest wait, lower games count, check-in. */
export function selectWaitingOrder(data) {
  return sortWaitingPlayers(data.players);
}

function selectWaitingOutside(data, matches) {
  const excludedIds = new Set(matches.flatMap(getPlayerIds));
  return selectWaitingOrder(data).filter((player) => !excludedIds.has(player.id));
}

/** The waiting players who are in no queued match, in required-player order. */
export function selectUnqueuedPlayers(data) {
  return selectWaitingOutside(data, selectQueue(data));
}

/** The waiting players who are in no locked match, in required-player order. */
export function selectUnlockedPlayers(data) {
  const lockedMatches = selectQueue(data).filter((match) => match.isLocked);
  return selectWaitingOutside(data, lockedMatches);
}

/** The wait of `player` at `now`: 0 unless waiting, and never negative after a clock change. */
export function getWaitMs(player, now) {
  return player.waitingSince === null ? 0 : Math.max(0, now - player.waitingSince);
}
