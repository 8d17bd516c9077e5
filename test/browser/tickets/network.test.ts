import {
  createScenario,
  revokePass,
  shareNewPass,
  submitNewPass,
} from './scenario';

const CONNECTION_MESSAGE = "Can't reach the server, try again";
const LAST_UPDATED = /^Offline · last updated 10:0\d$/;

describe('offline', () => {
  test('a cold start shows the cached list', async () => {
    const {openDetail} = await createScenario();
    const phone = await openDetail();
    await phone.readQrCode();
    await phone.waitUntilStored(JSON.stringify(['getTickets', {}]));

    await phone.restartApp({isOnline: false, initialUrl: 'lanyard://tickets'});

    await phone.expectText('Upcoming', 'Graduation Ceremony', LAST_UPDATED);
  });

  test('a ticket that was never opened shows from the cached list', async () => {
    const {openLink} = await createScenario();
    const phone = await openLink('lanyard://tickets');
    await phone.expectText('Upcoming');
    await phone.setOnline(false);

    await phone.tap(/Graduation Ceremony/);

    await phone.expectText('Guest passes', LAST_UPDATED);
  });

  test('a cached ticket moves to Past and expires when its event ends', async () => {
    const {openLink} = await createScenario({
      endsAt: '2030-05-14T10:10:00.000Z',
    });
    const phone = await openLink('lanyard://tickets');
    await phone.expectText('Upcoming', 'Valid');

    await phone.setOnline(false);
    await phone.fastForward(600_000);

    await phone.expectText('Past', 'Expired');
  });

  test('the detail keeps its last code and marks it after expiry', async () => {
    const {openDetail} = await createScenario();
    const phone = await openDetail();
    const token = await phone.readQrCode();

    await phone.setOnline(false);
    await phone.fastForward(60_000);

    await phone.expectText('offline – may be refused', LAST_UPDATED);
    expect(await phone.readQrCode()).toBe(token);
  });

  test("a guest's code that was never loaded asks for a connection", async () => {
    const {addPass, openDetail} = await createScenario();
    await addPass('Gran');
    const phone = await openDetail();

    await phone.setOnline(false);
    await phone.tap('Show code for Gran');

    await phone.expectText('Connect to get a code', LAST_UPDATED);
  });

  test('Share pass is disabled with the reason', async () => {
    const {openDetail} = await createScenario();
    const phone = await openDetail();

    await phone.setOnline(false);

    await phone.expectText('No connection. Reconnect to share a pass.');
    expect(await phone.getControl('Share pass').isDisabled()).toBe(true);
  });

  test('a share from an open sheet fails and is not queued', async () => {
    const {openDetail} = await createScenario();
    const phone = await openDetail();
    await phone.tap('Share pass');

    await phone.setOnline(false);
    await phone.tap('Create and share');
    await phone.expectText(CONNECTION_MESSAGE);
    await phone.setOnline(true);
    await phone.expectNoText(/last updated/);

    expect(phone.listCalls('createGuestPass')).toEqual([]);
  });

  test('a revocation fails and is not queued', async () => {
    const {addPass, openDetail} = await createScenario();
    await addPass('Gran');
    const phone = await openDetail();

    await phone.setOnline(false);
    await revokePass(phone, 'Gran');
    await phone.expectText(CONNECTION_MESSAGE);
    await phone.setOnline(true);
    await phone.expectNoText(/last updated/);

    expect(phone.listCalls('revokeGuestPass')).toEqual([]);
  });
});

describe('after the reply to a share is dropped', () => {
  const shareWithDroppedReply = async phone => {
    await phone.dropNextReply('createGuestPass');
    await submitNewPass(phone);
    await phone.expectText(CONNECTION_MESSAGE, 'Guest 1');
  };

  test('a retry shares the same pass, even if it was the last one allowed', async () => {
    const {openDetail, readPasses} = await createScenario({
      maxGuestsPerTicket: 1,
    });
    const phone = await openDetail();
    await shareWithDroppedReply(phone);

    await phone.tap('Create and share');
    const link = await phone.closeShareSheet();

    expect(await readPasses()).toMatchObject([{link}]);
  });

  test('the next guest gets a different pass', async () => {
    const {openDetail, readPasses} = await createScenario();
    const phone = await openDetail();
    await shareWithDroppedReply(phone);
    await phone.tap('Close');

    const link = await shareNewPass(phone);

    expect(await readPasses()).toMatchObject([{}, {link}]);
  });
});

test('a sheet cannot be dismissed before its request fails', async () => {
  const {addPass, openDetail} = await createScenario();
  await addPass('Gran');
  const phone = await openDetail();
  await phone.hangNetwork();
  await revokePass(phone, 'Gran');

  // `force` clicks a disabled control, and the top left corner is the backdrop.
  await phone.getControl('Close').click({force: true});
  await phone.getControl('Keep pass').click({force: true});
  await phone.page.mouse.click(1, 1);
  await phone.fastForward(8_000);

  await phone.expectText('Revoke this pass?', CONNECTION_MESSAGE);
});
