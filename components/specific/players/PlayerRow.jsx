import { View } from 'react-native';

import { useOverlays } from '../../../context/AppContext.js';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { joinDetails, joinLabel } from '../../../domain/text/formatters.js';
import { useIsReadOnly } from '../../../hooks/useAppStore.js';
import { usePlayer } from '../../../hooks/usePlayer.js';
import { useSessionActions } from '../../../hooks/useSessionActions.js';
import AppText from '../../AppText.jsx';
import Avatar from '../../Avatar.jsx';
import Badge from '../../Badge.jsx';
import Button from '../../Button.jsx';
import Card from '../../Card.jsx';
import Touchable from '../../Touchable.jsx';

import PlayerSheet from './PlayerSheet.jsx';
import PlayerStatus from './PlayerStatus.jsx';

/** The avatar selects the player. The row opens the player's sheet, or selects during a selection. */
export default function PlayerRow({ playerId, isSelected, isSelecting, onToggle }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const { runAction } = useSessionActions();
  const isReadOnly = useIsReadOnly();
  const { player, name, rating, detail, statusText, tags, groups } = usePlayer(playerId);
  const canCheckIn = player.status === 'absent' && !isReadOnly;
  const badgeTexts = [...tags.map((tag) => tag.text), ...groups.map((group) => group.name)];

  return (
    <Card isSelected={isSelected} style={tw`flex-row items-center`}>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        label={t('players.select', { name })}
        disabled={isReadOnly}
        onPress={() => onToggle(playerId)}
        style={tw`self-stretch justify-center px-3`}
      >
        <Avatar name={name} isSelected={isSelected} />
      </Touchable>
      <Touchable
        label={joinLabel([name, statusText, detail, ...badgeTexts])}
        disabled={isReadOnly}
        onPress={() =>
          isSelecting ? onToggle(playerId) : openSheet(<PlayerSheet playerId={playerId} />)
        }
        style={tw`flex-1 flex-row items-center gap-2 py-2.5 pr-3`}
      >
        <View style={tw`flex-1`}>
          <View style={tw`flex-row flex-wrap items-center gap-x-1.5 gap-y-0.5`}>
            <AppText variant="name" numberOfLines={2} style={tw`max-w-full`}>
              {name}
            </AppText>
            {tags.map((tag) => (
              <Badge key={tag.id} tone={tag.color} label={tag.text} />
            ))}
            {groups.map((group) => (
              <Badge key={group.id} icon="link" label={group.name} />
            ))}
          </View>
          <AppText variant="caption" color="textMuted">
            {canCheckIn ? joinDetails([statusText, t('common.rating', { rating })]) : detail}
          </AppText>
        </View>
        {!canCheckIn && <PlayerStatus player={player} />}
      </Touchable>
      {canCheckIn && (
        <Button
          isCompact
          variant="soft"
          label={t('players.checkIn')}
          accessibilityLabel={t('players.checkInPlayer', { name })}
          onPress={() => runAction('checkInPlayers', { playerIds: [playerId] })}
          style={tw`mr-2.5`}
        />
      )}
    </Card>
  );
}
