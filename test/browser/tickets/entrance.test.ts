import {createScenario, shareNewPass} from './scenario';
import {addStaffedGate} from '../../support/backend';
import {openPage, openPhone} from '../../support/browser';

const openScanner = async campus => {
  const {officer} = await addStaffedGate(campus);
  const scanner = await openPhone({functionsPort: campus.functionsPort});
  await scanner.signIn(officer);
  await scanner.tap('Scan');
  await scanner.tap('Gate 1');
  return scanner;
};

const captureCodeScreen = async device => {
  await device.readQrCode();
  return device.page.screenshot();
};

const scanImage = async (scanner, image) => {
  await scanner.showImageToCamera(image);
  await scanner.expectText('Scan next');
  await scanner.clearCamera();
};

test('a ticket for an ended event is denied and counted as invalid', async () => {
  const {campus, openDetail} = await createScenario({
    endsAt: '2030-05-14T09:30:00.000Z',
  });
  const phone = await openDetail();
  const scanner = await openScanner(campus);

  await scanImage(scanner, await captureCodeScreen(phone));

  await scanner.expectText('Denied', 'Event has ended');
  await scanner.tap('Scan next');
  await scanner.tap('Back');
  await scanner.expectFigures('Invalid: 1');
});

test('a shared link admits a guest with no account exactly once', async () => {
  const {campus, openDetail} = await createScenario();
  const host = await openDetail();
  const scanner = await openScanner(campus);
  const guest = await openPage(await shareNewPass(host, 'Gran'));
  const passScreenshot = await captureCodeScreen(guest);

  await scanImage(scanner, passScreenshot);
  await scanner.expectText('Granted');
  await host.expectText('checked in 1 of 2');

  await scanner.tap('Scan next');
  await scanner.tap('Back');
  await scanner.tap('Scan');
  await scanImage(scanner, passScreenshot);
  await scanner.expectText('Denied', 'Guest already checked in');
});
