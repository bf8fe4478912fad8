import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../../../src/utils/platform/services';

// The library's web build uses IndexedDB, which aborts a write when the page
// unloads. Each batch is journalled synchronously and replayed at start-up.
const JOURNAL_KEY = 'fieldloom:journal';

const database = createAsyncStorage('fieldloom');

async function writeBatch(entries: Record<string, string>): Promise<void> {
  const record = JSON.stringify(entries);
  localStorage.setItem(JOURNAL_KEY, record);
  try {
    await database.setMany(entries);
  } finally {
    if (localStorage.getItem(JOURNAL_KEY) === record) {
      localStorage.removeItem(JOURNAL_KEY);
    }
  }
}

export function createBrowserStorage(): KeyValueStorage {
  const record = localStorage.getItem(JOURNAL_KEY);
  if (record !== null) {
    // IndexedDB runs transactions in order, so later reads see this batch.
    writeBatch(JSON.parse(record)).catch(console.error);
  }
  return {
    getItem: key => database.getItem(key),
    getAllKeys: () => database.getAllKeys(),
    setItem: (key, value) => writeBatch({ [key]: value }),
    setMany: writeBatch,
    removeItem: key => database.removeItem(key),
  };
}
