import { View } from 'react-native';

import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { selectQueue } from '../../../domain/selectors/matches.js';
import { selectIsNextInLine } from '../../../domain/selectors/queue.js';
import { formatList } from '../../../domain/text/formatters.js';
import { formatLockState, formatQueuePosition } from '../../../domain/text/matchLocation.js';
import { usePlayerNames, useSession } from '../../../hooks/useAppStore.js';
import AppText from '../../AppText.jsx';
import Card from '../../Card.jsx';
import Versus from '../matches/Versus.jsx';

function NextMatch({ match, nameStyle }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const namesA = usePlayerNames(match.teamA);
  const namesB = usePlayerNames(match.teamB);
  const isNextInLine = useSession(selectIsNextInLine);
  return (
    <Card accessible isLive={match.queuePos === 0} style={tw`gap-1 px-4 py-2.5`}>
      <View style={tw`flex-row justify-between gap-2`}>
        <AppText variant="overline" color="accent">
          {isNextInLine ? t('queue.nextInLine') : formatQueuePosition(t, match.queuePos)}
        </AppText>
        {!match.isLocked && !isNextInLine && (
          <AppText variant="small" color="textMuted">
            {formatLockState(t, match)}
          </AppText>
        )}
      </View>
      {isNextInLine ? (
        <AppText variant="name" numberOfLines={3} style={nameStyle}>
          {formatList(t, [...namesA, ...namesB])}
        </AppText>
      ) : (
        <Versus namesA={namesA} namesB={namesB} nameStyle={nameStyle} />
      )}
    </Card>
  );
}

/** The first `maxCount` queued matches. */
export default function DisplayQueue({ maxCount, fontSize, style }) {
  const { tw } = useTheme();
  const matches = useSession((data) => selectQueue(data).slice(0, maxCount));
  const nameStyle = { fontSize, lineHeight: Math.round(1.3 * fontSize), fontWeight: '700' };
  if (matches.length === 0) {
    return null;
  }
  return (
    <View style={[tw`gap-2.5`, style]}>
      {matches.map((match) => (
        <NextMatch key={match.id} match={match} nameStyle={nameStyle} />
      ))}
    </View>
  );
}
