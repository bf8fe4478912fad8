import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../services';

// Changing this name orphans the data of every existing installation.
const DATABASE_NAME = 'fieldloom';

export function createKeyValueStorage(): KeyValueStorage {
  return createAsyncStorage(DATABASE_NAME);
}
