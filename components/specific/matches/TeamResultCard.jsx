import { View } from 'react-native';

import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { formatTeam } from '../../../domain/text/formatters.js';
import { usePlayerNames } from '../../../hooks/useAppStore.js';
import AppText from '../../AppText.jsx';
import Card from '../../Card.jsx';
import Icon from '../../Icon.jsx';
import Input from '../../Input.jsx';
import Touchable from '../../Touchable.jsx';

export default function TeamResultCard({ side, playerIds, form }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const names = usePlayerNames(playerIds);
  const team = formatTeam(t, names);
  const scoreField = `score${side}`;
  const hasWon = form.winner === side;
  const statusColor = hasWon ? 'accent' : 'textMuted';
  return (
    <Card isSelected={hasWon} style={tw`flex-1 items-center px-2 pt-2.5 border-2`}>
      {/* The whole card chooses the winner; the score input lies over it. */}
      <Touchable
        isBackdrop
        role="checkbox"
        aria-checked={hasWon}
        label={t('result.teamWon', { team })}
        onPress={() => form.toggleWinner(side)}
      />
      <View style={[tw`self-stretch mb-2`, { pointerEvents: 'none' }]}>
        {names.map((name, index) => (
          <AppText key={index} variant="name" numberOfLines={1} style={tw`text-center`}>
            {name}
          </AppText>
        ))}
      </View>
      <View>
        <Input
          label={t('result.teamScore', { team })}
          value={form.values[scoreField]}
          onChangeText={(text) => form.setValue(scoreField, text)}
          hasError={Boolean(form.getError(scoreField))}
          placeholder="–"
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          style={[
            tw`w-22 min-h-15 px-0 py-0 text-center`,
            { fontSize: 30, fontWeight: '700', fontVariant: ['tabular-nums'] },
          ]}
        />
      </View>
      <View
        aria-hidden
        style={[tw`flex-row items-center gap-1 max-w-full py-2`, { pointerEvents: 'none' }]}
      >
        <Icon name={hasWon ? 'trophy' : 'trophy-outline'} size={15} color={statusColor} />
        <AppText variant="small" color={statusColor} style={tw`shrink`}>
          {t(hasWon ? 'result.won' : 'result.tapIfWon')}
        </AppText>
      </View>
    </Card>
  );
}
