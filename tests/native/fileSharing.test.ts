import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { fileSharing } from '@/services/native/fileSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

it.each([
  ['M/V Sea Tern weekly', 'M-V-Sea-Tern-weekly.csv'],
  ['../Sjö "Tärna", II', 'Sjö-Tärna-II.csv'],
  ['???', 'daytank.csv'],
])('shares "%s" as %s', async (baseName, expectedName) => {
  await fileSharing.shareCsv(baseName, 'fuel_l');

  expect(decodeURIComponent(getSharedFile().name)).toBe(expectedName);
});

it('replaces an earlier export with the same name', async () => {
  await fileSharing.shareCsv('report', 'first and longer');

  await fileSharing.shareCsv('report', 'second');

  expect(await getSharedFile().text()).toBe('second');
});

it('shares the printed PDF under the given name', async () => {
  const printedFile = new File(Paths.cache, 'random.pdf');
  printedFile.write('%PDF');
  printToFileAsync.mockResolvedValue({ uri: printedFile.uri });

  await fileSharing.sharePdf('statement', '<h1>Statement</h1>');

  expect([getSharedFile().name, await getSharedFile().text()]).toEqual(['statement.pdf', '%PDF']);
});

it('deletes the files that it has shared', async () => {
  await fileSharing.shareCsv('report', 'fuel_l');

  await fileSharing.deleteSharedFiles();

  expect(getSharedFile().exists).toBe(false);
});

it('resolves when there is no shared file to delete', async () => {
  await fileSharing.deleteSharedFiles();

  await expect(fileSharing.deleteSharedFiles()).resolves.toBeUndefined();
});
