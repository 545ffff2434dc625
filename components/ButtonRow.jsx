import { View } from 'react-native';

import { useTheme } from '../context/ThemeContext.jsx';

/** A row of buttons or chips that wraps when the width or the text size requires it. */
export default function ButtonRow({ style, ...viewProps }) {
  const { tw } = useTheme();
  return <View style={[tw`flex-row flex-wrap items-center gap-2`, style]} {...viewProps} />;
}
