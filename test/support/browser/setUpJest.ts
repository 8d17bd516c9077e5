import {closeBrowser, closePages, takePageErrors} from './chromium';

jest.setTimeout(120_000);

afterEach(async () => {
  await closePages();
  const pageErrors = takePageErrors();
  if (pageErrors.length > 0) {
    throw new Error(`A page reported errors:\n${pageErrors.join('\n')}`);
  }
});

afterAll(closeBrowser);
