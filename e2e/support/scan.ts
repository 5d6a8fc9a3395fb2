import type { Locator, Page } from '@playwright/test';
import { listScans, type ScanRecord } from '@tcscan/contracts/scan';
import type { Account } from './server';

export const button = (within: Page | Locator, name: string | RegExp): Locator =>
  within.getByRole('button', { name });
export const resultOn = (page: Page): Locator => page.getByRole('region', { name: 'Scan result' });
export const priceOn = (page: Page): Locator => resultOn(page).getByTestId('market-price');
export const tallyOn = (page: Page): Locator => button(page, 'Scanned cards');
export const candidatesOn = (page: Page): Locator =>
  page.getByRole('group', { name: 'Candidates' }).getByRole('button');

/** On the low result card. */
export async function setCondition(page: Page, name: string): Promise<void> {
  await button(page, /^Condition:/).click();
  await page.getByRole('radio', { name }).click();
}

/** Pulls the result card up, and returns its sheet. */
export async function openDetails(page: Page): Promise<Locator> {
  await button(page, 'More about this card').click();
  return page.getByRole('dialog', { name: 'Scanned card', exact: true });
}

export const historyOf = async ({ api }: Account): Promise<ScanRecord[]> =>
  (await api(listScans)).items;

/** Presses a button, or the one that took its place, later than a double tap would. */
export async function pressAgain(target: Locator): Promise<void> {
  await target.page().waitForTimeout(500);
  await target.click();
}

/** Multiplies the cards that the device has stored, and restarts the app. */
export async function fillList(page: Page, total: number): Promise<void> {
  await page.evaluate(async (count) => {
    const done = <Result>(request: IDBRequest<Result>): Promise<Result> =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await done(indexedDB.open('tcscan'));
    const store = database.transaction('entries', 'readwrite').objectStore('entries');
    const names = (await done(store.getAllKeys()))
      .map(String)
      .filter((name) => name.includes(':scanned:'));
    const texts: string[] = await Promise.all(names.map((name) => done(store.get(name))));
    for (let made = names.length; made < count; made++) {
      const [name, text] = [names[made % names.length]!, texts[made % names.length]!];
      const [key, fresh] = [name.split(':').at(-1)!, crypto.randomUUID()];
      store.put(text.replaceAll(key, fresh), name.replace(key, fresh));
    }
    await new Promise((saved) => (store.transaction.oncomplete = saved));
  }, total);
  await page.reload();
}
