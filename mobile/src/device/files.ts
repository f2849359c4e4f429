import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

export interface OutgoingFile {
  /** The file name, with its extension. */
  name: string;
  mimeType: string;
  content: string | Uint8Array<ArrayBuffer>;
}

export interface RemoteFile {
  name: string;
  url: string;
  headers: Record<string, string>;
}

export interface Files {
  /** Writes `file` to a directory that the user picks. Resolves to false on cancellation. */
  save(file: OutgoingFile): Promise<boolean>;
  /** As `save`, for a response that may not fit in memory. Rejects on a status other than 2xx. */
  download(file: RemoteFile): Promise<boolean>;
  /** Opens the share sheet. The system does not report whether the user sent the file. */
  share(file: OutgoingFile): Promise<void>;
  /** Deletes the unencrypted files that sharing, printing or the photo picker left in the cache. */
  removeTemporaryFiles(): void;
}

const OUTGOING_DIRECTORY_NAME = 'outgoing';
/** Expo's modules write here. A file remains if the process ends before the app consumes it. */
const EXPO_DIRECTORY_NAMES = ['ImageManipulator', 'ImagePicker', 'Print'];

/** The codes for iOS and Android, in that order. */
const CANCELLATION_CODES: unknown[] = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (CANCELLATION_CODES.includes((error as { code?: unknown }).code)) return null;
    throw error;
  }
}

/** Returns `name`, numbered if `directory` holds such a file: iOS refuses to create it twice. */
function getUnusedName(directory: Directory, name: string): string {
  const existingNames = new Set(directory.list().map((entry) => entry.name));
  let candidate = name;
  for (let copyNumber = 2; existingNames.has(candidate); copyNumber += 1) {
    candidate = name.replace(/(\.\w+)?$/, `-${copyNumber}$1`);
  }
  return candidate;
}

function getTemporaryDirectory(): Directory {
  return new Directory(Paths.cache, OUTGOING_DIRECTORY_NAME);
}

function removeTemporaryFiles(): void {
  for (const name of [OUTGOING_DIRECTORY_NAME, ...EXPO_DIRECTORY_NAMES]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}

export const nativeFiles: Files = {
  async save({ name, mimeType, content }) {
    const directory = await pickDirectory();
    if (!directory) return false;
    await directory.createFile(getUnusedName(directory, name), mimeType).write(content);
    return true;
  },

  async download({ name, url, headers }) {
    const directory = await pickDirectory();
    if (!directory) return false;
    // Downloaded to the cache first, so that a failure leaves no partial file in `directory`.
    getTemporaryDirectory().create({ idempotent: true });
    const file = new File(getTemporaryDirectory(), getUnusedName(directory, name));
    try {
      await File.downloadFileAsync(url, file, { headers, idempotent: true });
      await file.copy(directory);
    } finally {
      if (file.exists) file.delete();
    }
    return true;
  },

  async share({ name, mimeType, content }) {
    const directory = getTemporaryDirectory();
    directory.create({ idempotent: true });
    const file = new File(directory, getUnusedName(directory, name));
    file.create();
    await file.write(content);
    await shareAsync(file.uri, { mimeType });
    // On Android, the receiving app may read the file after shareAsync resolves.
    if (Platform.OS === 'ios') removeTemporaryFiles();
  },

  removeTemporaryFiles,
};
