import { View } from 'react-native';

import { ROTATION_MODES } from '../../../constants/options.js';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import ChoiceRow from '../../ChoiceRow.jsx';

export default function RotationModeChoices({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('editor.rotation')}>
      {ROTATION_MODES.map((mode) => (
        <ChoiceRow
          key={mode}
          role="radio"
          title={t(`rotationModes.${mode}.name`)}
          detail={t(`rotationModes.${mode}.description`)}
          isChecked={mode === value}
          onPress={() => onChange(mode)}
        />
      ))}
    </View>
  );
}
