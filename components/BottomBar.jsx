import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH } from '../constants/layout.js';
import { useTheme } from '../context/ThemeContext.jsx';

/** The bar of main actions under a screen's content, clear of the home indicator. */
export default function BottomBar({ style, children }) {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const isFullWidth = useWindowDimensions().width <= MAX_CONTENT_WIDTH;
  return (
    <View
      style={[
        tw`px-4 pt-3`,
        isFullWidth ? tw`bg-surface border-t border-border` : tw`bg-background`,
        { paddingBottom: Math.max(insets.bottom, 12) },
        style,
      ]}
    >
      {children}
    </View>
  );
}
