import { View } from 'react-native';

import { useTheme } from '../context/ThemeContext.jsx';

import AppText from './AppText.jsx';
import FieldError from './FieldError.jsx';

/** A form control with its `label` above it, and its `error` or `hint` below. */
export default function Field({ label, hint, error, style, children }) {
  const { tw } = useTheme();
  return (
    <View style={[tw`gap-1.5`, style]}>
      {label && (
        <AppText variant="label" color="textMuted">
          {label}
        </AppText>
      )}
      {children}
      <FieldError error={error} />
      {hint && !error && (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
}
