import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../context/ThemeContext.jsx';

/** The bar of main actions under a screen's content, clear of the home indicator. */
export default function BottomBar({ style, children }) {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        tw`px-4 pt-3 bg-surface border-t border-border`,
        { paddingBottom: Math.max(insets.bottom, 12) },
        style,
      ]}
    >
      {children}
    </View>
  );
}
