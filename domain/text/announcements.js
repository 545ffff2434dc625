import {
  getPlayerIds,
  selectCourtName,
  selectFreeCourts,
  selectQueue,
} from '../selectors/matches.js';
import { selectPlayerNames } from '../selectors/players.js';
import { selectIsNextInLine } from '../selectors/queue.js';

import { formatList, formatTeam } from './formatters.js';

function getNames(data, playerIds, contacts) {
  const namesById = selectPlayerNames(data, contacts);
  return playerIds.map((playerId) => namesById.get(playerId));
}

function formatTeams(t, data, match, contacts) {
  return {
    teamA: formatTeam(t, getNames(data, match.teamA, contacts)),
    teamB: formatTeam(t, getNames(data, match.teamB, contacts)),
  };
}

export function formatMatchCall(t, data, match, contacts) {
  const teams = formatTeams(t, data, match, contacts);
  return t('announcement.court', { court: selectCourtName(data, match), ...teams });
}

/** Calls the head of the queue to the first free court, or ahead of time if none is free. */
export function formatNextMatchCall(t, data, contacts) {
  const [head] = selectQueue(data);
  const [freeCourt] = selectFreeCourts(data);
  if (freeCourt) {
    return formatMatchCall(t, data, { ...head, courtId: freeCourt.id }, contacts);
  }
  if (selectIsNextInLine(data)) {
    const names = formatList(t, getNames(data, getPlayerIds(head), contacts));
    return t('announcement.nextInLine', { names });
  }
  return t('announcement.upNext', formatTeams(t, data, head, contacts));
}
