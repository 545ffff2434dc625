import { createFailureSwitch } from './failureSwitch.js';

/** As on a device, a cancelled share is indistinguishable from a completed one. */
export function createFakeSharing() {
  const sharedFiles = [];
  const sharedTexts = [];
  const { setShouldFail, throwIfFailing } = createFailureSwitch();
  return {
    sharedFiles,
    sharedTexts,
    async shareFile(uri, format) {
      throwIfFailing('shareFile');
      sharedFiles.push({ uri, format });
    },
    async shareText(text) {
      throwIfFailing('shareText');
      sharedTexts.push(text);
    },
    setShouldFail,
  };
}
