import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { sanitizeFileName } from '@/utils/text/fileNames';
import type { FileSharing } from '../services';

const A4_SIZE_POINTS = { width: 595, height: 842 };

function getShareDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

function writeCacheFile(baseName: string, extension: string, content: string | Uint8Array): File {
  const directory = getShareDirectory();
  directory.create({ idempotent: true });
  const file = new File(directory, `${sanitizeFileName(baseName)}.${extension}`);
  file.create({ overwrite: true });
  file.write(content);
  return file;
}

export const fileSharing: FileSharing = {
  async shareCsv(baseName, content) {
    const file = writeCacheFile(baseName, 'csv', content);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },

  async sharePdf(baseName, html) {
    const { uri } = await printToFileAsync({ html, ...A4_SIZE_POINTS });
    // The printed file has a random name, which the recipient would see.
    const printedFile = new File(uri);
    const file = writeCacheFile(baseName, 'pdf', await printedFile.bytes());
    printedFile.delete();
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  async deleteSharedFiles() {
    const directory = getShareDirectory();
    if (directory.exists) directory.delete();
  },
};
