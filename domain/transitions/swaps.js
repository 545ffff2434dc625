import { updateByIds } from '../../utils/collections.js';
import { assertLegal } from '../refusals.js';
import { selectUnlockedPlayers } from '../rotation/waitingOrder.js';
import { exchangeInLineup, hasPlayer, selectActiveMatch } from '../selectors/matches.js';

import {
  getCourtEntryChanges,
  getCourtWithdrawalChanges,
  getOffCourtChanges,
  updatePlayers,
} from './playerStates.js';
import { releaseFromProvisionalMatches } from './queueRebuild.js';
import { getMatch, getPlayer } from './records.js';

/** Exchanges two players in `matches`, and locks those matches because the host edited them. */
function editLineups(data, matches, firstId, secondId) {
  const matchIds = matches.map((match) => match.id);
  return {
    ...data,
    matches: updateByIds(data.matches, matchIds, (match) => ({
      ...exchangeInLineup(match, firstId, secondId),
      isLocked: true,
    })),
  };
}

/** Updates the statuses of two players of whom one replaces the other in `match`, on court. */
function swapOnCourt(data, match, outgoingId, incomingId) {
  return updatePlayers(data, [outgoingId, incomingId], (player) =>
    player.id === incomingId
      ? getCourtEntryChanges(data, player, match.startedAt)
      : getCourtWithdrawalChanges(data, player, match.startedAt),
  );
}

/** Puts a waiting substitute into a match. The replaced player keeps their wait. */
export function replacePlayer(data, { matchId, playerId, substituteId }, context) {
  const match = getMatch(data, matchId, 'queued', 'onCourt');
  assertLegal(hasPlayer(match, playerId), `player ${playerId} is not in match ${matchId}`);
  assertLegal(
    !hasPlayer(match, substituteId) &&
      selectUnlockedPlayers(data).some((player) => player.id === substituteId),
    `substitute ${substituteId} is not available for match ${matchId}`,
  );

  let nextData = editLineups(data, [match], playerId, substituteId);
  if (match.state === 'onCourt') {
    nextData = swapOnCourt(nextData, match, playerId, substituteId);
  }
  const { pendingStatus } = getPlayer(data, playerId);
  if (pendingStatus !== null) {
    nextData = updatePlayers(nextData, [playerId], (player) => ({
      ...getOffCourtChanges(pendingStatus, context.now),
      totalWaitMs: getPlayer(data, player.id).totalWaitMs,
    }));
  }
  return releaseFromProvisionalMatches(nextData, [substituteId], context);
}

/** Exchanges two players within one match, or between two queued or on-court matches. */
export function exchangePlayers(data, { playerIds: [firstId, secondId] }) {
  const firstMatch = selectActiveMatch(data, firstId);
  const secondMatch = selectActiveMatch(data, secondId);
  assertLegal(
    firstId !== secondId && firstMatch !== undefined && secondMatch !== undefined,
    `players ${firstId} and ${secondId} must differ and both be in a queued or on-court match`,
  );

  const nextData = editLineups(data, [firstMatch, secondMatch], firstId, secondId);
  if (firstMatch.state === secondMatch.state) {
    return nextData;
  }
  return firstMatch.state === 'onCourt'
    ? swapOnCourt(nextData, firstMatch, firstId, secondId)
    : swapOnCourt(nextData, secondMatch, secondId, firstId);
}
