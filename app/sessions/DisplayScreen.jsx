import { StatusBar } from 'expo-status-bar';
import { useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import AppText from '../../components/AppText.jsx';
import IconButton from '../../components/IconButton.jsx';
import DisplayCourts from '../../components/specific/display/DisplayCourts.jsx';
import DisplayQueue from '../../components/specific/display/DisplayQueue.jsx';
import DisplayWaitingOrder from '../../components/specific/display/DisplayWaitingOrder.jsx';
import { MaxFontScaleContext } from '../../context/TextScaleContext.js';
import { useTheme } from '../../context/ThemeContext.jsx';
import { useTranslation } from '../../context/TranslationContext.jsx';
import { useSession } from '../../hooks/useAppStore.js';
import { useKeepAwake } from '../../hooks/useKeepAwake.js';

const TABLET_MIN_SHORT_SIDE = 600;
const PHONE_SIZES = { queueCount: 1, queueFontSize: 18, waitingFontSize: 16 };
const TABLET_SIZES = { queueCount: 2, queueFontSize: 26, waitingFontSize: 22 };

/**
 * A read-only view for players: the courts, the next matches and the waiting order. Its text is
 * already as large as the space allows, so it ignores the system's text size.
 */
export default function DisplayScreen({ navigation }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const sessionName = useSession((data) => data.session.name);
  useKeepAwake('display', true);

  const isLandscape = width > height;
  const isTablet = Math.min(width, height) >= TABLET_MIN_SHORT_SIDE;
  const sizes = isTablet ? TABLET_SIZES : PHONE_SIZES;
  const isPanelRow = isTablet && !isLandscape;
  return (
    <MaxFontScaleContext value={1}>
      <SafeAreaView testID="fixed-text-size" style={tw`flex-1 bg-header`}>
        <StatusBar hidden />
        <View style={tw`flex-row items-center gap-3 px-3.5 pt-2`}>
          <AppText
            role="heading"
            variant={isTablet ? 'title' : 'heading'}
            color="onHeader"
            numberOfLines={1}
            style={tw`flex-1`}
          >
            {sessionName}
          </AppText>
          <IconButton
            icon="close"
            variant="header"
            label={t('display.close')}
            onPress={() => navigation.goBack()}
          />
        </View>
        <View style={[tw`flex-1 p-2`, isLandscape && tw`flex-row`]}>
          <DisplayCourts />
          <View
            style={[
              tw`gap-2.5 p-[5px]`,
              isLandscape ? tw`w-[34%]` : tw`h-[32%] min-h-52`,
              isPanelRow && tw`flex-row h-[27%]`,
            ]}
          >
            <DisplayQueue
              maxCount={sizes.queueCount}
              fontSize={sizes.queueFontSize}
              style={isPanelRow && tw`flex-1`}
            />
            <DisplayWaitingOrder minFontSize={sizes.waitingFontSize} />
          </View>
        </View>
      </SafeAreaView>
    </MaxFontScaleContext>
  );
}
