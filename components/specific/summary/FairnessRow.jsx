import { View } from 'react-native';

import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { formatMinutes, joinLabel } from '../../../domain/text/formatters.js';
import { toWholeMinutes } from '../../../utils/durations.js';
import AppText from '../../AppText.jsx';
import ProgressBar from '../../ProgressBar.jsx';

export function FairnessHeader() {
  const { tw } = useTheme();
  const { t } = useTranslation();
  return (
    <View aria-hidden style={tw`flex-row gap-4`}>
      <View style={tw`flex-1`} />
      {['games', 'waitMinutes'].map((column) => (
        <AppText key={column} variant="small" color="textMuted" style={tw`flex-1`}>
          {t(`summary.columns.${column}`)}
        </AppText>
      ))}
    </View>
  );
}

/** Bars of equal length down the chart mean a fair night. */
export function FairnessRow({ row, summary: { maxGameCount, maxWaitMs } }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const label = joinLabel([
    row.name,
    t('common.gameCount', { count: row.gameCount }),
    t('players.waited', { wait: formatMinutes(t, row.waitMs) }),
  ]);
  return (
    <View accessible aria-label={label} style={tw`flex-row items-center gap-4 py-1`}>
      <AppText variant="label" numberOfLines={1} style={tw`flex-1`}>
        {row.name}
      </AppText>
      <ProgressBar
        color="accentBorder"
        ratio={row.gameCount / Math.max(1, maxGameCount)}
        valueText={row.gameCount}
        style={tw`flex-1`}
      />
      <ProgressBar
        color="yellow"
        ratio={row.waitMs / Math.max(1, maxWaitMs)}
        valueText={toWholeMinutes(row.waitMs)}
        style={tw`flex-1`}
      />
    </View>
  );
}
