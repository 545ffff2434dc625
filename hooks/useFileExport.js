import { useOverlays, useServices } from '../context/AppContext.js';
import { useTranslation } from '../context/TranslationContext.jsx';
import { createFileName } from '../utils/fileName.js';

/** Returns a function that writes a file and opens the share sheet. A failed write offers Retry. */
export function useFileExport() {
  const { t } = useTranslation();
  const { files, sharing } = useServices();
  const { showToast } = useOverlays();

  function exportFile(baseName, fileType, text) {
    const showFailure = (message) =>
      showToast({
        message,
        isError: true,
        action: { label: t('common.retry'), onPress: () => exportFile(baseName, fileType, text) },
      });

    return files.writeExport(createFileName(baseName, fileType), text).then(
      (uri) => sharing.shareFile(uri, fileType).catch(() => showFailure(t('export.shareFailed'))),
      () => showFailure(t('storage.saveFailed')),
    );
  }

  return exportFile;
}
