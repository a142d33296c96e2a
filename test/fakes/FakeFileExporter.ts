import type { FileExporter, FileType } from '../../src/types/platform';

export class FakeFileExporter implements FileExporter {
  /** Text by file name. */
  readonly files = new Map<string, string>();
  /** One entry for each time that the share sheet opened. */
  readonly sharedFiles: ({ fileName: string; text: string } & FileType)[] = [];
  isDiskFull = false;

  createFile(fileName: string) {
    this.files.set(fileName, '');
    const readText = () => {
      const text = this.files.get(fileName);
      if (text === undefined) throw new Error(`File does not exist: fileName=${fileName}`);
      return text;
    };
    return {
      append: (text: string) => {
        if (this.isDiskFull) throw new Error('ENOSPC: no space left on device');
        this.files.set(fileName, readText() + text);
      },
      share: async (fileType: FileType) => {
        this.sharedFiles.push({ fileName, text: readText(), ...fileType });
      },
    };
  }

  deleteAllFiles() {
    this.files.clear();
  }
}
