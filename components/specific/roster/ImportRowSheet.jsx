import { View } from 'react-native';

import { useOverlays } from '../../../context/AppContext.js';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { getNameError } from '../../../domain/importPreview.js';
import { formatFieldError } from '../../../domain/text/formatters.js';
import { useFormFields } from '../../../hooks/useFormFields.js';
import { findById } from '../../../utils/collections.js';
import BottomSheet from '../../BottomSheet.jsx';
import Button from '../../Button.jsx';
import ChoiceRow from '../../ChoiceRow.jsx';
import Field from '../../Field.jsx';
import RatingPicker from '../../RatingPicker.jsx';
import TextField from '../../TextField.jsx';
import ContactChoice from '../contacts/ContactChoice.jsx';

/** Fixes the name or rating of a preview row, and asks which contact of that name it means. */
export default function ImportRowSheet({ row, onSave }) {
  const { t } = useTranslation();
  const { closeSheet } = useOverlays();
  const form = useFormFields({
    name: row.name,
    editedRating: row.editedRating,
    chosenContactId: row.chosenContactId,
  });
  const { name, editedRating, chosenContactId } = form.values;
  const nameError = formatFieldError(t, getNameError(form.values));
  const candidates = name === row.name ? row.candidates : [];
  const contactId = chosenContactId === undefined ? row.contact?.id : chosenContactId;
  const isUndecided =
    candidates.length > 0 && row.outcome === 'ambiguous' && contactId === undefined;

  function submitRow() {
    onSave({
      name,
      editedRating,
      isTicked: true,
      chosenContactId: candidates.length > 0 ? chosenContactId : undefined,
    });
    closeSheet();
  }

  return (
    <BottomSheet
      title={t(row.outcome === 'ambiguous' ? 'roster.whichContact' : 'roster.editRow', {
        name: row.name,
      })}
      hasUnsavedInput={name !== row.name}
      footer={
        <Button
          label={t('common.done')}
          isDisabled={Boolean(nameError) || isUndecided}
          onPress={submitRow}
        />
      }
    >
      <TextField label={t('contactForm.name')} {...form.getInputProps('name')} error={nameError} />
      {candidates.length > 0 && (
        <Field label={t('roster.matchingContacts')}>
          <View role="radiogroup">
            {candidates.map((contact) => (
              <ContactChoice
                key={contact.id}
                role="radio"
                contact={contact}
                isChecked={contact.id === contactId}
                onPress={() => form.setValue('chosenContactId', contact.id)}
              />
            ))}
            <ChoiceRow
              role="radio"
              title={t('roster.someoneElse')}
              isChecked={contactId === null}
              onPress={() => form.setValue('chosenContactId', null)}
            />
          </View>
        </Field>
      )}
      <RatingPicker
        value={editedRating ?? findById(candidates, contactId)?.rating ?? row.resolvedRating}
        onChange={(rating) => form.setValue('editedRating', rating)}
      />
    </BottomSheet>
  );
}
