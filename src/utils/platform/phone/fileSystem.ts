import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import type { OutgoingFile } from '../services';

/** Writes `file` to the internal cache and resolves to its `file://` URL. */
export async function writeCacheFile(file: OutgoingFile): Promise<string> {
  const path = `${RNFS.CachesDirectoryPath}/${file.fileName}`;
  await RNFS.writeFile(path, file.content, file.encoding);
  return `file://${encodeURI(path)}`;
}

/** Resolves to null when the file is larger than `maxByteCount`. */
export function readIncomingText(
  url: string,
  maxByteCount: number,
): Promise<string | null> {
  return Platform.OS === 'android'
    ? readAndroidText(url, maxByteCount)
    : readIosText(url, maxByteCount);
}

async function readAndroidText(
  contentUri: string,
  maxByteCount: number,
): Promise<string | null> {
  // `stat` fails for a content URI that has no file path, so probe for one byte
  // past the limit. `read` resolves to '' at the end of the stream.
  const excessByte = await RNFS.read(contentUri, 1, maxByteCount, 'base64');
  return excessByte === '' ? RNFS.readFile(contentUri, 'utf8') : null;
}

async function readIosText(
  fileUrl: string,
  maxByteCount: number,
): Promise<string | null> {
  const path = decodeURIComponent(fileUrl.replace(/^file:\/\//, ''));
  try {
    // `read` always throws on iOS: the new architecture's interop layer cannot
    // convert its `NSInteger *` parameters.
    const { size } = await RNFS.stat(path);
    return size <= maxByteCount ? await RNFS.readFile(path, 'utf8') : null;
  } finally {
    await deleteIfInboxCopy(path);
  }
}

/** iOS copies each opened or picked file into the app's container. */
async function deleteIfInboxCopy(path: string): Promise<void> {
  const inboxDirectories = [
    `${RNFS.DocumentDirectoryPath}/Inbox/`,
    RNFS.TemporaryDirectoryPath,
  ];
  // Not `startsWith`: iOS reports the same directory as /var and /private/var.
  if (!inboxDirectories.some(directory => path.includes(directory))) {
    return;
  }
  try {
    await RNFS.unlink(path);
  } catch (error) {
    // A leftover copy must not fail the import.
    console.warn(`Failed to delete the inbox copy at ${path}`, error);
  }
}
