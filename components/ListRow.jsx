import { View } from 'react-native';

import { useTheme } from '../context/ThemeContext.jsx';

import AppText from './AppText.jsx';
import Touchable from './Touchable.jsx';

/** A tappable row: `leading`, a title with optional `detail`, and `trailing`. */
export default function ListRow({
  title,
  detail,
  titleColor = 'text',
  detailColor = 'textMuted',
  leading,
  trailing,
  style,
  ...touchableProps
}) {
  const { tw } = useTheme();
  return (
    <Touchable
      label={detail ? `${title}, ${detail}` : title}
      style={[tw`flex-row items-center gap-3 min-h-13 py-1.5`, style]}
      {...touchableProps}
    >
      {leading}
      <View style={tw`flex-1`}>
        <AppText variant="medium" color={titleColor}>
          {title}
        </AppText>
        {Boolean(detail) && (
          <AppText variant="caption" color={detailColor}>
            {detail}
          </AppText>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}
