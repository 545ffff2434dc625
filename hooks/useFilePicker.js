import { useServices } from '../context/AppContext.js';
import { createRefusal, createSizeRefusal } from '../domain/refusals.js';

async function readPickedFile(files, maxBytes) {
  const file = await files.pickFile();
  if (file === null) {
    return {};
  }
  if (file.size > maxBytes) {
    return createSizeRefusal(maxBytes);
  }
  return { file: { name: file.name, bytes: await file.readBytes() } };
}

/** Returns a function that resolves to `{ file: { name, bytes } }`, a refusal, or `{}` on cancel. */
export function useFilePicker() {
  const { files } = useServices();
  return (maxBytes) => readPickedFile(files, maxBytes).catch(() => createRefusal('fileUnreadable'));
}
