import { useOverlays, useServices } from '../context/AppContext.js';
import { useTranslation } from '../context/TranslationContext.jsx';
import { createFileName } from '../utils/fileName.js';

/** `onFailure` receives the key of the message, and a function that tries again. */
function writeAndShare(services, file, onFailure) {
  const { baseName, fileType, text } = file;
  const retry = () => writeAndShare(services, file, onFailure);
  return services.files.writeExport(createFileName(baseName, fileType), text).then(
    (uri) =>
      services.sharing.shareFile(uri, fileType).catch(() => onFailure('export.shareFailed', retry)),
    () => onFailure('storage.saveFailed', retry),
  );
}

/** Returns a function that writes a file and opens the share sheet. A failure offers Retry. */
export function useFileExport() {
  const { t } = useTranslation();
  const services = useServices();
  const { showToast } = useOverlays();

  function showFailure(messageKey, retry) {
    showToast({
      message: t(messageKey),
      isError: true,
      action: { label: t('common.retry'), onPress: retry },
    });
  }

  return (baseName, fileType, text) =>
    writeAndShare(services, { baseName, fileType, text }, showFailure);
}
