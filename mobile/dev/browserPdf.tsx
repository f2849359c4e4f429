import type { ReactElement } from 'react';

import type { Pdf, PdfDocument, PdfPreviewProps } from '@/device/pdf';

/** Opens the document in a new tab with the print dialog, which can save it as a PDF. */
function printDocument({ html }: PdfDocument): void {
  const tab = window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
  if (!tab) throw new Error('window.open was blocked by the browser');
  tab.addEventListener('load', () => tab.print());
}

function FramePreview({ html, label }: PdfPreviewProps): ReactElement {
  return <iframe title={label} srcDoc={html} style={{ flex: 1, border: 0 }} />;
}

export const browserPdf: Pdf = {
  async save(document) {
    printDocument(document);
    return true;
  },
  share: async (document) => printDocument(document),
  Preview: FramePreview,
};
