import {
  CONTAINER_DIRECTORY,
  mockFileContent,
  nativeFileSystem,
} from './nativeModuleMocks';
import { Platform } from 'react-native';
import { readIncomingText } from '../../../src/utils/platform/phone/fileSystem';

const MAX_BYTE_COUNT = 16;
const CONTENT_URI = 'content://downloads/document/msf%3A31';
const INBOX_DIRECTORY = `/private${CONTAINER_DIRECTORY}/Documents/Inbox`;
const INBOX_URL = `file://${INBOX_DIRECTORY}/scene.json`;

describe.each([
  ['android', CONTENT_URI],
  ['ios', INBOX_URL],
] as const)('readIncomingText on %s', (platform, url) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  test.each([
    ['multi-byte UTF-8', 'q₁ = −2 ⚡'],
    ['an empty file', ''],
    ['a byte-order mark, which is left to the parser', '\uFEFF{}'],
    ['a file of exactly maxByteCount', 'a'.repeat(MAX_BYTE_COUNT)],
  ])('decodes %s', async (_description, content) => {
    mockFileContent(content);

    await expect(readIncomingText(url, MAX_BYTE_COUNT)).resolves.toBe(content);
  });

  test('resolves to null without a full read above maxByteCount', async () => {
    mockFileContent('a'.repeat(MAX_BYTE_COUNT + 1));

    await expect(readIncomingText(url, MAX_BYTE_COUNT)).resolves.toBeNull();
    expect(nativeFileSystem.readFile).not.toHaveBeenCalled();
  });

  test('rejects invalid UTF-8', async () => {
    mockFileContent(Buffer.from([0xff, 0xfe]));

    await expect(readIncomingText(url, MAX_BYTE_COUNT)).rejects.toThrow(
      'Invalid UTF-8',
    );
  });

  test('rejects when the native read fails', async () => {
    mockFileContent('{}');
    nativeFileSystem.readFile.mockRejectedValue(new Error('ENOENT'));

    await expect(readIncomingText(url, MAX_BYTE_COUNT)).rejects.toThrow(
      'ENOENT',
    );
  });
});

describe('an Android content URI', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    mockFileContent('{}');
  });

  test('keeps its percent-encoding', async () => {
    await readIncomingText(CONTENT_URI, MAX_BYTE_COUNT);

    expect(nativeFileSystem.readFile).toHaveBeenCalledWith(CONTENT_URI);
  });

  test('is not passed to stat, which needs a file path', async () => {
    await readIncomingText(CONTENT_URI, MAX_BYTE_COUNT);

    expect(nativeFileSystem.stat).not.toHaveBeenCalled();
  });
});

describe('an iOS file URL', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    mockFileContent('{}');
  });

  test('is decoded to a plain path', async () => {
    await readIncomingText(
      `file://${INBOX_DIRECTORY}/Lab%20%231.json`,
      MAX_BYTE_COUNT,
    );

    expect(nativeFileSystem.readFile).toHaveBeenCalledWith(
      `${INBOX_DIRECTORY}/Lab #1.json`,
    );
  });

  test('is not passed to read, which the interop layer rejects', async () => {
    await readIncomingText(INBOX_URL, MAX_BYTE_COUNT);

    expect(nativeFileSystem.read).not.toHaveBeenCalled();
  });

  test.each([
    ['an opened file', `${INBOX_DIRECTORY}/scene.json`],
    [
      'a picked file',
      `/private${CONTAINER_DIRECTORY}/tmp/app.fieldloom-Inbox/scene.json`,
    ],
  ])('is deleted when it is the copy of %s', async (_description, path) => {
    await readIncomingText(`file://${path}`, MAX_BYTE_COUNT);

    expect(nativeFileSystem.unlink).toHaveBeenCalledWith(path);
  });

  test('is deleted when the copy exceeds maxByteCount', async () => {
    mockFileContent('a'.repeat(MAX_BYTE_COUNT + 1));

    await readIncomingText(INBOX_URL, MAX_BYTE_COUNT);

    expect(nativeFileSystem.unlink).toHaveBeenCalledTimes(1);
  });

  test('is not deleted when it is outside the app container', async () => {
    await readIncomingText(
      'file:///private/var/mobile/CloudDocs/Documents/Inbox/scene.json',
      MAX_BYTE_COUNT,
    );

    expect(nativeFileSystem.unlink).not.toHaveBeenCalled();
  });

  test('is still read when the deletion fails', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    nativeFileSystem.unlink.mockRejectedValue(new Error('EPERM'));

    await expect(readIncomingText(INBOX_URL, MAX_BYTE_COUNT)).resolves.toBe(
      '{}',
    );
  });
});
