import { View } from 'react-native';

import { useTheme } from '../context/ThemeContext.jsx';

import AppText from './AppText.jsx';

export default function SectionTitle({ title, style }) {
  const { tw } = useTheme();
  return (
    <View style={[tw`flex-row items-center gap-2`, style]}>
      <View style={tw`w-1 h-5 rounded-full bg-accent`} />
      <AppText role="heading" variant="subheading" style={tw`shrink`}>
        {title}
      </AppText>
    </View>
  );
}
