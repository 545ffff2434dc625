import { View } from 'react-native';

import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { formatSignedNumber, formatStanding } from '../../../domain/text/summaryText.js';
import AppText from '../../AppText.jsx';

const PODIUM_SIZE = 3;

export function StandingHeader() {
  const { tw } = useTheme();
  const { t } = useTranslation();
  return (
    <View aria-hidden style={tw`flex-row justify-end`}>
      {['games', 'wins', 'points'].map((column) => (
        <AppText
          key={column}
          variant="small"
          color="textMuted"
          style={tw`min-w-12.5 pl-1 text-right`}
        >
          {t(`summary.columns.${column}`)}
        </AppText>
      ))}
    </View>
  );
}

export function StandingRow({ row }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const isOnPodium = row.rank <= PODIUM_SIZE && row.winCount > 0;
  const cells = [row.gameCount, row.winCount, formatSignedNumber(row.pointDifference)];
  return (
    <View
      accessible
      aria-label={`${row.rank}, ${row.name}, ${formatStanding(t, row)}`}
      style={tw`flex-row items-center py-1.5`}
    >
      <View
        style={tw.style(
          `min-w-7 min-h-7 mr-2.5 items-center justify-center rounded-full ${isOnPodium ? 'bg-primary' : 'bg-surfaceMuted'}`,
        )}
      >
        <AppText variant="small" color={isOnPodium ? 'onPrimary' : 'textMuted'}>
          {row.rank}
        </AppText>
      </View>
      <AppText variant="medium" numberOfLines={1} style={tw`flex-1`}>
        {row.name}
      </AppText>
      {cells.map((value, index) => (
        <AppText
          key={index}
          variant={index === 1 ? 'strong' : 'body'}
          hasTabularDigits
          style={tw`min-w-12.5 pl-1 text-right`}
        >
          {value}
        </AppText>
      ))}
    </View>
  );
}
