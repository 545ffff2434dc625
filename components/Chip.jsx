import { View } from 'react-native';

import { useTheme } from '../context/ThemeContext.jsx';

import AppText from './AppText.jsx';
import Icon from './Icon.jsx';
import Touchable from './Touchable.jsx';

/** A choice with `role` radio or checkbox. Its `dotColor` token gives way to a tick when selected. */
export default function Chip({ label, role = 'radio', isSelected, dotColor, leading, onPress }) {
  const { tw } = useTheme();
  const textColor = isSelected ? 'onPrimary' : 'textMuted';
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={tw`justify-center max-w-full`}
    >
      <View
        style={[
          tw`flex-row items-center justify-center gap-1.5 min-h-9.5 px-3 rounded-full border`,
          isSelected ? tw`bg-primary border-primary` : tw`bg-surface border-border`,
        ]}
      >
        {leading}
        {dotColor && isSelected && <Icon name="checkmark" size={14} color={textColor} />}
        {dotColor && !isSelected && (
          <View style={tw.style(`w-2.5 h-2.5 mx-0.5 rounded-full bg-${dotColor}`)} />
        )}
        <AppText variant="label" color={textColor} numberOfLines={1} style={tw`shrink`}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}
