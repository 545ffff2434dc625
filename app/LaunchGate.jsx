import Ionicons from '@expo/vector-icons/Ionicons.js';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { View } from 'react-native';

import Button from '../components/Button.jsx';
import ProblemScreen from '../components/ProblemScreen.jsx';
import { useActions, useServices } from '../context/AppContext.js';
import { useTheme } from '../context/ThemeContext.jsx';
import { useTranslation } from '../context/TranslationContext.jsx';
import { useAppStore } from '../hooks/useAppStore.js';

/** Renders `children` once the stored data has been read, or says why it could not be. */
export default function LaunchGate({ children }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { splashScreen } = useServices();
  const { launch } = useActions();
  const launchStatus = useAppStore((state) => state.launchStatus);
  const [isIconFontLoaded, fontError] = useFonts(Ionicons.font);
  const isLoading = launchStatus === 'loading' || !(isIconFontLoaded || fontError);

  useEffect(() => {
    if (!isLoading) {
      splashScreen.hide();
    }
  }, [isLoading, splashScreen]);

  if (isLoading) {
    return <View style={tw`flex-1 bg-header`} />;
  }
  if (launchStatus === 'ready') {
    return children;
  }
  const canRetry = launchStatus === 'readFailed';
  return (
    <ProblemScreen
      icon={canRetry ? 'alert-circle-outline' : 'arrow-up-circle-outline'}
      title={t(`launch.${launchStatus}.title`)}
      message={t(`launch.${launchStatus}.message`)}
    >
      {canRetry && <Button icon="refresh" label={t('common.retry')} onPress={() => launch()} />}
    </ProblemScreen>
  );
}
