import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { Directory, fileContents } from '@test/fakes/expoFileSystem';

import { nativeFiles } from './files';
import { nativePdf } from './pdf';

jest.mock('expo-file-system', () => jest.requireActual('@test/fakes/expoFileSystem'));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const document = { name: 'plan.pdf', html: '<h1>Plan</h1>' };
const PDF_CONTENT = Uint8Array.from(Buffer.from('%PDF'));
const PRINT_RESULT = {
  uri: 'file:///cache/Print/1.pdf',
  numberOfPages: 1,
  base64: Buffer.from(PDF_CONTENT).toString('base64'),
};

beforeEach(() => {
  fileContents.clear();
  Directory.pickDirectoryAsync.mockResolvedValue(new Directory('file:///documents'));
  jest.mocked(printToFileAsync).mockImplementation(async () => {
    fileContents.set(PRINT_RESULT.uri, PDF_CONTENT);
    return PRINT_RESULT;
  });
});

test('the share sheet receives an existing local PDF', async () => {
  let sharedFile;
  jest.mocked(shareAsync).mockImplementationOnce(async (uri, options) => {
    sharedFile = { uri, content: fileContents.get(uri), ...options };
  });

  await nativePdf.share(document);

  expect(sharedFile).toEqual({
    uri: 'file:///cache/outgoing/plan.pdf',
    content: PDF_CONTENT,
    mimeType: 'application/pdf',
  });
});

test('the shared file outlives the share sheet only on Android', async () => {
  await nativePdf.share(document);

  expect(fileContents.size).toBe(Platform.OS === 'android' ? 1 : 0);
});

test('removeTemporaryFiles leaves no file after a share', async () => {
  await nativePdf.share(document);

  nativeFiles.removeTemporaryFiles();

  expect(fileContents.size).toBe(0);
});

test.each(['ImagePicker', 'ImageManipulator', 'Print'])(
  'removeTemporaryFiles deletes what a terminated process left in %s',
  (directoryName) => {
    fileContents.set(`file:///cache/${directoryName}/file`, 'unencrypted content');

    nativeFiles.removeTemporaryFiles();

    expect(fileContents.size).toBe(0);
  },
);

test('the page is US Letter with the margins that iOS needs', async () => {
  await nativePdf.share(document);

  expect(printToFileAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({
      html: document.html,
      width: 612,
      height: 792,
      margins: { top: 46, right: 46, bottom: 46, left: 46 },
    }),
  );
});

test('the printed text does not follow the system font size', async () => {
  await nativePdf.share(document);

  expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining({ textZoom: 100 }));
});

test('a PDF is saved although the printed file is inaccessible', async () => {
  jest.mocked(printToFileAsync).mockResolvedValueOnce(PRINT_RESULT);

  await nativePdf.save(document);

  expect(fileContents.get('file:///documents/plan.pdf')).toEqual(PDF_CONTENT);
});

test('saving twice writes two files and no temporary one', async () => {
  await nativePdf.save(document);
  await nativePdf.save(document);

  expect(Object.fromEntries(fileContents)).toEqual({
    'file:///documents/plan.pdf': PDF_CONTENT,
    'file:///documents/plan-2.pdf': PDF_CONTENT,
  });
});

test('cancelling the directory picker resolves to false', async () => {
  const code = Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
  Directory.pickDirectoryAsync.mockRejectedValue({ code });

  await expect(nativePdf.save(document)).resolves.toBe(false);
});

test('any other picker failure rejects', async () => {
  Directory.pickDirectoryAsync.mockRejectedValue(new Error('no activity'));

  await expect(nativePdf.save(document)).rejects.toThrow('no activity');
});
