import { useOverlays } from '../../../context/AppContext.js';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { formatList, joinSentences } from '../../../domain/text/formatters.js';
import { findGroupsDeletedWith } from '../../../domain/transitions/contacts.js';
import { useAppStore } from '../../../hooks/useAppStore.js';
import { useContactActions } from '../../../hooks/useContactActions.js';
import { useContactForm } from '../../../hooks/useContactForm.js';
import BottomSheet from '../../BottomSheet.jsx';
import Button from '../../Button.jsx';
import ButtonRow from '../../ButtonRow.jsx';
import ConfirmationSheet from '../../ConfirmationSheet.jsx';

import ContactFields from './ContactFields.jsx';

function DeleteContactSheet({ contact: { id: contactId, name } }) {
  const { t } = useTranslation();
  const runContactAction = useContactActions();
  const groupNames = useAppStore((state) =>
    findGroupsDeletedWith(state.groups, contactId).map((group) => group.name),
  );
  const sentences = [
    t('contacts.deleteMessage'),
    groupNames.length > 0 &&
      t('contacts.deleteGroups', { count: groupNames.length, names: formatList(t, groupNames) }),
  ];
  const deleteContact = () =>
    runContactAction('deleteContact', { contactId }, t('common.deleted', { name }));
  return (
    <ConfirmationSheet
      title={t('common.deleteTitle', { name })}
      message={joinSentences(t, sentences)}
      choices={[{ label: t('common.delete'), onPress: deleteContact }]}
    />
  );
}

/** Edits `contact`, or adds a contact if none is given. */
export default function ContactSheet({ contact }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { openSheet, closeSheet } = useOverlays();
  const runContactAction = useContactActions();
  const form = useContactForm(contact);

  function submitContact(onSaved) {
    const message = t('common.saved', { name: form.values.name.trim() });
    if (
      form.acceptResult(
        runContactAction('saveContact', { contactId: contact?.id, ...form.values }, message),
      )
    ) {
      onSaved();
    }
  }
  const saveAndClose = () => submitContact(closeSheet);
  const saveAndContinue = () => submitContact(form.startNextContact);

  const footer = contact ? (
    <>
      <Button label={t('common.save')} onPress={saveAndClose} />
      <Button
        variant="plainDanger"
        icon="trash-outline"
        label={t('contacts.delete')}
        onPress={() => openSheet(<DeleteContactSheet contact={contact} />)}
      />
    </>
  ) : (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('contactForm.saveAndAddAnother')}
        onPress={saveAndContinue}
        style={tw`grow`}
      />
      <Button label={t('common.save')} onPress={saveAndClose} style={tw`grow`} />
    </ButtonRow>
  );
  return (
    <BottomSheet
      title={t(contact ? 'contacts.edit' : 'contacts.new')}
      hasUnsavedInput={form.isDirty}
      footer={footer}
    >
      <ContactFields
        form={form}
        contactId={contact?.id}
        autoFocus={!contact}
        onSubmit={contact ? saveAndClose : saveAndContinue}
      />
    </BottomSheet>
  );
}
