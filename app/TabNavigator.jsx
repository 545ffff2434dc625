import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import FloatingTabBar from '../components/FloatingTabBar.jsx';
import { useTranslation } from '../context/TranslationContext.jsx';

import ContactsScreen from './contacts/ContactsScreen.jsx';
import SessionListScreen from './sessions/SessionListScreen.jsx';
import SettingsScreen from './settings/SettingsScreen.jsx';

const Tabs = createBottomTabNavigator();

export default function TabNavigator() {
  const { t } = useTranslation();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      <Tabs.Screen
        name="Sessions"
        component={SessionListScreen}
        options={{ title: t('sessions.title') }}
      />
      <Tabs.Screen
        name="Contacts"
        component={ContactsScreen}
        options={{ title: t('contacts.title') }}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={{ title: t('settings.title') }}
      />
    </Tabs.Navigator>
  );
}
