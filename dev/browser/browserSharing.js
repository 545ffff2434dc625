import { setStringAsync } from 'expo-clipboard';

import { createFakeSharing } from '../fakes/index.js';

function downloadFile({ fileName, text }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text]));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** The fake, which also downloads a shared file from `exportedFiles` and copies shared text. */
export function createBrowserSharing(exportedFiles) {
  const fakeSharing = createFakeSharing();
  return {
    ...fakeSharing,
    async shareFile(uri, format) {
      await fakeSharing.shareFile(uri, format);
      downloadFile(exportedFiles.get(uri));
    },
    async shareText(text) {
      await fakeSharing.shareText(text);
      await setStringAsync(text);
    },
  };
}
