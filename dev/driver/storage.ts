import type { Page } from '@playwright/test';

// The browser build keeps its keys in this IndexedDB object store.
const LOCATION = { database: 'fieldloom', store: 'entries' };

export function readStoredValue(
  page: Page,
  key: string,
): Promise<string | null> {
  return page.evaluate(
    options =>
      new Promise<string | null>(resolve => {
        const connection = indexedDB.open(options.database);
        connection.addEventListener('success', () => {
          const request = connection.result
            .transaction(options.store)
            .objectStore(options.store)
            .get(options.key);
          request.addEventListener('success', () =>
            resolve(request.result ?? null),
          );
        });
      }),
    { ...LOCATION, key },
  );
}

export async function writeStoredValues(
  page: Page,
  entries: Record<string, string>,
): Promise<void> {
  await page.evaluate(
    options =>
      new Promise<void>(resolve => {
        const connection = indexedDB.open(options.database);
        connection.addEventListener('success', () => {
          const transaction = connection.result.transaction(
            options.store,
            'readwrite',
          );
          for (const [key, value] of Object.entries(options.entries)) {
            transaction.objectStore(options.store).put(value, key);
          }
          transaction.addEventListener('complete', () => resolve());
        });
      }),
    { ...LOCATION, entries },
  );
}
