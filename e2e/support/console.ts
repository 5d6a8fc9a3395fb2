import type { Page } from '@playwright/test';
import type { Account } from './server';

export const DESKTOP = { width: 1440, height: 900 };

/** Opens a page of the console as an agent who has signed in before. */
export async function openConsole(page: Page, { token, user }: Account, path = ''): Promise<void> {
  await page.setViewportSize(DESKTOP);
  await page.goto('/api/v1/health');
  const stored = JSON.stringify({ version: 1, state: { session: { token, user }, notice: null } });
  await page.evaluate((session) => localStorage.setItem('console:session', session), stored);
  await page.goto(`/console/${path}`);
}
