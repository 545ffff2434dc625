import { useOverlays } from '../../../context/AppContext.js';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { selectStatusCounts } from '../../../domain/selectors/players.js';
import { joinDetails } from '../../../domain/text/formatters.js';
import { useSession } from '../../../hooks/useAppStore.js';
import { formatDate } from '../../../utils/dates.js';
import IconButton from '../../IconButton.jsx';
import ScreenHeader from '../../ScreenHeader.jsx';

import SessionMenuSheet from './SessionMenuSheet.jsx';

export default function SessionHeader({ onBack, onNavigate }) {
  const { t, locale } = useTranslation();
  const { openSheet } = useOverlays();
  const session = useSession((data) => data.session);
  const counts = useSession(selectStatusCounts);
  const formatCount = (status) => t(`session.counts.${status}`, { count: counts[status] });
  const details =
    session.status === 'active'
      ? [
          formatCount('playing'),
          formatCount('waiting'),
          counts.resting > 0 && formatCount('resting'),
        ]
      : [t('sessions.archived'), formatDate(session.date, 'll', locale)];
  return (
    <ScreenHeader title={session.name} subtitle={joinDetails(details)} onBack={onBack}>
      <IconButton
        icon="ellipsis-horizontal"
        variant="header"
        label={t('session.menu')}
        onPress={() => openSheet(<SessionMenuSheet onNavigate={onNavigate} />)}
      />
    </ScreenHeader>
  );
}
