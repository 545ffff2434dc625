import { useState } from 'react';
import { TextInput } from 'react-native';

import { FONT_FAMILY, MAX_FONT_SCALE } from '../constants/layout.js';
import { useTheme } from '../context/ThemeContext.jsx';

/** A themed text input. It never limits or rewrites text, which would break Chinese composition. */
export default function Input({ label, hasError = false, style, ...inputProps }) {
  const { tw, colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const restingBorder = isFocused ? 'accentBorder' : 'borderStrong';
  return (
    <TextInput
      aria-label={label}
      autoCorrect={false}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[
        tw`min-h-12 px-3.5 py-2 rounded-xl border bg-surface`,
        {
          fontFamily: FONT_FAMILY,
          fontSize: 16,
          color: colors.text,
          borderColor: colors[hasError ? 'danger' : restingBorder],
        },
        style,
      ]}
      {...inputProps}
    />
  );
}
