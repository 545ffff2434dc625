import { useTranslation } from '../../../context/TranslationContext.jsx';
import { hasNamesake } from '../../../domain/selectors/contacts.js';
import { useAppStore } from '../../../hooks/useAppStore.js';
import Notice from '../../Notice.jsx';
import RatingPicker from '../../RatingPicker.jsx';
import TextField from '../../TextField.jsx';

/** `form` comes from useContactForm. `contactId` is the contact being edited, if any. */
export default function ContactFields({ form, contactId, autoFocus, onSubmit }) {
  const { t } = useTranslation();
  const { values, attachNameInput, getInputProps, setValue } = form;
  const isNameTaken = useAppStore((state) => hasNamesake(state.contacts, values.name, contactId));
  return (
    <>
      <TextField
        ref={attachNameInput}
        label={t('contactForm.name')}
        autoFocus={autoFocus}
        autoCapitalize="words"
        submitBehavior="submit"
        onSubmitEditing={onSubmit}
        {...getInputProps('name')}
      />
      {isNameTaken && <Notice message={t('contactForm.namesake')} />}
      <RatingPicker value={values.rating} onChange={(rating) => setValue('rating', rating)} />
      <TextField
        label={t('contactForm.note')}
        placeholder={t('contactForm.notePlaceholder')}
        {...getInputProps('note')}
      />
    </>
  );
}
