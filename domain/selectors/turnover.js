import { findById } from '../../utils/collections.js';
import { selectUnlockedPlayers } from '../rotation/waitingOrder.js';
import { previewTurnover } from '../transitions/matchEnd.js';
import { setQueue } from '../transitions/queueRebuild.js';

import { getPlayerIds, hasPlayer, selectOnCourtMatches, selectQueue } from './matches.js';

/**
 * What "Finish and start next" would start, or null if no match can be made. `editedLineup`
 * replaces the generated lineup for as long as all of its players are available.
 */
export function selectTurnover(data, { matchId, nextStatuses, editedLineup }, context) {
  const finishedData = previewTurnover(
    data,
    { matchId, nextStatuses },
    { ...context, createId: () => 'preview' },
  );
  const [head, ...laterMatches] = selectQueue(finishedData);
  if (!head) {
    return null;
  }
  const availablePlayers = selectUnlockedPlayers(setQueue(finishedData, laterMatches));
  const isEditValid =
    editedLineup && getPlayerIds(editedLineup).every((id) => findById(availablePlayers, id));
  const { teamA, teamB } = isEditValid ? editedLineup : head;

  const playerIds = getPlayerIds({ teamA, teamB });
  const finishingMatch = findById(data.matches, matchId);
  const backToBackIds = playerIds.filter((playerId) => hasPlayer(finishingMatch, playerId));
  return {
    lineup: { teamA, teamB },
    availablePlayers,
    backToBackIds,
    canMixByWaiting:
      backToBackIds.length === playerIds.length &&
      availablePlayers.length === playerIds.length &&
      selectOnCourtMatches(finishedData).length > 0,
  };
}
