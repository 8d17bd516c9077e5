import {createScenario} from './scenario';

test('a new officer has zero counts and an empty list', async () => {
  const {openHome} = await createScenario();

  const phone = await openHome();

  await phone.expectCounts({total: 0, valid: 0, invalid: 0});
  await phone.expectText('No scans yet today');
});

test("the staff card's code is granted at a gate", async () => {
  const {openHome, recordScan} = await createScenario();
  const phone = await openHome();

  const verdict = await recordScan(await phone.readQrCode());

  expect(verdict).toMatchObject({
    result: 'granted',
    card: {fullName: 'Daniel Reyes'},
  });
});

test('the card opens the Staff ID', async () => {
  const {openHome} = await createScenario();
  const phone = await openHome();

  await phone.tap(/Staff card/);

  await phone.expectText('Staff ID');
  await phone.getControl('Back').waitFor();
});

test('the photo opens Profile', async () => {
  const {officer, openHome} = await createScenario();
  const phone = await openHome();

  await phone.tap('Your profile');

  await phone.expectText(officer.email, 'Sign out');
});

test('lists the quick links for staff', async () => {
  const {campus, openHome} = await createScenario();
  await campus.addLink({label: 'Self service', audience: 'staff'});
  await campus.addLink({label: 'Support', audience: 'all'});

  const phone = await openHome();

  await phone.expectText('Quick links', 'Self service', 'Support');
});

test('lists only the 20 most recent scans', async () => {
  const {campus, student, openHome, recordScan, recordInvalidScans} =
    await createScenario();
  await recordScan(campus.signToken('user', student));
  await recordInvalidScans(20);

  const phone = await openHome();

  await phone.expectCounts({total: 21, valid: 1, invalid: 20});
  expect(await phone.getByText('Denied · Invalid code').count()).toBe(20);
  await phone.expectNoText('Maya Okafor');
});

test('the chosen gate is kept across a restart', async () => {
  const {openHome} = await createScenario();
  const phone = await openHome();
  await phone.chooseFirstGate('Gate 2');

  await phone.restartApp();

  await phone.expectText('Gate 2', 'Your gate');
});

test('an inactive gate is marked in the list and once chosen', async () => {
  const {otherGate, openHome} = await createScenario();
  await otherGate.update({active: false});
  const phone = await openHome();

  await phone.chooseFirstGate('Gate 2 Not active');

  await phone.expectText('This gate is not active. Scans here are denied.');
});

test('asks for a gate again when the saved one no longer exists', async () => {
  const {campus, otherGate, openHome} = await createScenario();
  const phone = await openHome();
  await phone.chooseFirstGate('Gate 2');
  await campus.store.gates.doc(otherGate.id).delete();

  await phone.tap('Refresh');

  await phone.expectText('Your saved gate is no longer listed.');
  await phone.tap('Scan');
  await phone.expectText('Where are you scanning?');
});

test('a suspended officer is told, and has no Scan button', async () => {
  const {officer, openHome} = await createScenario();
  await officer.update({isSuspended: true});

  const phone = await openHome();

  await phone.expectText('Your own card is suspended, so you cannot scan.');
  await phone.expectNoText('Scan');
});
