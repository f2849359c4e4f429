import type { Files, OutgoingFile } from '@/device/files';

function downloadFile({ name, mimeType, content }: OutgoingFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

export const browserFiles: Files = {
  async save(file) {
    downloadFile(file);
    return true;
  },
  share: async (file) => downloadFile(file),
  removeTemporaryFiles: () => undefined,
};
