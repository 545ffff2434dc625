import { View } from 'react-native';

import { TAG_COLORS } from '../../../constants/options.js';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import Field from '../../Field.jsx';
import Icon from '../../Icon.jsx';
import TextField from '../../TextField.jsx';
import Touchable from '../../Touchable.jsx';

/** The text and color controls of a tag. `form` comes from useFormFields. */
export default function TagFields({ label, form, onSubmit }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  return (
    <>
      <TextField
        label={label}
        placeholder={t('tags.placeholder')}
        onSubmitEditing={onSubmit}
        {...form.getInputProps('text')}
      />
      <Field label={t('tags.color')}>
        <View role="radiogroup" aria-label={t('tags.color')} style={tw`flex-row flex-wrap -mx-1`}>
          {TAG_COLORS.map((color) => (
            <Touchable
              key={color}
              role="radio"
              label={t(`colors.${color}`)}
              aria-checked={color === form.values.color}
              onPress={() => form.setValue('color', color)}
              style={tw`items-center justify-center`}
            >
              <View
                style={tw.style(`w-9 h-9 rounded-full items-center justify-center bg-${color}`)}
              >
                {color === form.values.color && <Icon name="checkmark" size={22} color="surface" />}
              </View>
            </Touchable>
          ))}
        </View>
      </Field>
    </>
  );
}
