import assert from 'node:assert';

import type {Page} from 'playwright-core';

import {drawQrCode} from './qrCodes';
import {waitFor} from './waitFor';
import type {DeviceState} from '../../../dev/preview/phone/device';

/** Controls and reads the stand-ins of the phone in `page`. */
export const createDeviceControls = (page: Page) => {
  const setDeviceState = (state: Partial<DeviceState>) =>
    page.evaluate(changes => window.device.setState(changes), state);

  const getDeviceState = (): Promise<DeviceState> =>
    page.evaluate(() => window.device.getState());

  const showImageToCamera = (png: Buffer) =>
    page.evaluate(
      url =>
        window.device.setState({
          cameraTarget: {
            kind: 'image',
            getImageUrl() {
              return url;
            },
          },
        }),
      `data:image/png;base64,${png.toString('base64')}`,
    );

  const readStorage = () =>
    page.evaluate(async () => {
      const {storage} = window.device;
      return storage.getMany(await storage.getAllKeys());
    });

  return {
    getDeviceState,
    setOnline: (isOnline: boolean) => setDeviceState({isOnline}),
    setForeground: (isForeground: boolean) => setDeviceState({isForeground}),
    setClockSkew: (clockSkewMs: number) => setDeviceState({clockSkewMs}),
    setCameraStatus: (cameraStatus: DeviceState['cameraStatus']) =>
      setDeviceState({cameraStatus}),

    /** The image stays in view, for every frame, until `clearCamera`. */
    showImageToCamera,
    showQrCodeToCamera: (text: string) => showImageToCamera(drawQrCode(text)),
    clearCamera: () => setDeviceState({cameraTarget: {kind: 'nothing'}}),

    openDeepLink: (url: string) =>
      page.evaluate(link => window.device.openDeepLink(link), url),

    /** Waits for the share sheet, closes it, and resolves with its link. */
    closeShareSheet: async () => {
      const sheet = page.getByRole('dialog', {name: 'System share sheet'});
      const url = await sheet.getByRole('code').innerText();
      await sheet.getByRole('button', {name: 'Close'}).click();
      return url;
    },

    readStorage,
    /** Waits until a storage key contains `keyPart`. */
    waitUntilStored: (keyPart: string) =>
      waitFor(async () => {
        const keys = Object.keys(await readStorage());
        assert(
          keys.some(key => key.includes(keyPart)),
          `No storage key contains "${keyPart}"`,
        );
      }),
    writeStorage: (entries: Record<string, string>) =>
      page.evaluate(values => window.device.storage.setMany(values), entries),
    /** What Firebase Auth has persisted, which a phone keeps in its keychain. */
    readCredentials: () => page.evaluate(() => ({...window.localStorage})),
  };
};
