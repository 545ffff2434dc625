import { View } from 'react-native';

import { useTheme } from '../context/ThemeContext.jsx';

/** `isLive` adds the green left edge, and `isSelected` the green outline. */
export default function Card({
  isLive = false,
  isSelected = false,
  style,
  children,
  ...viewProps
}) {
  const { tw } = useTheme();
  return (
    <View
      style={[
        tw`rounded-2xl border overflow-hidden`,
        isSelected ? tw`bg-accentSurface border-accentBorder` : tw`bg-surface border-border`,
        style,
      ]}
      {...viewProps}
    >
      {isLive && <View style={tw`absolute left-0 top-0 bottom-0 w-1 bg-accentBorder`} />}
      {children}
    </View>
  );
}
