import { View } from 'react-native';

import { useTheme } from '../context/ThemeContext.jsx';

import AppText from './AppText.jsx';
import Touchable from './Touchable.jsx';

/**
 * Each option is `{ value, label, count? }`. With a `label` the control is a radio group that sets
 * a value; without one it is a tab list that switches views.
 */
export default function SegmentedControl({ label, options, value, onChange, style }) {
  const { tw } = useTheme();
  return (
    <View
      role={label ? 'radiogroup' : 'tablist'}
      aria-label={label}
      style={[tw`flex-row flex-wrap p-0.75 rounded-2xl bg-surfaceMuted`, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'accent' : 'textMuted';
        const roleProps = label
          ? { role: 'radio', 'aria-checked': isSelected }
          : { role: 'tab', 'aria-selected': isSelected };
        return (
          <Touchable
            key={option.value}
            label={option.count ? `${option.label} ${option.count}` : option.label}
            onPress={() => onChange(option.value)}
            style={[
              tw`grow flex-row items-center justify-center gap-1 px-1.5 rounded-[13px]`,
              isSelected && [tw`bg-surface`, { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.14)' }],
            ]}
            {...roleProps}
          >
            <AppText variant="label" color={color}>
              {option.label}
            </AppText>
            {option.count > 0 && (
              <AppText variant="small" color={color}>
                {option.count}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}
