import { View } from 'react-native';

import { useTheme } from '../context/ThemeContext.jsx';
import { getInitial } from '../utils/text.js';

import AppText from './AppText.jsx';
import Icon from './Icon.jsx';

/** Shows `icon` if given, otherwise the initial of `name`; a tick when `isSelected`. */
export default function Avatar({ name, icon, isSelected = false }) {
  const { tw } = useTheme();
  const iconName = isSelected ? 'checkmark' : icon;
  const color = isSelected ? 'onPrimary' : 'onAccentSoft';
  return (
    <View
      aria-hidden
      style={tw.style(
        `w-10.5 h-10.5 rounded-full items-center justify-center ${isSelected ? 'bg-primary' : 'bg-accentSoft'}`,
      )}
    >
      {iconName ? (
        <Icon name={iconName} size={22} color={color} />
      ) : (
        <AppText variant="strong" color={color} allowFontScaling={false}>
          {getInitial(name)}
        </AppText>
      )}
    </View>
  );
}
