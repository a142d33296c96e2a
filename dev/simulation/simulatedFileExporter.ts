import type { FileExporter } from '../../src/types/platform';

/** Sharing a file downloads it. */
export function createSimulatedFileExporter(): FileExporter {
  const downloadUrls: string[] = [];
  return {
    createFile(fileName) {
      const parts: string[] = [];
      return {
        append: (text) => void parts.push(text),
        async share({ mimeType }) {
          const link = document.createElement('a');
          link.download = fileName;
          link.href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
          downloadUrls.push(link.href);
          link.click();
        },
      };
    },
    deleteAllFiles: () => downloadUrls.splice(0).forEach((url) => URL.revokeObjectURL(url)),
  };
}
