import type { Locator, Page } from '@playwright/test';
import { listScans, type ScanRecord } from '@tcscan/contracts/scan';
import type { Account } from './server';

export const button = (within: Page | Locator, name: string | RegExp): Locator =>
  within.getByRole('button', { name });
export const resultOn = (page: Page): Locator => page.getByRole('region', { name: 'Scan result' });
export const priceOn = (page: Page): Locator => page.getByTestId('market-price');
export const tallyOn = (page: Page): Locator => button(page, 'Scanned cards');
export const candidatesOn = (page: Page): Locator =>
  page.getByRole('group', { name: 'Candidates' }).getByRole('button');

export const historyOf = async ({ api }: Account): Promise<ScanRecord[]> =>
  (await api(listScans)).items;
