import type {TestCampus} from '../../support/backend';
import {advanceTime, openPhone, type PhoneOptions} from '../../support/browser';

type ScanCounts = Record<'total' | 'valid' | 'invalid', number>;

/** A phone on `campus`, with the steps that an officer's tests share. */
export const openOfficerPhone = async (
  campus: TestCampus,
  options?: PhoneOptions,
) => {
  const phone = await openPhone({
    functionsPort: campus.functionsPort,
    ...options,
  });
  const scanResult = phone.page.getByTestId('scan-result');

  return {
    ...phone,

    chooseFirstGate: async (name: string) => {
      await phone.tap(/^Choose a gate/);
      await phone.tap(name);
      await phone.waitUntilStored('gateId');
    },

    /** Shows `text` as a QR code until a result appears. */
    scanCode: async (text: string) => {
      await scanResult.waitFor({state: 'detached'});
      await phone.showQrCodeToCamera(text);
      await scanResult.waitFor();
      await phone.clearCamera();
    },

    lookUpPerson: async (query: string) => {
      await phone.fill('Student number or card code', query);
      await phone.tap('Look up');
    },

    advanceMinutes: (minutes: number) => advanceTime(campus, phone, {minutes}),

    getResultColor: () =>
      scanResult.evaluate(
        element => window.getComputedStyle(element).backgroundColor,
      ),

    expectCounts: ({total, valid, invalid}: ScanCounts) =>
      phone.expectFigures(
        `Total: ${total}`,
        `Valid: ${valid}`,
        `Invalid: ${invalid}`,
      ),
  };
};
