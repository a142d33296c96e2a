/** Runs on the in-memory file system that expo-file-system provides to Jest. */
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createFileExporter } from '../../src/platform/fileExporter';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

const CSV_TYPE = { mimeType: 'text/csv', uti: 'public.comma-separated-values-text' };

beforeEach(() => createFileExporter().deleteAllFiles());

async function shareChunks(chunks: string[], fileName = 'survey.csv') {
  const exportFile = createFileExporter().createFile(fileName);
  chunks.forEach((chunk) => exportFile.append(chunk));
  await exportFile.share(CSV_TYPE);
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

it('shares the appended chunks as one UTF-8 file', async () => {
  expect((await shareChunks(['a,°\n', 'b,µ\n'])).textSync()).toBe('a,°\nb,µ\n');
});

it('passes the MIME type and the UTI to the share sheet', async () => {
  await shareChunks(['a']);
  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/survey\.csv$/), {
    mimeType: CSV_TYPE.mimeType,
    UTI: CSV_TYPE.uti,
  });
});

it('replaces an earlier file of the same name', async () => {
  await shareChunks(['old']);
  expect((await shareChunks(['new'])).textSync()).toBe('new');
});

it('keeps the file after the share sheet closes, because the receiver reads it later', async () => {
  expect((await shareChunks(['a'])).exists).toBe(true);
});

it('deletes its own files and no others', async () => {
  const exportedFile = await shareChunks(['a']);
  const otherFile = new File(Paths.cache, 'other.txt');
  otherFile.create();
  createFileExporter().deleteAllFiles();
  expect([exportedFile.exists, otherFile.exists]).toEqual([false, true]);
});

it('passes on a rejection of the share sheet', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('ERR_SHARING_IN_PROGRESS'));
  await expect(shareChunks(['a'])).rejects.toThrow('ERR_SHARING_IN_PROGRESS');
});
