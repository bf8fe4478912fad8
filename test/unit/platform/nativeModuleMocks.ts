/**
 * Mocks of the libraries' native modules, so that tests run the libraries' own
 * JavaScript. Import this file first: each library binds its module on load.
 */
import { NativeModules } from 'react-native';

export const CONTAINER_DIRECTORY = '/var/mobile/Containers/Data/Application/A1';

export const nativeFileSystem = {
  RNFSCachesDirectoryPath: `${CONTAINER_DIRECTORY}/Library/Caches`,
  RNFSDocumentDirectoryPath: `${CONTAINER_DIRECTORY}/Documents`,
  RNFSTemporaryDirectoryPath: `/private${CONTAINER_DIRECTORY}/tmp/`,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  read: jest.fn(),
  readFile: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
};

export const nativeShare = {
  getConstants: () => ({}),
  isBase64File: async (url: string) => url.startsWith('data:'),
  open: jest.fn(),
};

export const nativeStorage = {
  getKeys: jest.fn(),
  getValues: jest.fn(),
  removeValues: jest.fn(),
  setValues: jest.fn(),
};

export const nativeDocumentPicker = { pick: jest.fn() };

export const nativeViewShot = { captureRef: jest.fn() };

Object.assign(NativeModules, {
  RNAsyncStorage: nativeStorage,
  RNDocumentPicker: nativeDocumentPicker,
  RNFSManager: nativeFileSystem,
  RNShare: nativeShare,
  RNViewShot: nativeViewShot,
});

/** Makes every path of `nativeFileSystem` a deletable file with `content`. */
export function mockFileContent(content: string | Buffer) {
  const bytes = Buffer.from(content);
  nativeFileSystem.stat.mockResolvedValue({ size: bytes.length });
  nativeFileSystem.readFile.mockResolvedValue(bytes.toString('base64'));
  nativeFileSystem.read.mockImplementation(async (_path, length, position) =>
    bytes.subarray(position, position + length).toString('base64'),
  );
  nativeFileSystem.unlink.mockResolvedValue(null);
}

afterEach(() => {
  jest.resetAllMocks();
  jest.restoreAllMocks();
});
