import {saveDocuments} from '@react-native-documents/picker';
import {File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';

import {createFileService} from 'src/services/android/createFileService';

jest.mock('expo-sharing', () => ({shareAsync: jest.fn()}));
jest.mock('@react-native-documents/picker', () => ({
  saveDocuments: jest.fn(),
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: (error: object) => 'code' in error,
}));

const files = createFileService();
const cachedFile = {uri: 'file:///cache/Laptop.conf', fileName: 'Laptop.conf'};

function resolveSave(name: string | null, error: string | null = null) {
  jest
    .mocked(saveDocuments)
    .mockResolvedValue([{uri: 'content://document/1', name, error}]);
}

function rejectSave(code: string) {
  jest
    .mocked(saveDocuments)
    .mockRejectedValue(Object.assign(new Error(code), {code}));
}

describe('the cache', () => {
  test('holds the text under the given file name', async () => {
    const {uri} = await files.writeCachedFile('Laptop.conf', '[Interface]\n');
    expect(uri).toBe(`${Paths.cache.uri}exports/Laptop.conf`);
    expect(await new File(uri).text()).toBe('[Interface]\n');
  });

  test('replaces a file of the same name', async () => {
    await files.writeCachedFile('Laptop.conf', 'a longer, earlier text');
    const {uri} = await files.writeCachedFile('Laptop.conf', 'new');
    expect(await new File(uri).text()).toBe('new');
  });

  test('is cleared of the files of an earlier launch', async () => {
    const {uri} = await files.writeCachedFile('Laptop.conf', 'text');
    await createFileService().clearCachedFiles();
    expect(new File(uri).exists).toBe(false);
  });

  test('can be cleared when it is empty', async () => {
    await files.clearCachedFiles();
    await expect(files.clearCachedFiles()).resolves.toBeUndefined();
  });
});

describe('saving', () => {
  test('uses a type to which Android appends no extension', async () => {
    resolveSave('Laptop.conf');
    await files.saveFile(cachedFile);
    expect(saveDocuments).toHaveBeenLastCalledWith({
      sourceUris: [cachedFile.uri],
      fileName: 'Laptop.conf',
      mimeType: 'application/octet-stream',
    });
  });

  test('resolves the name that Android chose', async () => {
    resolveSave('Laptop (1).conf');
    expect(await files.saveFile(cachedFile)).toBe('Laptop (1).conf');
  });

  test('does not report a save without a name as cancelled', async () => {
    resolveSave(null);
    expect(await files.saveFile(cachedFile)).toBe('Laptop.conf');
  });

  test('resolves null when the owner cancels', async () => {
    rejectSave('OPERATION_CANCELED');
    expect(await files.saveFile(cachedFile)).toBeNull();
  });

  test('rejects when the picker cannot open', async () => {
    rejectSave('UNABLE_TO_OPEN_FILE_TYPE');
    await expect(files.saveFile(cachedFile)).rejects.toThrow('UNABLE_TO_OPEN');
  });

  test('rejects when the picker resolves with a write error', async () => {
    resolveSave('Laptop.conf', 'No data was copied');
    await expect(files.saveFile(cachedFile)).rejects.toThrow('No data');
  });
});

test('shares a file as application/octet-stream', async () => {
  await files.shareFile(cachedFile);
  expect(shareAsync).toHaveBeenCalledWith(cachedFile.uri, {
    mimeType: 'application/octet-stream',
  });
});
