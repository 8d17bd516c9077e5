import {createDeviceControls} from './deviceControls';
import {observeNetwork} from './network';
import {createTestPage, type PageOptions} from './openPage';
import {
  buildPhonePath,
  type LaunchOptions,
} from '../../../dev/preview/launchOptions';

export type PhoneOptions = PageOptions & Partial<LaunchOptions>;

export type Phone = Awaited<ReturnType<typeof openPhone>>;

const getAuthPort = () =>
  Number(new URL(`http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`).port);

/** Launches the app on a new phone, which is closed after the test. */
export const openPhone = async (options: PhoneOptions = {}) => {
  const testPage = await createTestPage(options);
  const {page, fill, tap} = testPage;
  const deviceControls = createDeviceControls(page);
  const network = observeNetwork(page, options.functionsPort);

  const launchApp = async (overrides: Partial<LaunchOptions>) => {
    await page.goto(
      buildPhonePath({
        phoneId: 'test',
        authPort: getAuthPort(),
        // A closed port, so that no call can reach `npm run dev` by default.
        functionsPort: 0,
        hasSystemBars: true,
        usesWebcam: false,
        ...options,
        ...overrides,
      }),
    );
    await page.locator('#root > *').first().waitFor({state: 'attached'});
  };
  await launchApp({});

  return {
    ...testPage,
    ...deviceControls,
    ...network,

    /** Submits the Sign-in form, and waits for it to close. */
    signIn: async ({email, password}: {email: string; password: string}) => {
      await fill('University email', email);
      await fill('Password', password);
      await tap('Sign in');
      await testPage.expectNoText('University email');
    },

    /** A cold start. Storage and the phone's settings are kept. */
    restartApp: async (overrides: Partial<LaunchOptions> = {}) => {
      const {isOnline, cameraStatus, clockSkewMs} =
        await deviceControls.getDeviceState();
      await launchApp({
        isOnline,
        cameraStatus,
        clockSkewMs,
        initialUrl: undefined,
        ...overrides,
      });
    },
  };
};
