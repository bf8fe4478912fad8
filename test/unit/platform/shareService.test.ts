import { nativeFileSystem, nativeShare } from './nativeModuleMocks';
import { Platform } from 'react-native';
import { shareService } from '../../../src/utils/platform/phone/shareService';
import type { OutgoingFile } from '../../../src/utils/platform/services';

const CACHE_DIRECTORY = nativeFileSystem.RNFSCachesDirectoryPath;

const sceneFile: OutgoingFile = {
  fileName: 'Lab α.efield.json',
  mimeType: 'application/json',
  content: '{"name":"Lab α"}',
  encoding: 'utf8',
};

const imageFile: OutgoingFile = {
  fileName: 'Dipole.png',
  mimeType: 'image/png',
  content: 'iVBORw0KGgo=',
  encoding: 'base64',
};

function getShareOptions() {
  return nativeShare.open.mock.calls[0][0];
}

beforeEach(() => {
  nativeFileSystem.writeFile.mockResolvedValue(null);
  nativeShare.open.mockResolvedValue({ success: true, message: '' });
});

test.each([sceneFile, imageFile])(
  'writes $encoding content to the internal cache',
  async file => {
    await shareService.shareFile(file);

    const [path, base64Content] = nativeFileSystem.writeFile.mock.calls[0];
    expect(path).toBe(`${CACHE_DIRECTORY}/${file.fileName}`);
    expect(base64Content).toBe(
      Buffer.from(file.content, file.encoding).toString('base64'),
    );
  },
);

test('shares one percent-encoded URL with its MIME type on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await shareService.shareFile(sceneFile);

  expect(getShareOptions()).toStrictEqual({
    url: `file://${CACHE_DIRECTORY}/Lab%20%CE%B1.efield.json`,
    type: 'application/json',
    failOnCancel: false,
  });
});

test('shares one percent-encoded URL on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await shareService.shareFile(sceneFile);

  expect(getShareOptions().urls).toEqual([
    `file://${CACHE_DIRECTORY}/Lab%20%CE%B1.efield.json`,
  ]);
});

test('excludes the photo library activity on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await shareService.shareFile(imageFile);

  expect(getShareOptions().excludedActivityTypes).toEqual([
    'com.apple.UIKit.activity.SaveToCameraRoll',
  ]);
});

test('resolves when the user cancels the share sheet', async () => {
  nativeShare.open.mockResolvedValue({ success: false, message: 'CANCELED' });

  await expect(shareService.shareFile(imageFile)).resolves.toBeUndefined();
});

test('keeps the file after the share sheet closes', async () => {
  await shareService.shareFile(imageFile);

  expect(nativeFileSystem.unlink).not.toHaveBeenCalled();
});

test('rejects without opening the share sheet when the write fails', async () => {
  nativeFileSystem.writeFile.mockRejectedValue(new Error('ENOSPC'));

  await expect(shareService.shareFile(imageFile)).rejects.toThrow('ENOSPC');
  expect(nativeShare.open).not.toHaveBeenCalled();
});

test('rejects when the share activity fails', async () => {
  nativeShare.open.mockRejectedValue(new Error('activityError'));

  await expect(shareService.shareFile(imageFile)).rejects.toThrow(
    'activityError',
  );
});
