import {
  errorCodes,
  isErrorWithCode,
  saveDocuments,
} from '@react-native-documents/picker';
import {Directory, File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';

import type {CachedFile, FileService} from 'src/services/platformServices';

// With a text type, Android appends ".txt", and WireGuard imports only ".conf".
const MIME_TYPE = 'application/octet-stream';

async function saveFile({uri, fileName}: CachedFile): Promise<string | null> {
  try {
    const [document] = await saveDocuments({
      sourceUris: [uri],
      fileName,
      mimeType: MIME_TYPE,
    });
    if (document.error) {
      throw new Error(`saveDocuments failed: ${document.error}`);
    }
    return document.name ?? fileName;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

export function createFileService(): FileService {
  const exportDirectory = new Directory(Paths.cache, 'exports');

  return {
    async writeCachedFile(fileName, text) {
      exportDirectory.create({idempotent: true});
      const file = new File(exportDirectory, fileName);
      file.create({overwrite: true});
      file.write(text);
      return {uri: file.uri, fileName};
    },
    async clearCachedFiles() {
      if (exportDirectory.exists) {
        exportDirectory.delete();
      }
    },
    saveFile,
    shareFile: ({uri}) => shareAsync(uri, {mimeType: MIME_TYPE}),
  };
}
