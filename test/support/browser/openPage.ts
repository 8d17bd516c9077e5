import assert from 'node:assert';

import type {ViewportSize} from 'playwright-core';

import {findAxeViolations} from './accessibility';
import {createPage} from './chromium';
import {decodeQrCode} from './qrCodes';
import {createScreen} from './screen';
import {waitFor} from './waitFor';

export const SMALL_VIEWPORT = {width: 320, height: 568};

export interface PageOptions {
  viewport?: ViewportSize;
  deviceScaleFactor?: number;
  colorScheme?: 'light' | 'dark';
  reducedMotion?: 'reduce' | 'no-preference';
  /** The device's IANA time zone. */
  timeZone?: string;
  /** The time from which the page's clock runs. */
  now?: Date | string | number;
  /** Installs no fake clock, for benchmarks. `now` is then ignored. */
  hasRealTimers?: boolean;
}

/** A blank page in a browser profile of its own, with the common helpers. */
export const createTestPage = async (options: PageOptions) => {
  const page = await createPage({
    baseURL: process.env.PREVIEW_ORIGIN,
    viewport: options.viewport ?? {width: 390, height: 844},
    deviceScaleFactor: options.deviceScaleFactor,
    colorScheme: options.colorScheme,
    reducedMotion: options.reducedMotion ?? 'reduce',
    timezoneId: options.timeZone ?? 'UTC',
    locale: 'en-US',
  });
  if (!options.hasRealTimers) {
    await page.clock.install({time: options.now});
  }

  const decodeScreenshot = async () => decodeQrCode(await page.screenshot());

  return {
    ...createScreen(page),
    page,
    /** Jumps both clocks ahead. Each timer that falls due fires once. */
    fastForward: (durationMs: number) => page.clock.fastForward(durationMs),
    /** Moves `Date.now()`, as the system settings do, and not the monotonic clock. */
    shiftWallClock: async (offsetMs: number) =>
      page.clock.setSystemTime(
        (await page.evaluate(() => Date.now())) + offsetMs,
      ),
    /** Waits for a QR code on screen, and decodes it from a screenshot. */
    readQrCode: () => waitFor(decodeScreenshot),
    /** Waits for a QR code other than `previousText`. */
    readNextQrCode: (previousText: string) =>
      waitFor(async () => {
        const text = await decodeScreenshot();
        assert.notStrictEqual(text, previousText);
        return text;
      }),
    findAxeViolations: () => findAxeViolations(page),
  };
};

export type TestPage = Awaited<ReturnType<typeof createTestPage>>;

/** Opens `url`, such as a pass link, in a browser that never signed in. */
export const openPage = async (url: string, options: PageOptions = {}) => {
  const testPage = await createTestPage(options);
  await testPage.page.goto(url);
  return testPage;
};
