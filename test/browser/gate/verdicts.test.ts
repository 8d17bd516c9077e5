import {createScenario, GREEN, RED, SLATE} from './scenario';
import {openPhone} from '../../support/browser';

test("grants the ID on a student's screen, and the total and valid counts rise", async () => {
  const {campus, student, photo, openScanner} = await createScenario();
  const studentPhone = await openPhone({functionsPort: campus.functionsPort});
  const phone = await openScanner();
  await studentPhone.signIn(student);
  await studentPhone.tap('ID');
  await studentPhone.readQrCode();

  await phone.showImageToCamera(await studentPhone.page.screenshot());

  await phone.expectText('Granted', 'Student ID');
  await phone.expectText('Maya Okafor', '20301234', 'Computer Science');
  const portrait = phone.page.getByAltText('Photo of Maya Okafor');
  expect(await portrait.getAttribute('src')).toBe(photo.url);
  expect(await phone.getResultColor()).toBe(GREEN);
  await phone.tap('Scan next');
  await phone.tap('Back');
  await phone.expectCounts({total: 1, valid: 1, invalid: 0});
});

test('denies a ticket for an ended event, and the invalid count rises', async () => {
  const {campus, event, ticket, openScanner} = await createScenario();
  await event.update({endsAt: campus.clock.getInstantInHours(-0.5)});
  const phone = await openScanner();

  await phone.scanCode(campus.signToken('ticket', ticket));

  await phone.expectText('Denied', 'Event has ended');
  expect(await phone.getResultColor()).toBe(RED);
  await phone.expectNoText('Log entry', 'Undo');
  await phone.tap('Scan next');
  await phone.tap('Back');
  await phone.expectCounts({total: 1, valid: 0, invalid: 1});
});

test('shows a ticket with its event and holder after a single call', async () => {
  const {campus, ticket, openScanner} = await createScenario();
  const phone = await openScanner();
  const earlierCallCount = phone.listCalls().length;

  await phone.scanCode(campus.signToken('ticket', ticket));

  await phone.expectText(
    'Granted',
    'Ticket',
    'Graduation Ceremony',
    'Maya Okafor',
  );
  expect(phone.listCalls().slice(earlierCallCount)).toMatchObject([
    {name: 'verifyScan'},
  ]);
});

test("shows a guest's label as typed, with the host's name and no photo", async () => {
  const {campus, student, event, ticket, openScanner} = await createScenario();
  const labels = ['<b>Gran</b> & "Pa"', '奶'.repeat(40), 'ج'.repeat(40)];
  await event.update({maxGuestsPerTicket: labels.length});
  const phone = await openScanner();

  for (const label of labels) {
    const pass = await campus.addPass(student, ticket, label);
    await phone.scanCode(campus.signToken('guest_pass', pass));

    await phone.expectText('Granted', 'Guest', label, 'Guest of Maya Okafor');
    expect(await phone.page.getByAltText(/^Photo of/).count()).toBe(0);
    await phone.tap('Scan next');
  }
});

test('says when and where a guest checked in before', async () => {
  const {campus, student, ticket, otherGate, openScanner, recordScan} =
    await createScenario();
  const pass = await campus.addPass(student, ticket);
  const phone = await openScanner();
  campus.clock.setTime('2030-05-14T10:05:00Z');
  await recordScan(campus.signToken('guest_pass', pass), otherGate.id);
  campus.clock.advanceSeconds(12 * 60);

  await phone.scanCode(campus.signToken('guest_pass', pass));

  await phone.expectText('Denied', 'Guest already checked in');
  await phone.expectText('Checked in at Gate 2\n12 min ago, at 10:05');
});

test('grants an ID that another gate has just scanned, with a warning', async () => {
  const {campus, student, otherGate, openScanner, recordScan} =
    await createScenario();
  const phone = await openScanner();
  const token = campus.signToken('user', student);
  await recordScan(token, otherGate.id);

  await phone.scanCode(token);

  await phone.expectText('Granted', /^Also scanned \d+ s ago at Gate 2$/);
});

test('warns when a holder has no photo on file', async () => {
  const {campus, openScanner} = await createScenario();
  const colleague = await campus.addStaff({fullName: 'Priya Nair'});
  const phone = await openScanner();

  await phone.scanCode(campus.signToken('user', colleague));

  await phone.expectText('Staff ID', 'Priya Nair', 'No photo on file');
});

test('counts any text without a valid signature as an invalid code', async () => {
  const {campus, student, openScanner} = await createScenario();
  const alteredToken = campus.signToken('user', student).replace('v1', 'v2');
  const texts = [alteredToken, '', 'https://example.edu', 'A'.repeat(4096)];
  const phone = await openScanner();

  for (const text of texts) {
    await phone.scanCode(text);
    await phone.expectText('Denied', 'Invalid code');
    await phone.tap('Scan next');
  }

  await phone.tap('Back');
  await phone.expectCounts({total: 4, valid: 0, invalid: 4});
});

test("does not present the officer's own suspension as the holder's", async () => {
  const {campus, officer, student, openScanner} = await createScenario();
  const phone = await openScanner();
  await officer.update({isSuspended: true});

  await phone.scanCode(campus.signToken('user', student));

  await phone.expectText('No result', 'Card suspended', /Your own card/);
  expect(await phone.getResultColor()).toBe(SLATE);
});

test("closes the scanner when the officer's role changes to student", async () => {
  const {campus, officer, student, openScanner, readScans} =
    await createScenario();
  const phone = await openScanner();
  await officer.update({role: 'student'});

  await phone.showQrCodeToCamera(campus.signToken('user', student));

  await phone.page.getByRole('tab', {name: 'Tickets'}).waitFor();
  expect(await readScans()).toEqual([]);
});
