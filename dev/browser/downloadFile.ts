import type {ExportedFile} from 'dev/standIns/MemoryFileService';

/** A browser appends `.txt` to the name of a `text/plain` download. */
const MIME_TYPE = 'application/octet-stream';

export function downloadFile({fileName, text}: ExportedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], {type: MIME_TYPE}));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
