import { useOverlays } from '../../../context/AppContext.js';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { selectCanRemovePlayer } from '../../../domain/selectors/players.js';
import { joinDetails } from '../../../domain/text/formatters.js';
import { formatWaitOutlook } from '../../../domain/text/waitOutlook.js';
import { useSession } from '../../../hooks/useAppStore.js';
import { usePlayer } from '../../../hooks/usePlayer.js';
import { useRotationContext } from '../../../hooks/useRotationContext.js';
import { useSessionActions } from '../../../hooks/useSessionActions.js';
import BottomSheet from '../../BottomSheet.jsx';
import Button from '../../Button.jsx';
import ButtonRow from '../../ButtonRow.jsx';
import Chip from '../../Chip.jsx';
import Field from '../../Field.jsx';
import Notice from '../../Notice.jsx';
import RatingPicker from '../../RatingPicker.jsx';
import GroupSwitches from '../sessions/GroupSwitches.jsx';

import TagSheet from './TagSheet.jsx';
import { useWithdrawal } from './useWithdrawal.jsx';

function WaitOutlook({ player }) {
  const { t } = useTranslation();
  const context = useRotationContext();
  const message = useSession((data) => formatWaitOutlook(t, data, player, context));
  return <Notice tone="accent" icon="time" title={t('outlook.title')} message={message} />;
}

function PlayerCommands({ player }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { runAndCloseSheets } = useSessionActions();
  const withdrawPlayers = useWithdrawal();
  const canRemove = useSession((data) => selectCanRemovePlayer(data, player.id));
  const playerIds = [player.id];
  const status = player.pendingStatus ?? player.status;
  const isActive = status === 'waiting' || status === 'playing';
  const isAbsent = player.status === 'absent';
  return (
    <>
      <ButtonRow>
        {status !== 'absent' && (
          <Button
            variant="secondary"
            icon="exit-outline"
            label={t('players.checkOut')}
            onPress={() => withdrawPlayers('checkOutPlayers', playerIds)}
            style={tw`grow`}
          />
        )}
        {isActive ? (
          <Button
            icon="cafe"
            label={t(status === 'playing' ? 'players.restAfterMatch' : 'players.rest')}
            onPress={() => withdrawPlayers('restPlayers', playerIds)}
            style={tw`grow`}
          />
        ) : (
          <Button
            icon="play"
            label={t(isAbsent ? 'players.checkIn' : 'players.resume')}
            onPress={() =>
              runAndCloseSheets(isAbsent ? 'checkInPlayers' : 'resumePlayers', { playerIds })
            }
            style={tw`grow`}
          />
        )}
      </ButtonRow>
      {canRemove && (
        <Button
          variant="plainDanger"
          icon="person-remove-outline"
          label={t('players.remove')}
          onPress={() => runAndCloseSheets('removePlayer', { playerId: player.id })}
        />
      )}
    </>
  );
}

export default function PlayerSheet({ playerId }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const { runAction } = useSessionActions();
  const { player, name, rating, statusText, tags } = usePlayer(playerId);
  const sessionTags = useSession((data) => data.tags);
  const playerIds = [playerId];
  return (
    <BottomSheet
      title={name}
      subtitle={joinDetails([
        statusText,
        player.pendingStatus && t(`players.pending.${player.pendingStatus}`),
        t('common.gameCount', { count: player.gamesPlayed }),
        player.contactId === null && t('players.guest'),
      ])}
      footer={<PlayerCommands player={player} />}
    >
      {player.status === 'waiting' && <WaitOutlook player={player} />}
      <RatingPicker
        value={rating}
        onChange={(value) => runAction('setPlayerRating', { playerId, rating: value })}
      />
      <Field label={t('tags.title')}>
        <ButtonRow style={tw`gap-y-0`}>
          {sessionTags.map((tag) => (
            <Chip
              key={tag.id}
              role="checkbox"
              label={tag.text}
              dotColor={tag.color}
              isSelected={tags.includes(tag)}
              onPress={() =>
                runAction(tags.includes(tag) ? 'removeTag' : 'applyTag', {
                  tagId: tag.id,
                  playerIds,
                })
              }
            />
          ))}
          <Button
            variant="plainAccent"
            icon="add"
            label={t('tags.new')}
            onPress={() => openSheet(<TagSheet playerIds={playerIds} />)}
          />
        </ButtonRow>
      </Field>
      <GroupSwitches player={player} />
    </BottomSheet>
  );
}
