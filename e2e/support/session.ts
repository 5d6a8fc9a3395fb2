import type { Page } from '@playwright/test';
import type { Account, Server } from './server';

/** Leaves the browser as a finished sign-in would. */
export async function enterAccount(
  page: Page,
  { url }: Server,
  { token, user }: Account,
): Promise<void> {
  await page.goto(`${url}/api/v1/health`);
  await page.evaluate(
    (entries) =>
      Object.entries(entries).forEach(([key, value]) => localStorage.setItem(key, value)),
    { 'session-token': token, 'session-user:1': JSON.stringify(user) },
  );
}
