import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import { createFiles } from '../../services/files.js';

// expo-file-system runs on the in-memory native module that it ships for jest-expo.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const files = createFiles();

function createCacheFile(directoryName, fileName, text) {
  const directory = new Directory(Paths.cache, directoryName);
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  file.write(text);
  return file;
}

/** Makes the picker return a cache copy without a size, as an Android provider may. */
function mockPickedFile(name, text) {
  const { uri } = createCacheFile('DocumentPicker', 'copy.csv', text);
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ name, uri }] });
}

describe('writeExport', () => {
  it('writes into the cache directory under the given name', async () => {
    const uri = await files.writeExport('週二 #1.csv', 'name');
    expect(decodeURIComponent(uri)).toBe(`${Paths.cache.uri}exports/週二 #1.csv`);
  });

  it('writes UTF-8 and keeps a byte order mark', async () => {
    const uri = await files.writeExport('players.csv', '\uFEFF輪');
    expect([...(await new File(uri).bytes())]).toEqual([0xef, 0xbb, 0xbf, 0xe8, 0xbc, 0xaa]);
  });

  it('overwrites an earlier export of the same name', async () => {
    await files.writeExport('players.csv', 'first export');
    const uri = await files.writeExport('players.csv', 'second');
    await expect(new File(uri).text()).resolves.toBe('second');
  });

  it('replaces the characters that Android rejects in a file uri', async () => {
    const uri = await files.writeExport('[A]^B|C.csv', 'name');
    expect(new File(uri).name).toBe('_A__B_C.csv');
  });

  it('rejects when the write fails', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
      throw new Error('No space left on device');
    });
    await expect(files.writeExport('players.csv', 'name')).rejects.toThrow('No space left');
  });
});

describe('deleteExports', () => {
  it('deletes exported files', async () => {
    const uri = await files.writeExport('players.csv', 'name');
    await files.deleteExports();
    expect(new File(uri).exists).toBe(false);
  });

  it("deletes the picker's copies", async () => {
    const copy = createCacheFile('DocumentPicker', 'copy.csv', 'name');
    await files.deleteExports();
    expect(copy.exists).toBe(false);
  });

  it('keeps other cache files', async () => {
    const otherFile = createCacheFile('fonts', 'icons.ttf', 'glyphs');
    await files.deleteExports();
    expect(otherFile.exists).toBe(true);
  });

  it('resolves when there is nothing to delete', async () => {
    await files.deleteExports();
    await expect(files.deleteExports()).resolves.toBeUndefined();
  });
});

describe('pickFile', () => {
  it('offers every file type', async () => {
    mockPickedFile('roster.csv', 'Ann');
    await files.pickFile();
    expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: true });
  });

  it('returns the original name and the size in bytes', async () => {
    mockPickedFile('roster.csv', '小明');
    await expect(files.pickFile()).resolves.toMatchObject({ name: 'roster.csv', size: 6 });
  });

  it('reads the bytes of the file', async () => {
    mockPickedFile('roster.csv', 'Ann');
    const pickedFile = await files.pickFile();
    expect([...(await pickedFile.readBytes())]).toEqual([0x41, 0x6e, 0x6e]);
  });

  it('resolves to null when cancelled', async () => {
    getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
    await expect(files.pickFile()).resolves.toBeNull();
  });

  it('resolves to null when a picker is already open', async () => {
    getDocumentAsync.mockRejectedValueOnce({ code: 'ERR_PICKING_IN_PROGRESS' });
    await expect(files.pickFile()).resolves.toBeNull();
  });

  it('rejects on any other failure', async () => {
    getDocumentAsync.mockRejectedValueOnce(new Error('Failed to read the selected document'));
    await expect(files.pickFile()).rejects.toThrow('Failed to read');
  });
});
