import {setTimeout as sleep} from 'node:timers/promises';

import {campusConfig} from '@campus';
import {toCampusDate} from '@functions/time/campusTime';

import {DEMO_LOGINS} from '../../dev/campus/logins';
import {findFreePort} from '../../dev/emulators/ports';
import {HOST, PROJECT_ID} from '../../dev/emulators/settings';
import {startDemoBackend} from '../../dev/emulators/startDemoBackend';
import {openPage} from '../support/browser';
import {drawQrCode} from '../support/browser/qrCodes';
import {createScreen} from '../support/browser/screen';

const START_TIMEOUT_MS = 300_000;
const MIDNIGHT_MARGIN_MS = 60_000;

const {student, officer, freshOfficer} = DEMO_LOGINS;

let ports;
let emulators;

beforeAll(async () => {
  ports = {
    auth: await findFreePort(),
    firestore: await findFreePort(),
    functions: await findFreePort(),
  };
  emulators = await startDemoBackend(ports);
}, START_TIMEOUT_MS);

afterAll(() => emulators?.stop());

const openPreview = viewport =>
  openPage(`/?authPort=${ports.auth}&functionsPort=${ports.functions}`, {
    viewport,
    hasRealTimers: true,
  });

const openTwoPhones = async () => {
  const {page, tap} = await openPreview({width: 1440, height: 900});
  return ['Left phone', 'Right phone'].map(name => {
    const frame = page.getByTitle(name).contentFrame();
    return {
      ...createScreen(frame),
      frame,
      signIn: ({fullName}) => tap(`${name}: sign in as ${fullName}`),
      toggleSwitch: label =>
        page.getByRole('region', {name}).getByLabel(label).click(),
    };
  });
};

const showStudentId = async phone => {
  await phone.expectText('University email');
  await phone.signIn(student);
  await phone.tap('ID');
};

const openScanner = async (phone, login = officer) => {
  await phone.expectText('University email');
  await phone.signIn(login);
  await phone.tap('Scan');
  await phone.tap('Gate 1');
};

/** These functions use the real clock, and the counts reset at midnight. */
const waitPastCampusMidnight = async () => {
  const getDate = offsetMs =>
    toCampusDate(Date.now() + offsetMs, campusConfig.timeZone);
  if (getDate(0) !== getDate(MIDNIGHT_MARGIN_MS)) {
    await sleep(MIDNIGHT_MARGIN_MS);
  }
};

const connectWebcam = (phone, png) =>
  phone.frame.locator('body').evaluate((_body, base64) => {
    navigator.mediaDevices.getUserMedia = async () => {
      const image = new Image();
      image.src = `data:image/png;base64,${base64}`;
      await image.decode();
      const canvas = document.createElement('canvas');
      setInterval(() => canvas.getContext('2d').drawImage(image, 0, 0), 100);
      return canvas.captureStream();
    };
  }, png.toString('base64'));

test("an officer scans the other phone's ID, logs the entry and sees the counts rise", async () => {
  await waitPastCampusMidnight();
  const [studentPhone, officerPhone] = await openTwoPhones();

  await showStudentId(studentPhone);
  await openScanner(officerPhone, freshOfficer);

  await officerPhone.expectText('Granted', student.fullName);
  const photo = officerPhone.frame.getByTestId('scan-result').locator('img');
  expect(await photo.getAttribute('src')).toMatch(/^data:image\/jpeg/);

  await officerPhone.tap('Log entry');
  await officerPhone.expectText('Entry logged');
  await studentPhone.tap('Home');
  await officerPhone.tap('Scan next');
  await officerPhone.tap('Back');

  await officerPhone.expectFigures('Total: 1', 'Valid: 1', 'Invalid: 0');
});

test('the Offline switch disconnects only its own phone', async () => {
  const [studentPhone, officerPhone] = await openTwoPhones();
  await openScanner(officerPhone);

  await officerPhone.toggleSwitch('Offline');
  await showStudentId(studentPhone);

  await officerPhone.expectText('No connection – cannot verify', 'Scan next');
});

test('the camera switch withdraws the permission', async () => {
  const [, officerPhone] = await openTwoPhones();
  await openScanner(officerPhone);

  await officerPhone.toggleSwitch('Camera allowed');

  await officerPhone.expectText('Open settings');
});

test('the Webcam switch scans the frames of a video stream', async () => {
  const [, officerPhone] = await openTwoPhones();
  await openScanner(officerPhone);
  await connectWebcam(officerPhone, drawQrCode('not a token'));

  await officerPhone.toggleSwitch('Webcam');

  await officerPhone.expectText('Denied', 'Invalid code');
});

test('a phone-sized window shows only the app', async () => {
  const preview = await openPreview({width: 390, height: 844});

  await preview.expectText('Continue as guest');
  await preview.expectNoText('Demo logins');
});

test('the Firestore emulator enforces the real rules', async () => {
  const response = await fetch(
    `http://${HOST}:${ports.firestore}/v1/projects/${PROJECT_ID}/databases/(default)/documents/people`,
  );

  expect(response.status).toBe(403);
});
