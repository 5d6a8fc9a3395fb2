import { expect, type Locator, type Page } from '@playwright/test';
import { searchCards } from '@tcscan/contracts/catalog';
import type { Client } from '@tcscan/contracts/client';

/** The id of a sample printing's plainest card. */
export async function cardIdOf(api: Client, printing): Promise<string> {
  const { items } = await api(searchCards, { query: { q: printing.name, game: printing.game } });
  return items.find((card) => card.printingId === printing.id).id;
}

export const button = (scope: Page | Locator, name: string): Locator =>
  scope.getByRole('button', { name, exact: true });

export const rowOf = (page: Page, printing): Locator =>
  page.getByRole('main').getByRole('button').filter({ hasText: printing.name });

export const totalOf = (page: Page): Locator => page.getByRole('group', { name: 'Total value' });

/** Picks a printing in the search sheet that is open. */
export async function pickCard(page: Page, printing): Promise<void> {
  await page.getByLabel('Search cards').fill(printing.name);
  await page
    .getByRole('dialog')
    .getByRole('button')
    .filter({ hasText: printing.name })
    .filter({ hasText: `#${printing.number}` })
    .first()
    .click();
}

/** Opens the Select with this label and takes an option. */
export async function choose(page: Page, label: string, option: string): Promise<void> {
  await page
    .getByRole('button', { name: `${label}:` })
    .last()
    .click();
  await page.getByRole('radio').filter({ hasText: option }).last().click();
}

export async function setQuantity(page: Page, printing, quantity: number): Promise<void> {
  await rowOf(page, printing).click();
  await page.getByLabel('Quantity').fill(String(quantity));
  await button(page, 'Save').click();
  await expect(rowOf(page, printing)).toContainText(`×${quantity}`);
}

export async function createBinderNamed(page: Page, name: string): Promise<void> {
  await button(page, 'Binders').click();
  await button(page, 'New binder').click();
  await page.getByLabel('Binder name').fill(name);
  await button(page, 'Save').click();
  await expect(page.getByLabel('Binder name')).toBeHidden();
  await button(page, 'Close').click();
}

/** The keys and values of the site's local storage and IndexedDB, as text. */
export async function storedOn(page: Page): Promise<string> {
  return JSON.stringify((await page.context().storageState({ indexedDB: true })).origins);
}
