import {createScenario, SLATE} from './scenario';

const openGrantedTicket = async () => {
  const scenario = await createScenario();
  const phone = await scenario.openScanner();
  await phone.scanCode(scenario.campus.signToken('ticket', scenario.ticket));
  return {...scenario, phone};
};

test('Log entry can be used once', async () => {
  const {phone, readScans} = await openGrantedTicket();

  await phone.tap('Log entry');

  await phone.expectText('Entry logged');
  await phone.expectNoText('Log entry');
  expect(await readScans()).toMatchObject([{logged: true}]);
});

test('the next scan does not wait for Log entry', async () => {
  const {campus, officer, phone} = await openGrantedTicket();
  const logReply = await phone.holdNextReply('logEntry');
  await phone.tap('Log entry');
  await logReply.waitUntilHeld();

  await phone.tap('Scan next');
  await phone.scanCode(campus.signToken('user', officer));

  await phone.expectText('Granted', 'Daniel Reyes');
  expect(await phone.getControl('Log entry').isEnabled()).toBe(true);
});

test('a log that times out after the scanner was left is reported on Home', async () => {
  const {phone} = await openGrantedTicket();
  await phone.hangNetwork();
  await phone.tap('Log entry');
  await phone.tap('Scan next');
  await phone.tap('Back');

  await phone.fastForward(8_000);

  await phone.expectText(/^Entry not logged for Maya Okafor/);
});

test('a log that failed offline is sent only when the officer logs it again', async () => {
  const {phone, readScans} = await openGrantedTicket();
  await phone.setOnline(false);
  await phone.tap('Log entry');
  await phone.expectText("Entry not logged. Can't reach the server, try again");
  await phone.setOnline(true);
  await phone.tap('Scan next');

  await phone.tap('Log again');

  await phone.expectNoText(/^Entry not logged/);
  expect(phone.listCalls('logEntry')).toHaveLength(1);
  expect(await readScans()).toMatchObject([{logged: true}]);
});

test('Undo makes the ticket valid again and keeps the scan on record', async () => {
  const {phone, ticket, readScans} = await openGrantedTicket();

  await phone.tap('Undo');
  await phone.tap('Undo check-in');

  await phone.expectText('Undone', 'The ticket is valid again');
  expect(await phone.getResultColor()).toBe(SLATE);
  expect(await ticket.read()).toMatchObject({checkIn: null});
  expect(await readScans()).toMatchObject([{undoneAt: expect.any(String)}]);
});

test('Undo fails at once offline, and the scan is unchanged', async () => {
  const {phone, readScans} = await openGrantedTicket();
  await phone.setOnline(false);

  await phone.tap('Undo');
  await phone.tap('Undo check-in');

  await phone.expectText("Not undone. Can't reach the server, try again");
  expect(await readScans()).toMatchObject([{undoneAt: null}]);
});

test('Undo is no longer offered after 15 minutes', async () => {
  const {phone} = await openGrantedTicket();
  await phone.expectText('Undo');

  await phone.advanceMinutes(16);

  await phone.expectNoText('Undo');
  await phone.expectText('Log entry');
});
