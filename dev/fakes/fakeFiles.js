import { createFailureSwitch } from './failureSwitch.js';

function createPickedFile({ name, content, size, shouldFailRead }) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return {
    name,
    size: size ?? bytes.length,
    async readBytes() {
      if (shouldFailRead) {
        throw new Error(`readBytes: simulated failure for name=${name}`);
      }
      return bytes;
    },
  };
}

/** `exportedFiles` maps each uri that `writeExport` returned to its `{ fileName, text }`. */
export function createFakeFiles() {
  const exportedFiles = new Map();
  let pickedFile = null;
  const { setShouldFail, throwIfFailing } = createFailureSwitch();
  return {
    exportedFiles,
    async writeExport(fileName, text) {
      throwIfFailing('writeExport');
      const uri = `file:///cache/exports/${encodeURIComponent(fileName)}`;
      exportedFiles.set(uri, { fileName, text });
      return uri;
    },
    async deleteExports() {
      throwIfFailing('deleteExports');
      exportedFiles.clear();
    },
    async pickFile() {
      throwIfFailing('pickFile');
      return pickedFile;
    },
    /**
     * Sets the result of `pickFile`: null (cancelled), or `{ name, content, size?, shouldFailRead? }`
     * where `content` is a string or a Uint8Array.
     */
    setPickedFile(file) {
      pickedFile = file && createPickedFile(file);
    },
    setShouldFail,
  };
}
