import { useWindowDimensions } from 'react-native';

import { useTheme } from '../context/ThemeContext.jsx';

import AppText from './AppText.jsx';
import Icon from './Icon.jsx';
import Touchable from './Touchable.jsx';

/** Below this window width, buttons drop their icons and some padding, so that a row of them fits. */
const MIN_ROOMY_WIDTH = 375;

const VARIANTS = {
  primary: { fill: 'primary', text: 'onPrimary' },
  secondary: { fill: 'surfaceMuted', text: 'text' },
  soft: { fill: 'accentSoft', text: 'onAccentSoft' },
  surface: { fill: 'surface', text: 'text' },
  danger: { fill: 'dangerFill', text: 'onDangerFill' },
  plain: { text: 'textMuted' },
  plainAccent: { text: 'accent' },
  plainDanger: { text: 'danger' },
};

/** `accessibilityLabel` replaces `label` for screen readers where the text alone is ambiguous. */
export default function Button({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'primary',
  isCompact = false,
  style,
  ...touchableProps
}) {
  const { tw, colors } = useTheme();
  const { fill, text } = VARIANTS[variant];
  const isSmall = isCompact || !fill;
  const isNarrow = useWindowDimensions().width < MIN_ROOMY_WIDTH && !isCompact;
  return (
    <Touchable
      label={accessibilityLabel}
      style={[
        tw`flex-row items-center justify-center max-w-full py-1.5`,
        isSmall ? tw`gap-1.5 rounded-xl` : tw`gap-2 rounded-2xl min-h-13`,
        fill ? [isNarrow ? tw`px-2` : tw`px-3.5`, { backgroundColor: colors[fill] }] : tw`px-1`,
        style,
      ]}
      {...touchableProps}
    >
      {icon && !isNarrow && <Icon name={icon} size={isSmall ? 17 : 19} color={text} />}
      <AppText variant={isSmall ? 'label' : 'strong'} color={text} style={tw`shrink text-center`}>
        {label}
      </AppText>
    </Touchable>
  );
}
