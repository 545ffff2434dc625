import { View } from 'react-native';

import { TONES } from '../../../constants/colors.js';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { indexPlayers } from '../../../domain/selectors/players.js';
import { usePlayerNames, useSession } from '../../../hooks/useAppStore.js';
import AppText from '../../AppText.jsx';
import Touchable from '../../Touchable.jsx';

/** Each tap moves a player to the `next` status. */
const STATUS_CYCLE = {
  waiting: { next: 'resting', fill: 'surfaceMuted', text: 'textMuted' },
  resting: { next: 'absent', ...TONES.warning },
  absent: { next: 'waiting', ...TONES.danger },
};

/** Marks the players who walk off as staying in, resting or leaving. */
export default function NextStatusChips({ playerIds, nextStatuses, onChange }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const names = usePlayerNames(playerIds);
  const playersById = useSession((data) => indexPlayers(data.players));
  return (
    <View style={tw`gap-1.5`}>
      <AppText variant="caption" color="textMuted">
        {t('finish.nextStatusHint')}
      </AppText>
      <View style={tw`flex-row gap-1.5`}>
        {playerIds.map((playerId, index) => {
          const status =
            nextStatuses[playerId] ?? playersById.get(playerId).pendingStatus ?? 'waiting';
          const { next, fill, text } = STATUS_CYCLE[status];
          const statusText = t(`finish.nextStatus.${status}`);
          return (
            <Touchable
              key={playerId}
              label={`${names[index]}, ${statusText}`}
              accessibilityHint={t('finish.nextStatusHint')}
              onPress={() => onChange({ ...nextStatuses, [playerId]: next })}
              style={tw.style(`flex-1 justify-center p-1 rounded-xl bg-${fill}`)}
            >
              <AppText
                variant="label"
                color={status === 'waiting' ? 'text' : text}
                numberOfLines={1}
                style={tw`text-center`}
              >
                {names[index]}
              </AppText>
              <AppText variant="small" color={text} numberOfLines={1} style={tw`text-center`}>
                {statusText}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
