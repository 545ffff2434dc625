import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

const EXPORT_DIRECTORY_NAME = 'exports';

/** The cache directory into which expo-document-picker copies each picked file. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

/** expo-file-system leaves these unescaped in a uri, which Android's java.net.URI then rejects. */
const UNESCAPED_CHARACTER_PATTERN = /[[\]^|]/g;

async function writeExport(fileName, text) {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  const file = new File(directory, fileName.replace(UNESCAPED_CHARACTER_PATTERN, '_'));
  // Written as bytes, so that no native string conversion can drop a leading byte order mark.
  file.write(new TextEncoder().encode(text));
  return file.uri;
}

async function deleteExports() {
  for (const directoryName of [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
    const directory = new Directory(Paths.cache, directoryName);
    if (directory.exists) {
      directory.delete();
    }
  }
}

async function pickFile() {
  try {
    // File providers label CSV and JSON inconsistently, so a type filter would hide valid files.
    const { canceled, assets } = await getDocumentAsync({
      type: '*/*',
      copyToCacheDirectory: true,
    });
    if (canceled) {
      return null;
    }
    const file = new File(assets[0].uri);
    // The size comes from the copy, because an Android provider may report none.
    return { name: assets[0].name, size: file.size, readBytes: () => file.bytes() };
  } catch (error) {
    // The second call of a double tap counts as cancelled.
    if (error.code === 'ERR_PICKING_IN_PROGRESS') {
      return null;
    }
    throw error;
  }
}

export function createFiles() {
  return { writeExport, deleteExports, pickFile };
}
