import * as SplashScreen from 'expo-splash-screen';

/** Keeps the splash screen visible until `hide`. Must be called before the first render. */
export function createSplashScreen() {
  SplashScreen.preventAutoHideAsync();
  return { hide: () => SplashScreen.hide() };
}
