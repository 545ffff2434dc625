import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_BAR_CLEARANCE } from '../constants/layout.js';

/** The bottom padding that keeps a tab's content clear of the floating tab bar. */
export function useTabBarClearance() {
  return useSafeAreaInsets().bottom + FLOATING_BAR_CLEARANCE;
}
