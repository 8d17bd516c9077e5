import {scrollToEnd, timeOutPendingCalls} from './steps';
import {openPhone, type Phone} from '../../support/browser';
import type {Flow} from '../runFlow';

/** Makes the camera stand-in throw when the scanner renders. */
const injectRenderError = ({page}: Phone) =>
  page.evaluate(() => {
    // React logs the error that its boundary catches.
    console.error = console.debug;
    Object.defineProperty(window.device.getState(), 'cameraStatus', {
      enumerable: false,
      get() {
        throw new Error('Injected render error');
      },
    });
  });

export const captureSignInStates: Flow = async ({
  campus,
  phoneOptions,
  captureState,
}) => {
  const officer = await campus.addStaff();
  const phone = await openPhone(phoneOptions);
  await captureState(phone, 'sign-in', 'Continue as guest');
  await phone.tap('Sign in');
  await captureState(phone, 'sign-in-invalid', 'Enter your password');
  await phone.fill('University email', officer.email);
  await phone.fill('Password', 'wrong password');
  await phone.tap('Sign in');
  await captureState(phone, 'sign-in-refused', 'Wrong email or password');

  await phone.tap('Set or reset password');
  await captureState(phone, 'reset-password', 'Send link');
  await phone.tap('Send link');
  await captureState(phone, 'reset-password-sent', 'Check your inbox');
  await phone.tap('Back to sign-in');

  await phone.tap('Continue as guest');
  await captureState(phone, 'guest-home', 'Campus links');
  await scrollToEnd(phone);
  await captureState(phone, 'guest-home-end');
  await phone.tap('Sign in');

  const profileReply = await phone.holdNextReply('getProfile');
  await phone.signIn(officer);
  await profileReply.waitUntilHeld();
  await captureState(phone, 'profile-loading');
  await timeOutPendingCalls(phone);
  await captureState(phone, 'profile-error', "Couldn't load your profile");

  await phone.tap('Try again');
  await phone.expectText('No scans yet today');
  await injectRenderError(phone);
  await phone.tap('Scan');
  await captureState(phone, 'recovery', 'Something went wrong');

  const unconfiguredPhone = await openPhone({
    ...phoneOptions,
    missingSettings: 'name,timeZone,publicLinks.website,firebase.projectId',
  });
  await captureState(unconfiguredPhone, 'setup-required', /^Fill in these/);
};
