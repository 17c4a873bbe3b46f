import type { Page } from 'playwright-core';

/** Options for a device that can open the app with no connection. */
export const offlineReady = { serviceWorkers: 'allow' } as const;

/** The keys of the replies that the device keeps for use offline. */
export function keptQueries(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const done = (request: IDBRequest) =>
      new Promise<any>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await done(indexedDB.open('keyval-store'));
    return done(database.transaction('keyval').objectStore('keyval').getAllKeys());
  });
}

/** Cuts the connection once the device holds the app and a copy of each query named, such as `list`. */
export async function goOffline(page: Page, ...queries: string[]): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  for (const query of queries)
    await eventually(async () => (await keptQueries(page)).join().includes(`["${query}"`));
  await page.context().setOffline(true);
}

/** Waits until `check` gives something true. */
export async function eventually(check: () => unknown): Promise<void> {
  const deadline = Date.now() + 20_000;
  while (!(await check())) {
    if (Date.now() > deadline) throw new Error(`Never came true: ${check}`);
    await new Promise((resolve) => setTimeout(resolve, 100));
  }
}
