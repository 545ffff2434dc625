import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Sortable from 'react-native-sortables';

import { useOverlays } from '../../../context/AppContext.js';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { formatLineup, joinLabel } from '../../../domain/text/formatters.js';
import { formatLockState, formatQueuePosition } from '../../../domain/text/matchLocation.js';
import { usePlayerNames } from '../../../hooks/useAppStore.js';
import { useMatchReason } from '../../../hooks/useMatchReason.js';
import { useQueueCommands } from '../../../hooks/useQueueCommands.js';
import AppText from '../../AppText.jsx';
import Card from '../../Card.jsx';
import Icon from '../../Icon.jsx';
import Touchable from '../../Touchable.jsx';
import Versus from '../matches/Versus.jsx';

import QueuedMatchSheet from './QueuedMatchSheet.jsx';

const SWIPE_THRESHOLD = 80;

function SwipeBackground() {
  const { tw } = useTheme();
  const { t } = useTranslation();
  return (
    <View
      aria-hidden
      style={tw`flex-1 m-px flex-row items-center justify-end gap-2 pr-5 rounded-2xl bg-dangerFill`}
    >
      <Icon name="close-circle" color="onDangerFill" />
      <AppText variant="strong" color="onDangerFill">
        {t('common.cancel')}
      </AppText>
    </View>
  );
}

/** A queued match. Its sheet and its accessibility actions do all that a drag or a swipe does. */
export default function QueueItem({ match }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const commands = useQueueCommands(match);
  const namesA = usePlayerNames(match.teamA);
  const namesB = usePlayerNames(match.teamB);
  const reason = useMatchReason(match);
  const isHead = match.queuePos === 0;
  const position = formatQueuePosition(t, match.queuePos);
  const lockState = formatLockState(t, match);
  const runCommand = (commandName) => commands.find(({ name }) => name === commandName)?.run();

  return (
    <ReanimatedSwipeable
      renderRightActions={() => <SwipeBackground />}
      rightThreshold={SWIPE_THRESHOLD}
      overshootRight={false}
      onSwipeableWillOpen={() => runCommand('cancel')}
    >
      <Card isLive={isHead} style={tw`flex-row`}>
        <Touchable
          label={joinLabel([position, formatLineup(t, namesA, namesB), lockState, reason])}
          accessibilityActions={commands.map(({ name, label }) => ({ name, label }))}
          onAccessibilityAction={({ nativeEvent }) => runCommand(nativeEvent.actionName)}
          onPress={() => openSheet(<QueuedMatchSheet matchId={match.id} />)}
          style={tw`flex-1 gap-1.5 py-3 pl-4`}
        >
          <View style={tw`flex-row flex-wrap items-center justify-between gap-x-2`}>
            <AppText variant="overline" color={isHead ? 'accent' : 'textMuted'}>
              {position}
            </AppText>
            <View style={tw`flex-row items-center gap-1`}>
              <Icon name={match.isLocked ? 'lock-closed' : 'sync'} size={14} color="textMuted" />
              <AppText variant="caption" color="textMuted">
                {lockState}
              </AppText>
            </View>
          </View>
          <Versus namesA={namesA} namesB={namesB} />
          <AppText
            variant="caption"
            color="textMuted"
            style={tw`mt-0.5 pt-2 border-t border-border`}
          >
            {reason}
          </AppText>
        </Touchable>
        <Sortable.Handle style={tw`w-12`}>
          <View
            aria-hidden
            testID={`drag-handle-${match.queuePos}`}
            style={tw`grow items-center justify-center`}
          >
            <Icon name="reorder-two" size={24} color="textMuted" />
          </View>
        </Sortable.Handle>
      </Card>
    </ReanimatedSwipeable>
  );
}
