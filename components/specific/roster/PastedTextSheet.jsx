import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { parsePastedRoster } from '../../../domain/roster/parseRoster.js';
import { useFeedback } from '../../../hooks/useFeedback.js';
import { useFormFields } from '../../../hooks/useFormFields.js';
import BottomSheet from '../../BottomSheet.jsx';
import Button from '../../Button.jsx';
import TextField from '../../TextField.jsx';

/** `onParsed` receives `{ text, roster }`. */
export default function PastedTextSheet({ initialText, onParsed }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { attemptAction } = useFeedback();
  const form = useFormFields({ text: initialText });
  const { text } = form.values;

  function submitText() {
    const { roster } = attemptAction(() => parsePastedRoster(text));
    if (roster) {
      onParsed({ text, roster });
    }
  }

  return (
    <BottomSheet
      title={t('roster.paste')}
      hasUnsavedInput={form.isDirty}
      footer={
        <Button label={t('roster.preview')} isDisabled={text.trim() === ''} onPress={submitText} />
      }
    >
      <TextField
        multiline
        autoFocus
        label={t('roster.textLabel')}
        hint={t('roster.textHint')}
        placeholder={t('roster.textPlaceholder')}
        returnKeyType="default"
        textAlignVertical="top"
        style={tw`h-48 py-3`}
        {...form.getInputProps('text')}
      />
    </BottomSheet>
  );
}
