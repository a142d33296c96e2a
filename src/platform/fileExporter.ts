import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileExporter } from '../types/platform';

const EXPORT_DIRECTORY_NAME = 'exports';

/** Writes to the cache directory, which is not backed up and needs no permission. */
export function createFileExporter(): FileExporter {
  return {
    createFile(fileName) {
      const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
      file.create({ intermediates: true, overwrite: true });
      return {
        append: (text) => file.write(text, { append: true }),
        share: ({ mimeType, uti }) => shareAsync(file.uri, { mimeType, UTI: uti }),
      };
    },

    deleteAllFiles() {
      const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
      if (directory.exists) directory.delete();
    },
  };
}
