import type {CachedFile, FileService} from 'src/services/platformServices';
import type {Timer} from 'src/services/timer';

import {CallScript} from './CallScript';

export type ExportedFile = {fileName: string; text: string};

export class MemoryFileService implements FileService {
  readonly script: CallScript<keyof FileService>;
  /** The cache directory: text by file name. */
  readonly cachedFiles = new Map<string, string>();
  readonly savedFiles: ExportedFile[] = [];
  readonly sharedFiles: ExportedFile[] = [];
  /** What the owner does in the document picker; null cancels. */
  chooseFileName = (suggestedName: string): string | null => suggestedName;
  /** Receives each saved or shared file, for example to download it. */
  deliverFile = (_file: ExportedFile): void => {};

  constructor(timer: Timer) {
    this.script = new CallScript(timer);
  }

  async writeCachedFile(fileName: string, text: string): Promise<CachedFile> {
    await this.script.playCall('writeCachedFile');
    this.cachedFiles.set(fileName, text);
    return {uri: `memory:${fileName}`, fileName};
  }

  async clearCachedFiles(): Promise<void> {
    await this.script.playCall('clearCachedFiles');
    this.cachedFiles.clear();
  }

  async saveFile(file: CachedFile): Promise<string | null> {
    await this.script.playCall('saveFile');
    const fileName = this.chooseFileName(file.fileName);
    if (fileName !== null) {
      this.savedFiles.push(this.exportFile(file, fileName));
    }
    return fileName;
  }

  async shareFile(file: CachedFile): Promise<void> {
    await this.script.playCall('shareFile');
    this.sharedFiles.push(this.exportFile(file, file.fileName));
  }

  private exportFile(file: CachedFile, fileName: string): ExportedFile {
    const text = this.cachedFiles.get(file.fileName);
    if (text === undefined) {
      throw new Error(`${file.uri} is not in the cache`);
    }
    this.deliverFile({fileName, text});
    return {fileName, text};
  }
}
