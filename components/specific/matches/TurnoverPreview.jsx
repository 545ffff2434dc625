import { View } from 'react-native';

import { useOverlays } from '../../../context/AppContext.js';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import {
  formatLineup,
  formatList,
  formatMinutes,
  joinLabel,
} from '../../../domain/text/formatters.js';
import { usePlayerNames } from '../../../hooks/useAppStore.js';
import AppText from '../../AppText.jsx';
import Button from '../../Button.jsx';
import Icon from '../../Icon.jsx';
import Notice from '../../Notice.jsx';
import Touchable from '../../Touchable.jsx';

import NextMatchSheet from './NextMatchSheet.jsx';
import Versus from './Versus.jsx';

function formatEndTimeWarning(t, { remainingMs, typicalMs }) {
  return t(remainingMs > 0 ? 'finish.nearEnd' : 'finish.pastEnd', {
    remaining: formatMinutes(t, remainingMs),
    typical: formatMinutes(t, typicalMs),
  });
}

/** Who goes on next (`turnover` comes from selectTurnover), and any reason not to start them. */
export default function TurnoverPreview({ turnover, endTimeWarning, onEdit, onWaitToMix }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const namesA = usePlayerNames(turnover?.lineup.teamA ?? []);
  const namesB = usePlayerNames(turnover?.lineup.teamB ?? []);
  const backToBackNames = usePlayerNames(turnover?.backToBackIds ?? []);
  if (!turnover) {
    return <Notice tone="neutral" icon="people" message={t('finish.noNextMatch')} />;
  }

  const lineupText = formatLineup(t, namesA, namesB);
  const backToBackText =
    backToBackNames.length > 0 && t('finish.backToBack', { names: formatList(t, backToBackNames) });
  return (
    <>
      <Touchable
        label={joinLabel([t('finish.goesOnNext'), lineupText, backToBackText])}
        accessibilityHint={t('lineup.editNext')}
        onPress={() => openSheet(<NextMatchSheet turnover={turnover} onSave={onEdit} />)}
        style={tw`gap-0.5 px-3.5 py-2.5 rounded-2xl bg-surfaceMuted`}
      >
        {/* One height whatever it shows, so that the controls above it stay under the thumb. */}
        <View style={tw`flex-row items-center gap-2 min-h-5`}>
          <AppText variant="overline" color="textMuted" style={tw`shrink`}>
            {t('finish.goesOnNext')}
          </AppText>
          <AppText variant="small" color="warning" numberOfLines={1} style={tw`flex-1 text-right`}>
            {backToBackText}
          </AppText>
          <Icon name="create-outline" size={18} color="textMuted" />
        </View>
        <Versus namesA={namesA} namesB={namesB} markedNames={backToBackNames} />
      </Touchable>
      {endTimeWarning && <Notice icon="time" message={formatEndTimeWarning(t, endTimeWarning)} />}
      {turnover.canMixByWaiting && !endTimeWarning && (
        <Notice tone="accent" icon="shuffle" message={t('finish.sameLineup')}>
          <Button isCompact variant="surface" label={t('finish.waitToMix')} onPress={onWaitToMix} />
        </Notice>
      )}
    </>
  );
}
