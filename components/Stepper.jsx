import { View } from 'react-native';

import { useTheme } from '../context/ThemeContext.jsx';
import { useTranslation } from '../context/TranslationContext.jsx';

import AppText from './AppText.jsx';
import IconButton from './IconButton.jsx';

/** A labelled row with minus and plus buttons. `onStep` receives -1 or 1. */
export default function Stepper({
  label,
  valueText,
  canDecrease = true,
  canIncrease = true,
  onStep,
}) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  return (
    <View style={tw`flex-row flex-wrap items-center justify-between gap-2`}>
      <AppText variant="medium" style={tw`shrink`}>
        {label}
      </AppText>
      <View style={tw`flex-row items-center`}>
        <IconButton
          icon="remove"
          variant="soft"
          label={t('common.decrease', { label })}
          isDisabled={!canDecrease}
          onPress={() => onStep(-1)}
        />
        <AppText
          variant="subheading"
          hasTabularDigits
          aria-live="polite"
          style={tw`min-w-14 px-1 text-center`}
        >
          {valueText}
        </AppText>
        <IconButton
          icon="add"
          variant="soft"
          label={t('common.increase', { label })}
          isDisabled={!canIncrease}
          onPress={() => onStep(1)}
        />
      </View>
    </View>
  );
}
