import {
  mockFileContent,
  nativeDocumentPicker,
  nativeFileSystem,
} from './nativeModuleMocks';
import { types } from '@react-native-documents/picker';
import { Linking, Platform } from 'react-native';
import { createFileService } from '../../../src/utils/platform/phone/fileService';
import type { IncomingFile } from '../../../src/utils/platform/services';

const MAX_BYTE_COUNT = 16;
const FILE_PATH = '/documents/scene.json';
const FILE_URL = `file://${FILE_PATH}`;

function createNativeError(code: string) {
  return Object.assign(new Error(code), { code });
}

beforeEach(() => {
  mockFileContent('{}');
  nativeDocumentPicker.pick.mockResolvedValue([
    { uri: FILE_URL, type: 'application/json' },
  ]);
});

test('pickFile resolves to the picked file', async () => {
  const file = await createFileService().pickFile();

  await expect(file?.readText(MAX_BYTE_COUNT)).resolves.toBe('{}');
  expect(nativeFileSystem.readFile).toHaveBeenCalledWith(FILE_PATH);
});

test.each([
  ['android', 'allFiles'],
  ['ios', 'json'],
] as const)(
  'pickFile on %s imports one file of type %s',
  async (platform, typeName) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await createFileService().pickFile();

    expect(nativeDocumentPicker.pick).toHaveBeenCalledWith(
      expect.objectContaining({
        mode: 'import',
        allowMultiSelection: false,
        type: [types[typeName]],
      }),
    );
  },
);

test('pickFile resolves to null when the user cancels', async () => {
  nativeDocumentPicker.pick.mockRejectedValue(
    createNativeError('OPERATION_CANCELED'),
  );

  await expect(createFileService().pickFile()).resolves.toBeNull();
});

test('pickFile rejects on any other picker error', async () => {
  nativeDocumentPicker.pick.mockRejectedValue(
    createNativeError('NULL_PRESENTER'),
  );

  await expect(createFileService().pickFile()).rejects.toThrow(
    'NULL_PRESENTER',
  );
});

test('subscribeToIncomingFiles reports the file at an incoming URL', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(FILE_URL);

  const file = await new Promise<IncomingFile>(resolve =>
    createFileService().subscribeToIncomingFiles(resolve),
  );

  await expect(file.readText(MAX_BYTE_COUNT)).resolves.toBe('{}');
  expect(nativeFileSystem.readFile).toHaveBeenCalledWith(FILE_PATH);
});
