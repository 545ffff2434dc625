import { View } from 'react-native';

import { useTheme } from '../context/ThemeContext.jsx';

import AppText from './AppText.jsx';

/** A bar filled to `ratio` (0 to 1) in the token `color`, beside the value that it stands for. */
export default function ProgressBar({ ratio, color, valueText, style }) {
  const { tw } = useTheme();
  return (
    <View style={[tw`flex-row items-center gap-1.5`, style]}>
      <View style={tw`flex-1 h-2.5 rounded-full overflow-hidden bg-surfaceMuted`}>
        <View style={[tw.style(`h-full rounded-full bg-${color}`), { width: `${100 * ratio}%` }]} />
      </View>
      <AppText variant="label" hasTabularDigits style={tw`min-w-6.5`}>
        {valueText}
      </AppText>
    </View>
  );
}
