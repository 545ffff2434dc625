import { View } from 'react-native';

import { useOverlays } from '../../../context/AppContext.js';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { joinDetails } from '../../../domain/text/formatters.js';
import { formatLockState, formatQueuePosition } from '../../../domain/text/matchLocation.js';
import { useSession } from '../../../hooks/useAppStore.js';
import { useMatchReason } from '../../../hooks/useMatchReason.js';
import { useQueueCommands } from '../../../hooks/useQueueCommands.js';
import { useSessionActions } from '../../../hooks/useSessionActions.js';
import { findById } from '../../../utils/collections.js';
import AppText from '../../AppText.jsx';
import BottomSheet from '../../BottomSheet.jsx';
import MenuItem from '../../MenuItem.jsx';
import FreeCourtButtons from '../matches/FreeCourtButtons.jsx';
import PlayerButtons from '../matches/PlayerButtons.jsx';
import SubstituteSheet from '../matches/SubstituteSheet.jsx';

export default function QueuedMatchSheet({ matchId }) {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const { runAndCloseSheets } = useSessionActions();
  const match = useSession((data) => findById(data.matches, matchId));
  const commands = useQueueCommands(match);
  const reason = useMatchReason(match);
  return (
    <BottomSheet
      title={formatQueuePosition(t, match.queuePos)}
      subtitle={joinDetails([formatLockState(t, match), t('swap.hint')])}
    >
      <PlayerButtons
        match={match}
        onSelect={(playerId) =>
          openSheet(<SubstituteSheet matchId={matchId} playerId={playerId} />)
        }
      />
      <AppText variant="caption" color="textMuted">
        {reason}
      </AppText>
      <FreeCourtButtons
        icon="play"
        formatLabel={(court) => t('queue.startOn', { court })}
        onSelect={(courtId) => runAndCloseSheets('startMatch', { matchId, courtId })}
      />
      <View>
        {commands.map(({ name, icon, label, run }) => (
          <MenuItem
            key={name}
            icon={icon}
            title={label}
            isDestructive={name === 'cancel'}
            onPress={run}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
