import type { Page } from '@playwright/test';

/** Returns the key of every value that the page's origin has in IndexedDB. */
export function listStoredKeys(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    function waitForResult<Result>(
      request: IDBRequest<Result>,
    ): Promise<Result> {
      return new Promise((resolve) => {
        request.onsuccess = () => resolve(request.result);
      });
    }

    const keys: string[] = [];
    for (const { name = '' } of await indexedDB.databases()) {
      const database = await waitForResult(indexedDB.open(name));
      for (const storeName of Array.from(database.objectStoreNames)) {
        const store = database.transaction(storeName).objectStore(storeName);
        keys.push(...(await waitForResult(store.getAllKeys())).map(String));
      }
      database.close();
    }

    return keys;
  });
}
