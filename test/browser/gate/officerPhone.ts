import type {TestCampus} from '../../support/backend';
import {openPhone, waitFor, type PhoneOptions} from '../../support/browser';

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

  const waitUntilStored = (keyPart: string) =>
    waitFor(async () =>
      expect(Object.keys(await phone.readStorage()).join()).toContain(keyPart),
    );

  return {
    ...phone,
    waitUntilStored,

    chooseFirstGate: async (name: string) => {
      await phone.tap(/^Choose a gate/);
      await phone.tap(name);
      await waitUntilStored('gateId');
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

    /** Advances the server's clock and the phone's together. */
    advanceMinutes: async (minutes: number) => {
      campus.clock.advanceSeconds(minutes * 60);
      await phone.fastForward(minutes * 60_000);
    },

    getResultColor: () =>
      scanResult.evaluate(
        element => window.getComputedStyle(element).backgroundColor,
      ),

    expectCounts: async (counts: ScanCounts) => {
      for (const [label, count] of Object.entries(counts)) {
        const name = new RegExp(`^${label}: ${count}$`, 'i');
        await phone.page.getByRole('group', {name}).waitFor();
      }
    },
  };
};
