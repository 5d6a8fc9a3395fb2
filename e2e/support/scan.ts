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
