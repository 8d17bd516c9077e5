import {createScenario} from './scenario';
import {waitFor} from '../../support/browser';

test('a code that stays in view makes one scan, also after it rotates', async () => {
  const {campus, ticket, openScanner} = await createScenario();
  const phone = await openScanner();
  await phone.showQrCodeToCamera(campus.signToken('ticket', ticket));
  await phone.expectText('Granted');
  campus.clock.advanceSeconds(30);
  await phone.showQrCodeToCamera(campus.signToken('ticket', ticket));

  await phone.tap('Scan next');

  await phone.expectText('You just scanned this code');
  expect(phone.listCalls('verifyScan')).toHaveLength(1);
});

test('"Scan it again" scans the code that stayed in view', async () => {
  const {campus, ticket, openScanner} = await createScenario();
  const phone = await openScanner();
  await phone.showQrCodeToCamera(campus.signToken('ticket', ticket));
  await phone.tap('Scan next');

  await phone.tap('Scan it again');

  await phone.expectText(
    'Denied',
    'Ticket already used',
    /Checked in at Gate 1/,
  );
});

test('scans at the gate that was chosen in the header', async () => {
  const {campus, student, openScanner, readScans} = await createScenario();
  const phone = await openScanner();

  await phone.tap('Gate 1, change gate');
  await phone.tap('Gate 2');
  await phone.scanCode(campus.signToken('user', student));

  expect(await readScans()).toMatchObject([{gateName: 'Gate 2'}]);
});

test('the torch stays on until the scanner is left', async () => {
  const {openScanner} = await createScenario();
  const phone = await openScanner();
  const expectTorch = (isTorchOn: boolean) =>
    waitFor(async () =>
      expect(await phone.getDeviceState()).toMatchObject({isTorchOn}),
    );

  await phone.tap('Turn torch on');
  await expectTorch(true);

  await phone.tap('Manual entry');
  await expectTorch(false);
});

test('a denied permission shows an explanation and a button that opens Settings', async () => {
  const {openScanner} = await createScenario();
  const phone = await openScanner({cameraStatus: 'denied'});

  await phone.expectText('Camera access is off', /needs the camera/);
  await phone.tap('Open settings');

  expect(await phone.getDeviceState()).toMatchObject({settingsOpenCount: 1});
});

test('scanning resumes when a declined permission is granted in Settings', async () => {
  const {campus, student, openScanner} = await createScenario();
  const phone = await openScanner({
    cameraStatus: 'undetermined',
    cameraPromptAnswer: 'denied',
  });
  await phone.expectText('Camera access is off');

  await phone.setCameraStatus('granted');
  await phone.scanCode(campus.signToken('user', student));

  await phone.expectText('Granted');
});

test('a phone without a camera says so and offers manual entry', async () => {
  const {openScanner} = await createScenario();

  const phone = await openScanner({cameraStatus: 'unavailable'});

  await phone.expectText('No camera found', 'Manual entry');
});
