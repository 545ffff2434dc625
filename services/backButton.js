import { BackHandler } from 'react-native';

export function createBackButton() {
  return {
    /** Android calls the newest `handler` first, and stops at one that returns true. */
    subscribe(handler) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', handler);
      return () => subscription.remove();
    },
  };
}
