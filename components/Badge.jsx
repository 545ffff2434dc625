import { View } from 'react-native';

import { TONES } from '../constants/colors.js';
import { useTheme } from '../context/ThemeContext.jsx';

import AppText from './AppText.jsx';
import Icon from './Icon.jsx';

export default function Badge({ label, tone = 'neutral', icon }) {
  const { tw } = useTheme();
  const { fill, text } = TONES[tone];
  return (
    <View
      style={tw.style(
        `flex-row items-center gap-1 shrink max-w-full px-2.5 py-0.75 rounded-full bg-${fill}`,
      )}
    >
      {icon && <Icon name={icon} size={12} color={text} />}
      <AppText variant="small" color={text} numberOfLines={1} style={tw`shrink`}>
        {label}
      </AppText>
    </View>
  );
}
