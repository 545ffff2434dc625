import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '../constants/layout.js';
import { IsTopSheetContext } from '../context/SheetContext.js';
import { useTheme } from '../context/ThemeContext.jsx';
import { useOverlayStore } from '../hooks/useAppStore.js';

import DoubleTapGuard from './DoubleTapGuard.jsx';

/**
 * Shows the topmost sheet over `children`. Sheets are ordinary views, not native modals, because
 * iOS cannot present a modal or the share sheet while another modal is closing.
 */
export default function SheetHost({ children }) {
  const { tw } = useTheme();
  const sheets = useOverlayStore((state) => state.sheets);
  const hasSheet = sheets.length > 0;
  return (
    <>
      <View aria-hidden={hasSheet} collapsable={false} style={tw`flex-1`}>
        {children}
      </View>
      {hasSheet && (
        <Animated.View
          entering={FadeIn.duration(MOTION_DURATION_MS)}
          exiting={FadeOut.duration(MOTION_DURATION_MS)}
          style={[tw`absolute inset-0 bg-scrim`, { pointerEvents: 'none' }]}
        />
      )}
      {hasSheet && (
        <KeyboardAvoidingView behavior="padding" style={tw`absolute inset-0 overflow-hidden`}>
          {sheets.map(({ key, element }, index) => {
            const isTopSheet = index === sheets.length - 1;
            return (
              <View key={key} style={isTopSheet ? tw`flex-1` : tw`hidden`}>
                <IsTopSheetContext value={isTopSheet}>{element}</IsTopSheetContext>
              </View>
            );
          })}
        </KeyboardAvoidingView>
      )}
      <DoubleTapGuard key={sheets.at(-1)?.key ?? 'closed'} />
    </>
  );
}
