import { ScrollView } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '../constants/layout.js';
import { useOverlays } from '../context/AppContext.js';
import { useTheme } from '../context/ThemeContext.jsx';
import { useTranslation } from '../context/TranslationContext.jsx';
import { useTransientMessage } from '../hooks/useTransientMessage.js';

import AppText from './AppText.jsx';
import Icon from './Icon.jsx';
import IconButton from './IconButton.jsx';

const DURATION_PER_LINE_MS = 6000;
const MAX_DURATION_MS = 18_000;

/** The text of a call. It always shows, since a muted iPhone reports no failure to speak. */
export default function AnnouncementBanner({ lines }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { hideAnnouncement } = useOverlays();
  const durationMs = Math.min(lines.length * DURATION_PER_LINE_MS, MAX_DURATION_MS);
  useTransientMessage(lines.join('\n'), durationMs, hideAnnouncement);
  return (
    <Animated.View
      role="status"
      entering={FadeInUp.duration(MOTION_DURATION_MS)}
      style={[
        tw`flex-row items-center gap-3 w-full max-w-160 pl-4 pr-1 rounded-2xl border border-accentBorder bg-surface`,
        { boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)' },
      ]}
    >
      <Icon name="megaphone" size={22} color="accent" />
      <ScrollView style={tw`flex-1 max-h-44`} contentContainerStyle={tw`gap-1.5 py-2`}>
        {lines.map((line, index) => (
          <AppText key={index} variant="strong">
            {line}
          </AppText>
        ))}
      </ScrollView>
      <IconButton
        icon="close"
        variant="plain"
        label={t('announcement.dismiss')}
        onPress={hideAnnouncement}
        style={tw`my-1`}
      />
    </Animated.View>
  );
}
