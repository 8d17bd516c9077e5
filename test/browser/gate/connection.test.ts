import {createScenario, RED, SLATE} from './scenario';

const NO_CONNECTION = 'No connection – cannot verify';

test('an offline scan cannot be verified, and is not sent later', async () => {
  const {campus, student, openScanner, readScans} = await createScenario();
  const phone = await openScanner();
  await phone.setOnline(false);
  await phone.expectText('Offline. Scanning needs a connection.');

  await phone.scanCode(campus.signToken('user', student));

  await phone.expectText(NO_CONNECTION);
  expect(await phone.getResultColor()).toBe(SLATE);
  await phone.setOnline(true);
  await phone.tap('Scan next');
  await phone.tap('Back');
  await phone.expectCounts({total: 0, valid: 0, invalid: 0});
  expect(phone.listCalls('verifyScan')).toEqual([]);
  expect(await readScans()).toEqual([]);
});

test('Try again after a dropped reply grants once, also minutes later', async () => {
  const {campus, ticket, openScanner, readScans} = await createScenario();
  const phone = await openScanner();
  await phone.dropNextReply('verifyScan');
  await phone.scanCode(campus.signToken('ticket', ticket));
  await phone.expectText(NO_CONNECTION);
  await phone.advanceMinutes(3);

  await phone.tap('Try again');

  await phone.expectText('Granted');
  expect(await readScans()).toMatchObject([{result: 'granted'}]);
});

test("a ticket's next code gets the verdict whose reply was dropped", async () => {
  const {campus, ticket, openScanner, readScans} = await createScenario();
  const phone = await openScanner();
  await phone.dropNextReply('verifyScan');
  await phone.scanCode(campus.signToken('ticket', ticket));
  await phone.tap('Scan next');
  await phone.advanceMinutes(1);

  await phone.scanCode(campus.signToken('ticket', ticket));

  await phone.expectText('Granted');
  expect(await readScans()).toMatchObject([{result: 'granted'}]);
});

test("a grant that arrives after the timeout does not replace the next person's denial", async () => {
  const {campus, student, openScanner} = await createScenario();
  const phone = await openScanner();
  const lateReply = await phone.holdNextReply('verifyScan');
  await phone.showQrCodeToCamera(campus.signToken('user', student));
  await lateReply.waitUntilHeld();
  await phone.clearCamera();
  await phone.fastForward(8_000);
  await phone.expectText(NO_CONNECTION);
  await phone.tap('Scan next');
  await phone.scanCode('not a token');

  await Promise.all([
    phone.page.waitForEvent('requestfinished'),
    lateReply.release(),
  ]);
  await phone.fastForward(1_000);

  expect(await phone.getResultColor()).toBe(RED);
  expect((await phone.getDeviceState()).haptics).toEqual(['warning', 'error']);
});
