import { View } from 'react-native';

import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { selectActiveMatch, selectCourtName } from '../../../domain/selectors/matches.js';
import { getDisplayStatus } from '../../../domain/selectors/players.js';
import { formatWait } from '../../../domain/text/formatters.js';
import { useIsReadOnly, useSession } from '../../../hooks/useAppStore.js';
import { useNow } from '../../../hooks/useNow.js';
import AppText from '../../AppText.jsx';
import Badge from '../../Badge.jsx';

const STATUS_TONES = {
  waiting: 'warning',
  playing: 'accent',
  resting: 'neutral',
  absent: 'neutral',
};

function WaitTime({ waitingSince }) {
  const { t } = useTranslation();
  return formatWait(t, useNow() - waitingSince);
}

/** The status badge, over the wait or the court. An archived session has no live status. */
export default function PlayerStatus({ player }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  const courtName = useSession((data) => {
    const match = player.status === 'playing' && selectActiveMatch(data, player.id);
    return match ? selectCourtName(data, match) : null;
  });
  if (isReadOnly) {
    return null;
  }
  const playingDetail = player.pendingStatus
    ? t(`players.pending.${player.pendingStatus}`)
    : courtName;
  return (
    <View style={tw`items-end gap-0.5 max-w-[42%]`}>
      <Badge tone={STATUS_TONES[player.status]} label={t(`status.${getDisplayStatus(player)}`)} />
      {(player.status === 'waiting' || player.status === 'playing') && (
        <AppText variant="caption" color="textMuted" numberOfLines={1} style={tw`max-w-full`}>
          {player.status === 'waiting' ? (
            <WaitTime waitingSince={player.waitingSince} />
          ) : (
            playingDetail
          )}
        </AppText>
      )}
    </View>
  );
}
