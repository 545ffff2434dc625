import { View } from 'react-native';

import { useOverlays } from '../../../context/AppContext.js';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { getMatchDurationMs, selectCourtName } from '../../../domain/selectors/matches.js';
import {
  formatLineup,
  formatMinutes,
  formatTeam,
  joinDetails,
  joinLabel,
} from '../../../domain/text/formatters.js';
import { useIsReadOnly, usePlayerNames, useSession } from '../../../hooks/useAppStore.js';
import { formatDate } from '../../../utils/dates.js';
import AppText from '../../AppText.jsx';
import Badge from '../../Badge.jsx';
import Card from '../../Card.jsx';
import Touchable from '../../Touchable.jsx';
import Versus from '../matches/Versus.jsx';

import EndedMatchSheet from './EndedMatchSheet.jsx';

export default function HistoryItem({ match }) {
  const { tw } = useTheme();
  const { t, locale } = useTranslation();
  const { openSheet } = useOverlays();
  const isReadOnly = useIsReadOnly();
  const namesA = usePlayerNames(match.teamA);
  const namesB = usePlayerNames(match.teamB);
  const courtName = useSession((data) => selectCourtName(data, match));

  const isCancelled = match.state === 'cancelled';
  const score = match.scoreA !== null && `${match.scoreA} – ${match.scoreB}`;
  const detail = joinDetails([
    courtName ?? t('history.fromQueue'),
    formatDate(match.endedAt, 'HH:mm', locale),
    match.startedAt !== null && formatMinutes(t, getMatchDurationMs(match)),
  ]);
  const winnerText =
    match.winner &&
    t('result.teamWon', { team: formatTeam(t, match.winner === 'A' ? namesA : namesB) });
  const label = [
    formatLineup(t, namesA, namesB),
    score,
    winnerText,
    isCancelled && t('history.cancelled'),
    detail,
  ];

  return (
    <Card>
      <Touchable
        label={joinLabel(label)}
        disabled={isReadOnly}
        onPress={() => openSheet(<EndedMatchSheet match={match} detail={detail} />)}
        style={tw`gap-1.5 px-4 py-3`}
      >
        <View style={tw`flex-row items-center justify-between gap-2`}>
          <AppText variant="caption" color="textMuted" style={tw`flex-1`}>
            {detail}
          </AppText>
          {isCancelled && <Badge tone="danger" label={t('history.cancelled')} />}
        </View>
        <Versus
          namesA={namesA}
          namesB={namesB}
          score={score}
          winner={match.winner}
          isMuted={isCancelled}
        />
      </Touchable>
    </Card>
  );
}
