import { Pressable, View } from 'react-native';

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
  const toggleWinner = () => form.toggleWinner(side);
  return (
    <Card isSelected={hasWon} style={tw`flex-1 items-center px-2 pt-2.5 border-2`}>
      {/* The whole card chooses the winner, but a screen reader's tap on it would hit the input. */}
      <Pressable
        aria-hidden
        accessible={false}
        focusable={false}
        onPress={toggleWinner}
        style={tw`absolute inset-0`}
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
      <Touchable
        role="checkbox"
        aria-checked={hasWon}
        label={t('result.teamWon', { team })}
        onPress={toggleWinner}
        style={tw`self-stretch flex-row items-center justify-center gap-1`}
      >
        <Icon name={hasWon ? 'trophy' : 'trophy-outline'} size={15} color={statusColor} />
        <AppText variant="small" color={statusColor} style={tw`shrink`}>
          {t(hasWon ? 'result.won' : 'result.tapIfWon')}
        </AppText>
      </Touchable>
    </Card>
  );
}
