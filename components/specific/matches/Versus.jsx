import { View } from 'react-native';

import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import AppText from '../../AppText.jsx';

/** Two teams facing each other across a pill that holds `centerText`, or "vs". */
export default function Versus({
  namesA,
  namesB,
  centerText,
  colorA = 'text',
  colorB = 'text',
  nameStyle,
}) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const renderTeam = (names, color, textAlign) => (
    <View style={tw`flex-1`}>
      {names.map((name, index) => (
        <AppText
          key={index}
          variant="name"
          color={color}
          numberOfLines={1}
          style={[{ textAlign }, nameStyle]}
        >
          {name}
        </AppText>
      ))}
    </View>
  );
  return (
    <View style={tw`flex-row items-center gap-2`}>
      {renderTeam(namesA, colorA, 'left')}
      <View style={tw`px-2.5 py-1 rounded-full bg-surfaceMuted`}>
        {centerText ? (
          <AppText variant="strong" hasTabularDigits>
            {centerText}
          </AppText>
        ) : (
          <AppText variant="overline" color="textMuted">
            {t('match.versus')}
          </AppText>
        )}
      </View>
      {renderTeam(namesB, colorB, 'right')}
    </View>
  );
}
