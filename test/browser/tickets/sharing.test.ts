import {
  createScenario,
  LABEL_FIELD,
  revokePass,
  shareNewPass,
  submitNewPass,
} from './scenario';
import {addStaffedGate} from '../../support/backend';
import {advanceTime, openPage} from '../../support/browser';

const expectSharingDisabled = async (phone, reason) => {
  await phone.expectText(reason);
  expect(await phone.getControl('Share pass').isDisabled()).toBe(true);
};

describe('Share pass is disabled', () => {
  test('at the guest limit', async () => {
    const {addPass, openDetail} = await createScenario();
    await addPass();
    await addPass();

    await expectSharingDisabled(
      await openDetail(),
      'Guest limit reached for this ticket',
    );
  });

  test('for a suspended card', async () => {
    const {student, openDetail} = await createScenario();
    await student.update({isSuspended: true});

    await expectSharingDisabled(await openDetail(), 'Card suspended');
  });

  test('when the event ends while the ticket is open', async () => {
    const {campus, openDetail} = await createScenario({
      endsAt: '2030-05-14T10:10:00.000Z',
    });
    const phone = await openDetail();

    await advanceTime(campus, phone, {minutes: 10});

    await expectSharingDisabled(phone, 'Event has ended');
  });
});

describe('the label', () => {
  test.each(['<b>Gran</b> & "Pa"', '祖母'.repeat(20), 'جدتي'.repeat(10)])(
    '%s appears as typed, in the app and on the pass page',
    async label => {
      const {openDetail} = await createScenario();
      const phone = await openDetail();

      const passPage = await openPage(await shareNewPass(phone, label));

      await phone.expectText(label);
      await passPage.expectText(label);
    },
  );

  test('is omitted when blank', async () => {
    const {openDetail, readPasses} = await createScenario();
    const phone = await openDetail();

    await shareNewPass(phone, '   ');

    await phone.expectText('Guest 1');
    expect(await readPasses()).toMatchObject([{label: null}]);
  });

  test('is refused at 41 characters, before any request', async () => {
    const {openDetail} = await createScenario();
    const phone = await openDetail();

    await submitNewPass(phone, 'a'.repeat(41));

    await phone.expectText('Use at most 40 characters');
    expect(phone.listCalls('createGuestPass')).toEqual([]);
  });

  test('is kept when the sheet is closed and opened again', async () => {
    const {openDetail} = await createScenario();
    const phone = await openDetail();
    await phone.tap('Share pass');
    await phone.fill(LABEL_FIELD, 'Gran');

    await phone.tap('Close');
    await phone.tap('Share pass');

    expect(await phone.page.getByLabel(LABEL_FIELD).inputValue()).toBe('Gran');
  });
});

test('submitting twice from the keyboard creates one pass', async () => {
  const {openDetail, readPasses} = await createScenario();
  const phone = await openDetail();
  await phone.tap('Share pass');
  const reply = await phone.holdNextReply('createGuestPass');

  await phone.page.getByLabel(LABEL_FIELD).press('Enter');
  await reply.waitUntilHeld();
  await phone.page.getByLabel(LABEL_FIELD).press('Enter');
  await reply.release();
  await phone.closeShareSheet();

  expect(await readPasses()).toHaveLength(1);
});

test('Share again sends the same link, also at the guest limit', async () => {
  const {addPass, openDetail} = await createScenario({maxGuestsPerTicket: 1});
  const pass = await addPass('Gran');
  const phone = await openDetail();

  await phone.tap('Share again with Gran');

  expect(await phone.closeShareSheet()).toBe(pass.link);
});

describe('revoking', () => {
  test('does nothing unless it is confirmed', async () => {
    const {addPass, openDetail} = await createScenario();
    await addPass('Gran');
    const phone = await openDetail();

    await phone.tap('Revoke the pass for Gran');
    await phone.tap('Keep pass');
    await phone.expectNoText('Revoke this pass?');

    expect(phone.listCalls('revokeGuestPass')).toEqual([]);
  });

  test('allows another pass at the guest limit', async () => {
    const {addPass, openDetail} = await createScenario({maxGuestsPerTicket: 1});
    await addPass('Gran');
    const phone = await openDetail();

    await revokePass(phone, 'Gran');
    await shareNewPass(phone, 'Pa');

    await phone.expectText('Revoked', 'Pa', 'Unused');
  });

  test('is refused if the guest checks in during the confirmation', async () => {
    const {campus, addPass, openDetail} = await createScenario();
    const {scanSubject} = await addStaffedGate(campus);
    const pass = await addPass('Gran');
    const phone = await openDetail();

    await phone.tap('Revoke the pass for Gran');
    await scanSubject('guest_pass', pass);
    await phone.tap('Revoke pass');

    await phone.expectText('Guest already checked in');
  });
});
