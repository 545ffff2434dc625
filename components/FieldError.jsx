import { View } from 'react-native';

import { useTheme } from '../context/ThemeContext.jsx';

import AppText from './AppText.jsx';
import Icon from './Icon.jsx';

export default function FieldError({ error }) {
  const { tw } = useTheme();
  if (!error) {
    return null;
  }
  return (
    <View accessible role="alert" aria-live="polite" style={tw`flex-row items-center gap-1.5`}>
      <Icon name="alert-circle" size={16} color="danger" />
      <AppText variant="caption" color="danger" style={tw`shrink`}>
        {error}
      </AppText>
    </View>
  );
}
