import { useEffect } from 'react';

import Button from '../components/Button.jsx';
import ProblemScreen from '../components/ProblemScreen.jsx';
import { useServices } from '../context/AppContext.js';
import { useTranslation } from '../context/TranslationContext.jsx';
import { useAppStore } from '../hooks/useAppStore.js';
import { useBackupExport } from '../hooks/useBackupExport.js';

/** Replaces the app after a render error. The store lives outside it, so the data is intact. */
export default function RecoveryScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();
  const { splashScreen } = useServices();
  const { exportBackup, isExporting } = useBackupExport();
  const hasData = useAppStore((state) => state.launchStatus === 'ready');

  useEffect(() => {
    splashScreen.hide();
  }, [splashScreen]);

  return (
    <ProblemScreen
      icon="bandage-outline"
      title={t('recovery.title')}
      message={t('recovery.message')}
    >
      <Button icon="refresh" label={t('common.retry')} onPress={() => resetErrorBoundary()} />
      {hasData && (
        <Button
          variant="soft"
          icon="download-outline"
          label={t('backup.create')}
          isDisabled={isExporting}
          onPress={exportBackup}
        />
      )}
    </ProblemScreen>
  );
}
