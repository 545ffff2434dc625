import { selectFirstStartTime, selectOnCourtMatches } from './matches.js';

/**
 * `player`'s current wait up to `endTime`, counted from the session's first match at the earliest,
 * because a session is often set up the day before.
 */
export function selectCountedWaitMs(data, player, endTime) {
  const firstStartTime = selectFirstStartTime(data);
  if (firstStartTime === null || player.waitingSince === null) {
    return 0;
  }
  return Math.max(0, endTime - Math.max(player.waitingSince, firstStartTime));
}

/** `now` while a match is on court, otherwise the end of the last match that was played. */
export function selectPlayEndTime(data, now) {
  if (selectOnCourtMatches(data).length > 0) {
    return now;
  }
  const playedMatches = data.matches.filter((match) => match.startedAt !== null);
  return playedMatches.at(-1)?.endedAt ?? now;
}
