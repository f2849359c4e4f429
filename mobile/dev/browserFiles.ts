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
  async download({ name, url, headers }) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
    downloadFile({ name, mimeType: 'application/octet-stream', content: await response.text() });
    return true;
  },
  share: async (file) => downloadFile(file),
  removeTemporaryFiles: () => undefined,
};
