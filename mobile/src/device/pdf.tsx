import { toByteArray } from 'base64-js';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import type { ComponentType, ReactElement } from 'react';
import { WebView } from 'react-native-webview';

import { PAGE_MARGIN_POINTS } from '@/domain/planDocument/stylesheet';

import { nativeFiles, type OutgoingFile } from './files';

export interface PdfDocument {
  /** The file name, with its extension. */
  name: string;
  html: string;
}

export interface PdfPreviewProps {
  html: string;
  /** The accessible name. */
  label: string;
}

export interface Pdf {
  /** Resolves to false when the user cancels the directory picker. */
  save(document: PdfDocument): Promise<boolean>;
  share(document: PdfDocument): Promise<void>;
  /** Fills its parent with the document as one scrolling page. */
  Preview: ComponentType<PdfPreviewProps>;
}

const US_LETTER_POINTS = { width: 612, height: 792 };

// iOS ignores the stylesheet's @page margins, and Android ignores this option.
const MARGINS = {
  top: PAGE_MARGIN_POINTS,
  right: PAGE_MARGIN_POINTS,
  bottom: PAGE_MARGIN_POINTS,
  left: PAGE_MARGIN_POINTS,
};

async function renderPdf({ name, html }: PdfDocument): Promise<OutgoingFile> {
  const { uri, base64 } = await printToFileAsync({
    html,
    ...US_LETTER_POINTS,
    margins: MARGINS,
    // Android's WebView would otherwise scale the printed text by the system font size.
    textZoom: 100,
    // In Expo Go on Android, `uri` lies outside the directories that the app may access.
    base64: true,
  });
  const printedFile = new File(uri);
  if (printedFile.exists) printedFile.delete();
  if (!base64) throw new Error('printToFileAsync returned no base64 content');
  return { name, mimeType: 'application/pdf', content: new Uint8Array(toByteArray(base64)) };
}

function WebViewPreview({ html, label }: PdfPreviewProps): ReactElement {
  return (
    <WebView
      accessibilityLabel={label}
      source={{ html }}
      originWhitelist={['*']}
      javaScriptEnabled={false}
      dataDetectorTypes={['none']}
      cacheEnabled={false}
      nestedScrollEnabled
    />
  );
}

export const nativePdf: Pdf = {
  save: async (document) => nativeFiles.save(await renderPdf(document)),
  share: async (document) => nativeFiles.share(await renderPdf(document)),
  Preview: WebViewPreview,
};
