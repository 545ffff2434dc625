import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { MAX_BACKUP_BYTES } from '../../../constants/limits.js';
import { useActions, useOverlays, useServices, useStoreApi } from '../../../context/AppContext.js';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { formatRecordCounts } from '../../../domain/text/formatters.js';
import { useAppStore } from '../../../hooks/useAppStore.js';
import { useBackupExport } from '../../../hooks/useBackupExport.js';
import { useFeedback } from '../../../hooks/useFeedback.js';
import { useFileExport } from '../../../hooks/useFileExport.js';
import { useFilePicker } from '../../../hooks/useFilePicker.js';
import { selectRecordCounts } from '../../../store/state.js';
import ConfirmationSheet from '../../ConfirmationSheet.jsx';
import MenuItem from '../../MenuItem.jsx';
import Section from '../../Section.jsx';

import RestoreSheet from './RestoreSheet.jsx';

export default function DataSettings() {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { files } = useServices();
  const store = useStoreApi();
  const actions = useActions();
  const { openSheet, showToast } = useOverlays();
  const { showRefusal } = useFeedback();
  const { exportBackup, isExporting } = useBackupExport();
  const exportFile = useFileExport();
  const pickFile = useFilePicker();
  const hasUnreadableValues = useAppStore((state) => state.backupKeyCount > 0);
  const [isReading, setIsReading] = useState(false);
  const spinner = <ActivityIndicator aria-label={t('common.working')} color={colors.accent} />;

  async function chooseBackup() {
    setIsReading(true);
    const picked = await pickFile(MAX_BACKUP_BYTES);
    const result = picked.file ? await actions.readBackup(picked.file.bytes) : picked;
    setIsReading(false);
    if (result.refusal) {
      showRefusal(result.refusal);
    } else if (result.backup) {
      openSheet(<RestoreSheet {...result} />);
    }
  }

  function shareUnreadableValues() {
    actions.readUnreadableValues().then(
      (text) => exportFile('RallyRota unreadable data', 'json', text),
      () => showToast({ message: t('launch.readFailed.title'), isError: true }),
    );
  }

  function deleteAllData() {
    actions.deleteAllData();
    files.deleteExports().then(
      () => showToast({ message: t('settings.deleted') }),
      () => showToast({ message: t('settings.exportsNotDeleted'), isError: true }),
    );
  }

  function confirmDeletion() {
    openSheet(
      <ConfirmationSheet
        title={t('settings.deleteAllTitle')}
        message={t('settings.deleteAllMessage', {
          items: formatRecordCounts(t, selectRecordCounts(store.getState())),
        })}
        choices={[{ label: t('settings.deleteAllConfirm'), onPress: deleteAllData }]}
      />,
    );
  }

  return (
    <Section hasRows title={t('settings.data')}>
      <MenuItem
        icon="download-outline"
        title={t('backup.create')}
        detail={t('backup.createDetail')}
        isDisabled={isExporting}
        trailing={isExporting && spinner}
        onPress={exportBackup}
      />
      <MenuItem
        icon="folder-open-outline"
        title={t('backup.restore')}
        detail={t('backup.restoreDetail')}
        isDisabled={isReading}
        trailing={isReading && spinner}
        onPress={chooseBackup}
      />
      {hasUnreadableValues && (
        <MenuItem
          icon="bandage-outline"
          title={t('storage.shareUnreadable')}
          detail={t('storage.shareUnreadableDetail')}
          onPress={shareUnreadableValues}
        />
      )}
      <MenuItem
        isDestructive
        icon="trash-outline"
        title={t('settings.deleteAll')}
        onPress={confirmDeletion}
      />
    </Section>
  );
}
