import { createFakeFiles } from '../fakes/index.js';

function openFileDialog() {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const [file] = input.files;
      resolve({
        name: file.name,
        size: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      });
    });
    input.click();
  });
}

/** The fake, which opens the browser's file dialog unless `setPickedFile` has supplied a file. */
export function createBrowserFiles() {
  const fakeFiles = createFakeFiles();
  return { ...fakeFiles, pickFile: async () => (await fakeFiles.pickFile()) ?? openFileDialog() };
}
