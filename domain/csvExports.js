/** Headers and status values are in English in every locale, so a sheet built on them keeps working. */
import { MS_PER_MINUTE } from '../constants/time.js';
import { formatCsv } from '../utils/csv.js';
import { formatDate } from '../utils/dates.js';

import { getProfile } from './selectors/contacts.js';
import { getMatchDurationMs, selectCourtName, selectHistory } from './selectors/matches.js';
import { selectPlayerNames, selectPlayerTags } from './selectors/players.js';

const LIST_SEPARATOR = '; ';

export function formatPlayersCsv(data, contacts) {
  const rows = data.players.map((player) => {
    const { name, rating } = getProfile(player, contacts);
    const tagTexts = selectPlayerTags(data, player.id).map((tag) => tag.text);
    return [name, rating, player.status, player.gamesPlayed, tagTexts.join(LIST_SEPARATOR)];
  });
  return formatCsv(['name', 'rating', 'status', 'gamesPlayed', 'tags'], rows);
}

export function formatContactsCsv(contacts) {
  const rows = contacts.map(({ name, rating, note }) => [name, rating, note]);
  return formatCsv(['name', 'rating', 'note'], rows);
}

/** Finished and cancelled matches, oldest first, with local start times. */
export function formatMatchesCsv(data, contacts) {
  const namesById = selectPlayerNames(data, contacts);
  const formatTeam = (playerIds) => playerIds.map((id) => namesById.get(id)).join(LIST_SEPARATOR);
  const rows = selectHistory(data)
    .reverse()
    .map((match) => [
      match.startedAt === null ? '' : formatDate(match.startedAt, 'YYYY-MM-DD HH:mm', 'en'),
      selectCourtName(data, match) ?? '',
      formatTeam(match.teamA),
      formatTeam(match.teamB),
      match.scoreA ?? '',
      match.scoreB ?? '',
      match.winner ?? '',
      Math.round(getMatchDurationMs(match) / MS_PER_MINUTE),
      match.state,
    ]);
  return formatCsv(
    ['start', 'court', 'teamA', 'teamB', 'scoreA', 'scoreB', 'winner', 'minutes', 'state'],
    rows,
  );
}
