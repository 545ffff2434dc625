import { View } from 'react-native';

import { TONES } from '../constants/colors.js';
import { useTheme } from '../context/ThemeContext.jsx';

import AppText from './AppText.jsx';
import ButtonRow from './ButtonRow.jsx';
import Icon from './Icon.jsx';

/** An inline message. `children` are its compact buttons. */
export default function Notice({
  tone = 'warning',
  icon = 'alert-circle',
  title,
  message,
  style,
  children,
}) {
  const { tw } = useTheme();
  const { fill, text } = TONES[tone];
  return (
    <View
      style={[
        tw.style(`flex-row flex-wrap items-center justify-end gap-2 p-3 rounded-2xl bg-${fill}`),
        style,
      ]}
    >
      <View accessible role="alert" style={tw`grow shrink basis-44 flex-row gap-2`}>
        <Icon name={icon} color={text} />
        <View style={tw`flex-1`}>
          {title && (
            <AppText variant="label" color={text}>
              {title}
            </AppText>
          )}
          <AppText variant="caption" color={text}>
            {message}
          </AppText>
        </View>
      </View>
      {children && <ButtonRow style={tw`max-w-full justify-end gap-y-1`}>{children}</ButtonRow>}
    </View>
  );
}
