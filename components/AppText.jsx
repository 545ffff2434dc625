import { use } from 'react';
import { Text } from 'react-native';

import { FONT_FAMILY } from '../constants/layout.js';
import { MaxFontScaleContext } from '../context/TextScaleContext.js';
import { useTheme } from '../context/ThemeContext.jsx';

const VARIANTS = {
  title: { fontSize: 26, lineHeight: 32, fontWeight: '700' },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  subheading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  name: { fontSize: 17, lineHeight: 24, fontWeight: '600' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  medium: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  small: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
};

const TABULAR_DIGITS = { fontVariant: ['tabular-nums'] };

/** All text in the app. `color` is a color token. */
export default function AppText({
  variant = 'body',
  color = 'text',
  hasTabularDigits = false,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  const maxFontScale = use(MaxFontScaleContext);
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      style={[
        { fontFamily: FONT_FAMILY, color: colors[color] },
        VARIANTS[variant],
        hasTabularDigits && TABULAR_DIGITS,
        style,
      ]}
      {...textProps}
    />
  );
}
