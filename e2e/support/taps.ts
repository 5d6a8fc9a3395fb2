import type { Page } from '@playwright/test';

/**
 * A test presses one button after another faster than a person could, and where two lie in one spot
 * the app would take that for a double tap. So each click is stamped a second after the last.
 */
export async function spaceClicks(page: Page): Promise<void> {
  await page.addInitScript(() => {
    let added = 0;
    const stamp = (click: MouseEvent): void => {
      if (click.detail < 2 && !('clicksKeepTheirTime' in window)) added += 1000;
      Object.defineProperty(click, 'timeStamp', { value: click.timeStamp + added });
    };
    addEventListener('click', stamp, { capture: true });
  });
}

/** For a test of double taps. It lasts until the page is loaded again. */
export async function keepClickTimes(page: Page): Promise<void> {
  await page.evaluate(() => void Object.assign(window, { clicksKeepTheirTime: true }));
}
