import { View } from 'react-native';

import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import AppText from '../../AppText.jsx';
import ProgressBar from '../../ProgressBar.jsx';

export function CourtUseHeader() {
  const { t } = useTranslation();
  return (
    <AppText variant="small" color="textMuted">
      {t('summary.courtUseHint')}
    </AppText>
  );
}

export function CourtUseRow({ row }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  return (
    <View accessible style={tw`py-1.5`}>
      <View style={tw`flex-row items-center justify-between gap-3`}>
        <AppText variant="medium" numberOfLines={1} style={tw`flex-1`}>
          {row.name}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t('common.matchCount', { count: row.matchCount })}
        </AppText>
      </View>
      <ProgressBar
        color="accentBorder"
        ratio={row.useRatio}
        valueText={`${Math.round(100 * row.useRatio)}%`}
      />
    </View>
  );
}
