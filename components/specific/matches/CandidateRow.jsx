import { useTranslation } from '../../../context/TranslationContext.jsx';
import { selectPlayerProfile } from '../../../domain/selectors/players.js';
import { formatWait, joinDetails } from '../../../domain/text/formatters.js';
import { usePlayerNames, useSession } from '../../../hooks/useAppStore.js';
import Avatar from '../../Avatar.jsx';
import ListRow from '../../ListRow.jsx';

/** A player to choose, with what a host chooses by. It is a checkbox if `isChecked` is given. */
export default function CandidateRow({ player, now, location, isChecked, ...rowProps }) {
  const { t } = useTranslation();
  const [name] = usePlayerNames([player.id]);
  const rating = useSession(
    (data, { contacts }) => selectPlayerProfile(data, player.id, contacts).rating,
  );
  return (
    <ListRow
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      title={name}
      detail={joinDetails([
        t('common.rating', { rating }),
        t('common.gameCount', { count: player.gamesPlayed }),
        location ?? t('players.waited', { wait: formatWait(t, now - player.waitingSince) }),
      ])}
      leading={<Avatar name={name} isSelected={isChecked} />}
      {...rowProps}
    />
  );
}
