/** Writing the queue, and regenerating its provisional matches. */
import { createRange } from '../../utils/collections.js';
import { generateLineups } from '../rotation/generateLineups.js';
import { getPlayerIds, hasPlayer, selectFreeCourts, selectQueue } from '../selectors/matches.js';

export function createQueuedMatch(data, id, { teamA, teamB }) {
  return {
    id,
    sessionId: data.session.id,
    type: teamA.length === 1 ? 'singles' : 'doubles',
    teamA,
    teamB,
    state: 'queued',
    courtId: null,
    courtName: null,
    queuePos: null,
    manual: false,
    isLocked: false,
    startedAt: null,
    endedAt: null,
    scoreA: null,
    scoreB: null,
    winner: null,
  };
}

/** Replaces the queued matches with `queue` and numbers them. Returns `data` if nothing differs. */
export function setQueue(data, queue) {
  const previousQueue = selectQueue(data);
  const numberedQueue = queue.map((match, queuePos) =>
    match.queuePos === queuePos ? match : { ...match, queuePos },
  );
  const isUnchanged =
    numberedQueue.length === previousQueue.length &&
    numberedQueue.every((match, index) => match === previousQueue[index]);
  if (isUnchanged) {
    return data;
  }
  const otherMatches = data.matches.filter((match) => match.state !== 'queued');
  return { ...data, matches: [...otherMatches, ...numberedQueue] };
}

/** Replaces the match with `match.id` and moves it to the end of `data.matches`. */
export function moveMatchToEnd(data, match) {
  const matches = [...data.matches.filter(({ id }) => id !== match.id), match];
  const nextData = { ...data, matches };
  return setQueue(nextData, selectQueue(nextData));
}

export function haveSameTeams(first, second) {
  return getPlayerIds(first).join() === getPlayerIds(second).join();
}

/**
 * Releases the players of all provisional matches, regenerates those matches in their positions,
 * and appends matches up to `minLength`. A match that cannot be regenerated is removed.
 */
export function rebuildQueue(data, context, minLength = 0) {
  const queue = selectQueue(data);
  const slots = createRange(Math.max(queue.length, minLength)).map((index) => queue[index]);
  const countOpenSlots = (someSlots) => someSlots.filter((match) => !match?.isLocked).length;
  const lineupCount = countOpenSlots(slots);
  if (lineupCount === 0) {
    return data;
  }

  const simultaneousCount = countOpenSlots(slots.slice(0, selectFreeCourts(data).length));
  const lockedMatches = queue.filter((match) => match.isLocked);
  const lineups = generateLineups(
    setQueue(data, lockedMatches),
    { lineupCount, simultaneousCount },
    context,
  ).values();

  const nextQueue = slots.flatMap((match) => {
    if (match?.isLocked) {
      return match;
    }
    const lineup = lineups.next().value;
    if (!lineup) {
      return [];
    }
    return match && haveSameTeams(match, lineup)
      ? match
      : createQueuedMatch(data, match?.id ?? context.createId(), lineup);
  });
  return setQueue(data, nextQueue);
}

/** Rebuilds the provisional matches only if one of them holds a player in `playerIds`. */
export function releaseFromProvisionalMatches(data, playerIds, context) {
  const isHeld = selectQueue(data).some(
    (match) => !match.isLocked && playerIds.some((playerId) => hasPlayer(match, playerId)),
  );
  return isHeld ? rebuildQueue(data, context) : data;
}
