import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOverlayStore } from '../hooks/useAppStore.js';

import AnnouncementBanner from './AnnouncementBanner.jsx';
import Toast from './Toast.jsx';

/** Clears the tallest bottom bar, so that a toast never covers a screen's main actions. */
const TOAST_BOTTOM_OFFSET = 112;

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: 16,
    right: 16,
    gap: 8,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  /** A full-height sheet has its close button in the top right corner. */
  besideCloseButton: { width: '100%', maxWidth: 520, paddingRight: 56, pointerEvents: 'box-none' },
});

/** Shows the banner at the top, and the toast under the thumb unless a sheet or the keyboard is there. */
export default function MessageHost() {
  const insets = useSafeAreaInsets();
  const toast = useOverlayStore((state) => state.toast);
  const announcement = useOverlayStore((state) => state.announcement);
  const hasSheet = useOverlayStore((state) => state.sheets.length > 0);
  const isBottomCovered = useKeyboardState((keyboard) => keyboard.isVisible) || hasSheet;
  const toastElement = toast && <Toast key={toast.key} toast={toast} />;
  return (
    <>
      <View style={[styles.layer, { top: insets.top + 6 }]}>
        {announcement && <AnnouncementBanner key={announcement.key} lines={announcement.lines} />}
        {isBottomCovered && toast && <View style={styles.besideCloseButton}>{toastElement}</View>}
      </View>
      <View style={[styles.layer, { bottom: Math.max(insets.bottom, 12) + TOAST_BOTTOM_OFFSET }]}>
        {!isBottomCovered && toastElement}
      </View>
    </>
  );
}
