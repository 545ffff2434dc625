import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import SheetHost from '../components/SheetHost.jsx';
import { useTheme } from '../context/ThemeContext.jsx';
import { useTranslation } from '../context/TranslationContext.jsx';

import DisplayScreen from './sessions/DisplayScreen.jsx';
import SessionEditorScreen from './sessions/SessionEditorScreen.jsx';
import SessionHomeScreen from './sessions/SessionHomeScreen.jsx';
import SummaryScreen from './sessions/SummaryScreen.jsx';
import TabNavigator from './TabNavigator.jsx';

const Stack = createNativeStackNavigator();

/** The session screens push over the tabs, and show the store's open session. */
export default function RootNavigator() {
  const { colors, scheme } = useTheme();
  const { t } = useTranslation();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  return (
    <SheetHost>
      <NavigationContainer theme={theme}>
        <Stack.Navigator screenOptions={{ headerShown: false, title: t('common.appName') }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="SessionEditor" component={SessionEditorScreen} />
          <Stack.Screen
            name="SessionHome"
            component={SessionHomeScreen}
            // A full-screen back swipe would take the grid's scroll and the queue's swipe on iOS.
            options={{ fullScreenGestureEnabled: false }}
          />
          <Stack.Screen name="Summary" component={SummaryScreen} />
          <Stack.Screen
            name="Display"
            component={DisplayScreen}
            options={{ animation: 'fade', gestureEnabled: false, autoHideHomeIndicator: true }}
          />
        </Stack.Navigator>
      </NavigationContainer>
    </SheetHost>
  );
}
