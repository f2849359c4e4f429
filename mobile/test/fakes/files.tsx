import { Text } from 'react-native';

import type { OutgoingFile, RemoteFile } from '@/device/files';
import type { PdfDocument, PdfPreviewProps } from '@/device/pdf';

export function createFakeFiles() {
  return {
    save: jest.fn(async (_file: OutgoingFile) => true),
    download: jest.fn(async (_file: RemoteFile) => true),
    share: jest.fn(async (_file: OutgoingFile) => undefined),
    removeTemporaryFiles: jest.fn(),
  };
}

/** The preview renders the HTML source as text. */
export function createFakePdf() {
  return {
    save: jest.fn(async (_document: PdfDocument) => true),
    share: jest.fn(async (_document: PdfDocument) => undefined),
    Preview: ({ html, label }: PdfPreviewProps) => <Text aria-label={label}>{html}</Text>,
  };
}
