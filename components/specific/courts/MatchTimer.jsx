import { View } from 'react-native';

import { MS_PER_SECOND } from '../../../constants/time.js';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { selectTypicalDurationMs } from '../../../domain/selectors/matches.js';
import { useSession } from '../../../hooks/useAppStore.js';
import { useNow } from '../../../hooks/useNow.js';
import { formatElapsedTime } from '../../../utils/durations.js';
import AppText from '../../AppText.jsx';
import Icon from '../../Icon.jsx';

const OVERTIME_RATIO = 1.5;

/** The only component that renders every second. */
export default function MatchTimer({ startedAt, style }) {
  const { tw } = useTheme();
  const elapsedMs = useNow(MS_PER_SECOND) - startedAt;
  const isOvertime = useSession(
    (data) => elapsedMs >= OVERTIME_RATIO * selectTypicalDurationMs(data),
  );
  return (
    <View style={tw`flex-row items-center gap-0.5`}>
      {isOvertime && <Icon name="hourglass" size={14} color="warning" />}
      <AppText
        role="timer"
        variant="strong"
        color={isOvertime ? 'warning' : 'accent'}
        hasTabularDigits
        style={style}
      >
        {formatElapsedTime(elapsedMs)}
      </AppText>
    </View>
  );
}
