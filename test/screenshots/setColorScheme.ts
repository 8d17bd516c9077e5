import type {Page} from 'playwright-core';

/** Switches the system theme, and waits for the frame that tells the page. */
export const setColorScheme = async (
  page: Page,
  colorScheme: 'light' | 'dark',
) => {
  await page.emulateMedia({colorScheme});
  // The page's own `requestAnimationFrame` follows the test clock, not real frames.
  await (await page.$('html')).waitForElementState('stable');
};
