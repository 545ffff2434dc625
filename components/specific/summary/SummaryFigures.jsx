import { View } from 'react-native';

import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { formatMinutes } from '../../../domain/text/formatters.js';
import { formatGameRange } from '../../../domain/text/summaryText.js';
import AppText from '../../AppText.jsx';
import Card from '../../Card.jsx';

export default function SummaryFigures({ summary }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const figures = {
    matches: String(summary.matchCount),
    duration: formatMinutes(t, summary.durationMs),
    gamesEach: formatGameRange(summary),
    meanWait: formatMinutes(t, summary.meanWaitMs),
  };
  return (
    <View style={tw`flex-row flex-wrap gap-2.5`}>
      {Object.entries(figures).map(([name, value]) => (
        <Card key={name} accessible style={tw`grow basis-34 px-4 py-3`}>
          <AppText variant="title" color="accent" hasTabularDigits>
            {value}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {t(`summary.figures.${name}`)}
          </AppText>
        </Card>
      ))}
    </View>
  );
}
