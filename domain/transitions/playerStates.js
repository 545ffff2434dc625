/** The field changes of each player status change. Every status change goes through here. */
import { updateByIds } from '../../utils/collections.js';
import { getArrivalCredit } from '../rotation/gamesCredit.js';
import { selectCountedWaitMs } from '../selectors/waits.js';

export function updatePlayers(data, playerIds, getChanges) {
  return { ...data, players: updateByIds(data.players, playerIds, getChanges) };
}

/** For a player who is off court from `now` with `status` waiting, resting or absent. */
export function getOffCourtChanges(status, now) {
  return { status, pendingStatus: null, waitingSince: status === 'waiting' ? now : null };
}

/** For a player who checks in or resumes. */
export function getArrivalChanges(data, player, now) {
  return {
    ...getOffCourtChanges('waiting', now),
    hasArrived: true,
    gamesCredit: getArrivalCredit(data.players, player),
  };
}

/** Adds `player`'s current wait, which ends at `endTime`, to the total. */
export function getWaitEndChanges(data, player, endTime) {
  return { totalWaitMs: player.totalWaitMs + selectCountedWaitMs(data, player, endTime) };
}

export function getCourtEntryChanges(data, player, startedAt) {
  return { status: 'playing', ...getWaitEndChanges(data, player, startedAt) };
}

/** The inverse of getCourtEntryChanges: the wait continues as if it had never ended. */
export function getCourtWithdrawalChanges(data, player, startedAt) {
  return {
    status: 'waiting',
    pendingStatus: null,
    waitingSince: player.waitingSince ?? startedAt,
    totalWaitMs: Math.max(0, player.totalWaitMs - selectCountedWaitMs(data, player, startedAt)),
  };
}
