import { useTranslation } from '../context/TranslationContext.jsx';
import {
  getDisplayStatus,
  indexPlayers,
  selectPlayerGroups,
  selectPlayerProfile,
  selectPlayerTags,
} from '../domain/selectors/players.js';
import { joinDetails } from '../domain/text/formatters.js';

import { usePlayerNames, useSession } from './useAppStore.js';

/** Subscribes to one player and what is shown with them. `groups` omits those switched off. */
export function usePlayer(playerId) {
  const { t } = useTranslation();
  const player = useSession((data) => indexPlayers(data.players).get(playerId));
  const [name] = usePlayerNames([playerId]);
  const rating = useSession(
    (data, { contacts }) => selectPlayerProfile(data, playerId, contacts).rating,
  );
  const tags = useSession((data) => selectPlayerTags(data, playerId));
  const groups = useSession((data, state) =>
    selectPlayerGroups(data, player, state.groups).filter(
      (group) => !data.session.disabledGroupIds.includes(group.id),
    ),
  );
  const detail = joinDetails([
    t('common.rating', { rating }),
    t('common.gameCount', { count: player.gamesPlayed }),
  ]);
  const statusText = t(`status.${getDisplayStatus(player)}`);
  return { player, name, rating, detail, statusText, tags, groups };
}
