import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../../../src/utils/platform/services';

/** The library's web build uses IndexedDB, with one transaction per batch. */
export const browserStorage: KeyValueStorage = createAsyncStorage('fieldloom');
