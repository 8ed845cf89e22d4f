import type { FileSharing } from '@/services/services';
import { sanitizeFileName } from '@/utils/text/fileNames';

function downloadFile(fileName: string, type: string, content: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type }));
  link.download = fileName;
  link.click();
}

/** A download stands in for the share sheet. A PDF arrives as its HTML source, ready to print. */
export const browserFileSharing: FileSharing = {
  shareCsv: async (baseName, content) =>
    downloadFile(`${sanitizeFileName(baseName)}.csv`, 'text/csv', content),
  sharePdf: async (baseName, html) =>
    downloadFile(`${sanitizeFileName(baseName)}.html`, 'text/html', html),
  // A download leaves no copy in the app.
  deleteSharedFiles: async () => {},
};
