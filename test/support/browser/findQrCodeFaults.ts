import type {Locator, Page} from 'playwright-core';

import {decodeQrCode} from './qrCodes';

/** Allows for subpixel rounding. */
const MIN_VISIBLE_FRACTION = 0.995;

const getVisibleFraction = (locator: Locator) =>
  locator.evaluate(
    element =>
      new Promise<number>(resolve =>
        new IntersectionObserver(([entry], observer) => {
          observer.disconnect();
          resolve(entry.intersectionRatio);
        }).observe(element),
      ),
  );

const isScrolled = (locator: Locator) =>
  locator
    .locator('xpath=ancestor::*')
    .evaluateAll(ancestors => ancestors.some(({scrollTop}) => scrollTop > 0));

/**
 * Resolves with a line if the screen's QR code, with its quiet zone, is cut off
 * or does not decode. A code that the user scrolled or covered is exempt.
 */
export const findQrCodeFaults = async (page: Page): Promise<string[]> => {
  const code = page.getByRole('img', {name: /QR code/});
  if (
    !(await code.isVisible()) ||
    (await page.getByRole('dialog').isVisible()) ||
    (await isScrolled(code))
  ) {
    return [];
  }

  const visibleFraction = await getVisibleFraction(code);
  if (visibleFraction < MIN_VISIBLE_FRACTION) {
    return [`QR code: only ${Math.floor(visibleFraction * 100)}% is in view`];
  }
  return decodeQrCode(await page.screenshot()).then(
    () => [],
    error => [`QR code: ${error.message}`],
  );
};
