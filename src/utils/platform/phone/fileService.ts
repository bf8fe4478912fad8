import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { FileService, IncomingFile } from '../services';
import { readIncomingText } from './fileSystem';
import { createIncomingUrlSource } from './incomingUrls';

function createIncomingFile(url: string): IncomingFile {
  return { readText: maxByteCount => readIncomingText(url, maxByteCount) };
}

async function pickFile(): Promise<IncomingFile | null> {
  // Android's document providers report inconsistent MIME types for JSON.
  const type = Platform.OS === 'android' ? types.allFiles : types.json;
  try {
    const [document] = await pick({ mode: 'import', type });
    return createIncomingFile(document.uri);
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

export function createFileService(): FileService {
  const { subscribeToUrls } = createIncomingUrlSource();
  return {
    pickFile,
    subscribeToIncomingFiles: listener =>
      subscribeToUrls(url => listener(createIncomingFile(url))),
  };
}
