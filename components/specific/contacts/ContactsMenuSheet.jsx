import { useOverlays } from '../../../context/AppContext.js';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { formatContactsCsv } from '../../../domain/csvExports.js';
import { useAppStore } from '../../../hooks/useAppStore.js';
import { useFileExport } from '../../../hooks/useFileExport.js';
import BottomSheet from '../../BottomSheet.jsx';
import Field from '../../Field.jsx';
import MenuItem from '../../MenuItem.jsx';
import ImportButtons from '../roster/ImportButtons.jsx';

export default function ContactsMenuSheet() {
  const { t } = useTranslation();
  const { closeSheet } = useOverlays();
  const exportFile = useFileExport();
  const contacts = useAppStore((state) => state.contacts);

  function exportContacts() {
    closeSheet();
    exportFile(t('contacts.fileName'), 'csv', formatContactsCsv(contacts));
  }

  return (
    <BottomSheet title={t('contacts.importExport')}>
      <Field hint={t('roster.hint')}>
        <ImportButtons target="contacts" />
      </Field>
      <MenuItem
        icon="share-outline"
        title={t('contacts.export')}
        detail={t('common.contactCount', { count: contacts.length })}
        isDisabled={contacts.length === 0}
        onPress={exportContacts}
      />
    </BottomSheet>
  );
}
