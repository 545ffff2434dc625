import { BYTES_PER_MEGABYTE } from '../constants/limits.js';
import { useServices } from '../context/AppContext.js';
import { createRefusal } from '../domain/refusals.js';

async function readPickedFile(files, maxBytes) {
  const file = await files.pickFile();
  if (file === null) {
    return {};
  }
  if (file.size > maxBytes) {
    return createRefusal('fileTooLarge', { maxMegabytes: maxBytes / BYTES_PER_MEGABYTE });
  }
  return { file: { name: file.name, bytes: await file.readBytes() } };
}

/** Returns a function that resolves to `{ file: { name, bytes } }`, a refusal, or `{}` on cancel. */
export function useFilePicker() {
  const { files } = useServices();
  return (maxBytes) => readPickedFile(files, maxBytes).catch(() => createRefusal('fileUnreadable'));
}
