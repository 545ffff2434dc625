import { View } from 'react-native';

import { useTheme } from '../context/ThemeContext.jsx';

import AppText from './AppText.jsx';
import Touchable from './Touchable.jsx';

/** A radio group of short values in equal cells. Each option is `{ value, text, label }`. */
export default function OptionGrid({ label, options, columnCount, value, onChange }) {
  const { tw } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={tw`flex-row flex-wrap -m-0.5`}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[tw`p-0.5 min-h-12`, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}
          >
            <View
              style={tw.style(
                `grow items-center justify-center rounded-xl ${isSelected ? 'bg-primary' : 'bg-surfaceMuted'}`,
              )}
            >
              <AppText variant="strong" color={isSelected ? 'onPrimary' : 'text'} hasTabularDigits>
                {option.text}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
