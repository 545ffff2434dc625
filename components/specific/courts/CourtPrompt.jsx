import { View } from 'react-native';

import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import AppText from '../../AppText.jsx';
import Icon from '../../Icon.jsx';

const PROMPTS = {
  start: {
    icon: 'play',
    iconColor: 'onPrimary',
    disc: 'primary',
    fill: 'accentSurface',
    color: 'accent',
    textKey: 'courts.startNext',
  },
  free: {
    icon: 'checkmark',
    iconColor: 'onAccentSoft',
    disc: 'accentSoft',
    fill: 'accentSurface',
    color: 'accent',
    textKey: 'courts.free',
  },
  unavailable: {
    icon: 'ban',
    iconColor: 'onNeutralSoft',
    disc: 'neutralSoft',
    fill: 'surfaceMuted',
    color: 'textMuted',
    textKey: 'courts.unavailable',
  },
};

/** A disc on the net of a court that has no match, over a caption. `kind` is a key of PROMPTS. */
export default function CourtPrompt({ kind }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { icon, iconColor, disc, fill, color, textKey } = PROMPTS[kind];
  return (
    <View style={tw`flex-1 items-center px-1`}>
      <View style={tw`flex-1`} />
      <View style={tw.style(`w-15 h-15 rounded-full items-center justify-center bg-${disc}`)}>
        <Icon name={icon} size={28} color={iconColor} />
      </View>
      <View style={tw`flex-1 max-w-full pt-1.5`}>
        <AppText variant="label" color={color} style={tw.style(`px-1 text-center bg-${fill}`)}>
          {t(textKey)}
        </AppText>
      </View>
    </View>
  );
}
