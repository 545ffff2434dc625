import { ScrollView, View } from 'react-native';

import { useTheme } from '../context/ThemeContext.jsx';

import AppText from './AppText.jsx';
import Icon from './Icon.jsx';

/** Fills its parent. `children` are the buttons that lead out of the state. */
export default function EmptyState({ icon, title, message, bottomPadding = 24, children }) {
  const { tw } = useTheme();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        tw`grow items-center justify-center px-8 pt-6`,
        { paddingBottom: bottomPadding },
      ]}
    >
      <View style={tw`w-24 h-24 mb-5 rounded-full items-center justify-center bg-accentSoft`}>
        <Icon name={icon} size={48} color="onAccentSoft" />
      </View>
      <AppText role="heading" variant="heading" style={tw`text-center`}>
        {title}
      </AppText>
      <AppText color="textMuted" style={tw`mt-2 max-w-80 text-center`}>
        {message}
      </AppText>
      {children && <View style={tw`mt-6 gap-2 w-full max-w-72`}>{children}</View>}
    </ScrollView>
  );
}
