import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH } from '../constants/layout.js';
import { useTheme } from '../context/ThemeContext.jsx';
import { useOverlayStore } from '../hooks/useAppStore.js';

import StorageNotices from './StorageNotices.jsx';

/** A green `header` over a rounded content sheet, which keeps a readable width unless `isWide`. */
export default function Screen({ header, isWide = false, shouldAvoidKeyboard = true, children }) {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const hasSheet = useOverlayStore((state) => state.sheets.length > 0);
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  const column = [tw`w-full self-center`, !isWide && { maxWidth: MAX_CONTENT_WIDTH }];
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={shouldAvoidKeyboard && !hasSheet}
      style={tw`flex-1 bg-background`}
    >
      <View style={[tw`pb-6 bg-header`, sideInsets, { paddingTop: insets.top }]}>
        <View style={column}>{header}</View>
      </View>
      <View style={[tw`flex-1 -mt-6 rounded-t-3xl overflow-hidden bg-background`, sideInsets]}>
        <View style={[tw`flex-1`, column]}>
          <StorageNotices />
          {children}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}
