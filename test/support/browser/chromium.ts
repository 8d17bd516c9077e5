import {
  type Browser,
  type BrowserContextOptions,
  chromium,
  type ConsoleMessage,
  type Page,
} from 'playwright-core';

import {findChromium} from './findChromium';
import {TIMEOUT_MS} from './waitFor';
import {HOST} from '../../../dev/emulators/settings';

const CHROMIUM_ARGUMENTS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-gpu',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
  `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${HOST}`,
  '--no-proxy-server',
];

let browser: Promise<Browser> | undefined;
const pageErrors: string[] = [];

/** Chromium logs every refused or failed request, which the app handles. */
const isUnexpectedError = (message: ConsoleMessage) =>
  message.type() === 'error' &&
  !message.text().startsWith('Failed to load resource');

/** Creates a page with its own storage, and collects its errors. */
export const createPage = async (
  options: BrowserContextOptions,
): Promise<Page> => {
  browser ??= chromium.launch({
    executablePath: findChromium(),
    args: CHROMIUM_ARGUMENTS,
  });
  const context = await (await browser).newContext(options);
  context.setDefaultTimeout(TIMEOUT_MS);

  const page = await context.newPage();
  page.on('pageerror', error => pageErrors.push(error.stack || error.message));
  page.on('console', message => {
    if (isUnexpectedError(message)) {
      pageErrors.push(message.text());
    }
  });
  return page;
};

/** Returns and clears the uncaught and console errors of all pages. */
export const takePageErrors = (): string[] => pageErrors.splice(0);

export const closePages = async (): Promise<void> => {
  const contexts = (await browser)?.contexts() ?? [];
  for (const context of contexts) {
    // An intercepted request that is still in flight fails once its page closes.
    await context.pages()[0]?.unrouteAll({behavior: 'ignoreErrors'});
    await context.close();
  }
};

export const closeBrowser = async (): Promise<void> => {
  await (await browser)?.close();
  browser = undefined;
};
