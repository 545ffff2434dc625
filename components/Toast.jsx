import Animated, { FadeIn } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '../constants/layout.js';
import { useOverlays } from '../context/AppContext.js';
import { useTheme } from '../context/ThemeContext.jsx';
import { useTransientMessage } from '../hooks/useTransientMessage.js';

import AppText from './AppText.jsx';
import Icon from './Icon.jsx';
import Touchable from './Touchable.jsx';

const DURATION_MS = 6000;
const ERROR_DURATION_MS = 10_000;

export default function Toast({ toast: { message, isError, action } }) {
  const { tw } = useTheme();
  const { hideToast } = useOverlays();
  useTransientMessage(message, isError ? ERROR_DURATION_MS : DURATION_MS, hideToast);

  function runToastAction() {
    hideToast();
    action.onPress();
  }

  return (
    <Animated.View
      entering={FadeIn.duration(MOTION_DURATION_MS)}
      style={[
        tw`flex-row items-center w-full max-w-120 rounded-2xl bg-toast`,
        { boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)' },
      ]}
    >
      <Touchable
        role="alert"
        label={message}
        onPress={hideToast}
        style={tw`flex-1 flex-row items-center gap-2 min-h-12 px-4 py-2`}
      >
        {isError && <Icon name="alert-circle" color="onToast" />}
        <AppText
          variant="label"
          color="onToast"
          numberOfLines={isError ? undefined : 2}
          style={tw`shrink`}
        >
          {message}
        </AppText>
      </Touchable>
      {action && (
        <Touchable
          label={action.label}
          onPress={runToastAction}
          style={tw`self-stretch justify-center px-4`}
        >
          <AppText variant="strong" color="onToastAccent">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Animated.View>
  );
}
