import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import MessageHost from '../components/MessageHost.jsx';
import { AppContext } from '../context/AppContext.js';
import { createOverlayStore } from '../context/createOverlayStore.js';
import { ThemeProvider } from '../context/ThemeContext.jsx';
import { TranslationProvider } from '../context/TranslationContext.jsx';
import { createAppStore } from '../store/createAppStore.js';

import LaunchGate from './LaunchGate.jsx';
import RecoveryScreen from './RecoveryScreen.jsx';
import RootNavigator from './RootNavigator.jsx';

const styles = StyleSheet.create({ root: { flex: 1 } });

/** The whole app. `services` are the device adapters, or their fakes. */
export default function AppRoot({ services }) {
  const [app] = useState(() => ({
    services,
    store: createAppStore(services),
    overlayStore: createOverlayStore(),
  }));

  useEffect(() => {
    app.store.actions.launch();
  }, [app]);

  return (
    <AppContext value={app}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemeProvider>
              <TranslationProvider>
                <StatusBar style="light" />
                <ErrorBoundary
                  FallbackComponent={RecoveryScreen}
                  onReset={app.overlayStore.actions.closeAllSheets}
                >
                  <LaunchGate>
                    <RootNavigator />
                  </LaunchGate>
                </ErrorBoundary>
                <MessageHost />
              </TranslationProvider>
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppContext>
  );
}
