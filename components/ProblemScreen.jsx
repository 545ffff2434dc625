import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../context/ThemeContext.jsx';

import EmptyState from './EmptyState.jsx';

/** An EmptyState that stands in for the whole app, so it depends on no navigator or stored data. */
export default function ProblemScreen(emptyStateProps) {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[tw`flex-1 bg-header`, { paddingTop: insets.top + 24 }]}>
      <View style={tw`flex-1 rounded-t-3xl bg-background`}>
        <EmptyState bottomPadding={insets.bottom + 24} {...emptyStateProps} />
      </View>
    </View>
  );
}
