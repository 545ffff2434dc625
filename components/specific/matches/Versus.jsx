import { View } from 'react-native';

import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import AppText from '../../AppText.jsx';
import Icon from '../../Icon.jsx';

function Team({ names, markedNames = [], isMuted, nameStyle, style }) {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-1`}>
      {names.map((name, index) => (
        <View key={index} style={[tw`items-center gap-1`, style]}>
          <AppText
            variant="name"
            color={isMuted ? 'textMuted' : 'text'}
            numberOfLines={1}
            style={[tw`shrink`, nameStyle]}
          >
            {name}
          </AppText>
          {markedNames.includes(name) && <Icon name="repeat" size={18} color="warning" />}
        </View>
      ))}
    </View>
  );
}

/**
 * Two teams facing each other across a pill that holds `score`, or "vs". The `winner` ('A' or 'B')
 * gets a trophy on its side, and `markedNames` the back-to-back mark.
 */
export default function Versus({ namesA, namesB, score, winner, isMuted = false, ...teamProps }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const renderTrophy = (side) =>
    winner && (
      <View style={tw`w-4`}>
        {winner === side && <Icon name="trophy" size={16} color="accent" />}
      </View>
    );
  return (
    <View style={tw`flex-row items-center gap-1.5`}>
      <Team
        names={namesA}
        isMuted={isMuted || winner === 'B'}
        style={tw`flex-row`}
        {...teamProps}
      />
      {renderTrophy('A')}
      <View style={tw`px-2.5 py-1 rounded-full bg-surfaceMuted`}>
        <AppText
          variant={score ? 'strong' : 'overline'}
          color={score ? 'text' : 'textMuted'}
          hasTabularDigits
        >
          {score || t('match.versus')}
        </AppText>
      </View>
      {renderTrophy('B')}
      <Team
        names={namesB}
        isMuted={isMuted || winner === 'A'}
        style={tw`flex-row-reverse`}
        {...teamProps}
      />
    </View>
  );
}
