import { View } from 'react-native';

import { useOverlays } from '../../../context/AppContext.js';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { selectWaitingOrder } from '../../../domain/rotation/waitingOrder.js';
import { selectFreeCourts, selectQueue } from '../../../domain/selectors/matches.js';
import { selectIsNextInLine, selectMatchSize } from '../../../domain/selectors/queue.js';
import { formatLineup, formatList, formatWait } from '../../../domain/text/formatters.js';
import { usePlayerNames, useSession } from '../../../hooks/useAppStore.js';
import { useNow } from '../../../hooks/useNow.js';
import { useSessionActions } from '../../../hooks/useSessionActions.js';
import AppText from '../../AppText.jsx';
import BottomBar from '../../BottomBar.jsx';
import Button from '../../Button.jsx';
import ButtonRow from '../../ButtonRow.jsx';
import IconButton from '../../IconButton.jsx';
import Touchable from '../../Touchable.jsx';
import Versus from '../matches/Versus.jsx';
import AddPlayersSheet from '../players/AddPlayersSheet.jsx';
import QueuedMatchSheet from '../queue/QueuedMatchSheet.jsx';

function LongestWait() {
  const { t } = useTranslation();
  const now = useNow();
  const waitingSince = useSession((data) => selectWaitingOrder(data)[0]?.waitingSince);
  return (
    <AppText variant="caption" color="textMuted">
      {waitingSince === undefined
        ? t('queue.nobodyWaiting')
        : t('queue.longestWait', { wait: formatWait(t, now - waitingSince) })}
    </AppText>
  );
}

function NextMatch({ match, isNextInLine }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const { runAction, announceNextMatch } = useSessionActions();
  const namesA = usePlayerNames(match.teamA);
  const namesB = usePlayerNames(match.teamB);
  const canStartAll = useSession((data) => selectFreeCourts(data).length > 1);
  const text = isNextInLine
    ? formatList(t, [...namesA, ...namesB])
    : formatLineup(t, namesA, namesB);
  return (
    <View style={tw`flex-row items-center gap-2.5`}>
      <Touchable
        label={`${t(isNextInLine ? 'queue.nextInLine' : 'queue.upNext')}, ${text}`}
        onPress={() => openSheet(<QueuedMatchSheet matchId={match.id} />)}
        style={tw`flex-1 justify-center min-h-13`}
      >
        {isNextInLine ? (
          <AppText variant="name" numberOfLines={2}>
            {text}
          </AppText>
        ) : (
          <Versus namesA={namesA} namesB={namesB} />
        )}
      </Touchable>
      {canStartAll ? (
        <Button
          isCompact
          label={t('courts.startAll')}
          onPress={() => runAction('startAllCourts')}
        />
      ) : (
        <IconButton
          icon="megaphone"
          variant="soft"
          label={t('queue.announce')}
          onPress={announceNextMatch}
        />
      )}
    </View>
  );
}

function EmptyQueueActions() {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const { runAction } = useSessionActions();
  const hasPlayers = useSession((data) => data.players.length > 0);
  const canStartAll = useSession((data) => selectFreeCourts(data).length > 1);
  const hasEnoughPlayers = useSession(
    (data) => selectWaitingOrder(data).length >= selectMatchSize(data),
  );
  if (!hasPlayers) {
    return (
      <Button
        icon="person-add"
        label={t('players.add')}
        onPress={() => openSheet(<AddPlayersSheet />)}
      />
    );
  }
  return (
    <ButtonRow>
      <Button
        icon="shuffle"
        variant={canStartAll || !hasEnoughPlayers ? 'secondary' : 'primary'}
        label={t('queue.generate')}
        onPress={() => runAction('generateMatches')}
        style={tw`grow`}
      />
      {canStartAll && (
        <Button
          icon="play"
          label={t('courts.startAll')}
          onPress={() => runAction('startAllCourts')}
          style={tw`grow`}
        />
      )}
    </ButtonRow>
  );
}

export default function UpNextPanel() {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const head = useSession((data) => selectQueue(data)[0]);
  const isNextInLine = useSession(selectIsNextInLine);
  return (
    <BottomBar style={tw`gap-1.5 pt-2.5`}>
      <View style={tw`flex-row flex-wrap items-center justify-between gap-x-3`}>
        <AppText variant="overline" color="accent">
          {t(isNextInLine ? 'queue.nextInLine' : 'queue.upNext')}
        </AppText>
        <LongestWait />
      </View>
      {head ? <NextMatch match={head} isNextInLine={isNextInLine} /> : <EmptyQueueActions />}
    </BottomBar>
  );
}
