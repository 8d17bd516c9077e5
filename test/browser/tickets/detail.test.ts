import {createScenario} from './scenario';
import {addStaffedGate, addTicketHolder} from '../../support/backend';
import {waitFor} from '../../support/browser';

test('raises the brightness while the code is shown', async () => {
  const {openDetail} = await createScenario();

  const phone = await openDetail();
  await phone.readQrCode();

  expect(await phone.getDeviceState()).toMatchObject({
    isBrightnessRaised: true,
  });
});

test("keeps the brightness raised from a ticket's code to a guest's and back", async () => {
  const {addPass, openDetail} = await createScenario();
  await addPass('Gran');
  const phone = await openDetail();
  const expectRaisedBrightness = async caption => {
    await phone.expectText(caption, /^New code/);
    expect(await phone.getDeviceState()).toMatchObject({
      isBrightnessRaised: true,
    });
  };

  await phone.tap('Show code for Gran');
  await expectRaisedBrightness('Admit one guest');

  await phone.tap('Back');
  await expectRaisedBrightness('Admit one');
});

test("shows the ticket's check-in without a refresh", async () => {
  const {campus, ticket, openDetail} = await createScenario();
  const {scanSubject} = await addStaffedGate(campus);
  const phone = await openDetail();

  await scanSubject('ticket', ticket);
  await phone.fastForward(5_000);

  await phone.expectText('Used', /^Checked in · Today, 10:0\d$/);
});

test('polls the open ticket and not the whole list', async () => {
  const {campus, ticket, openDetail} = await createScenario();
  const {scanSubject} = await addStaffedGate(campus);
  const phone = await openDetail();

  await scanSubject('ticket', ticket);
  await phone.fastForward(5_000);
  await phone.expectText('Used');

  expect(phone.listCalls('getTickets').at(-1).data).toEqual({
    ticketId: ticket.id,
  });
});

test("shows a check-in after the phone's clock was set forward in the background", async () => {
  const {campus, ticket, openDetail} = await createScenario();
  const {scanSubject} = await addStaffedGate(campus);
  const phone = await openDetail();
  await phone.readQrCode();
  // Only these two replies correct the app's clock.
  const heldReplies = [
    await phone.holdNextReply('getProfile'),
    await phone.holdNextReply('issueToken'),
  ];
  await phone.setForeground(false);
  await phone.shiftWallClock(3_600_000);
  await campus.store.events.doc(ticket.eventId).update({venue: 'Stadium'});
  await phone.setForeground(true);
  await phone.expectText('Stadium');
  await Promise.all(heldReplies.map(reply => reply.release()));
  await phone.readQrCode();

  await scanSubject('ticket', ticket);
  await phone.fastForward(5_000);

  await phone.expectText('Used');
});

test('does not poll before the doors open', async () => {
  const {openDetail} = await createScenario({
    doorsOpenAt: '2030-05-14T11:00:00.000Z',
    startsAt: '2030-05-14T12:00:00.000Z',
  });
  const phone = await openDetail();
  await phone.readQrCode();
  const initialCallCount = phone.listCalls('getTickets').length;

  await phone.fastForward(30_000);
  await waitFor(() =>
    expect(phone.listCalls('issueToken').length).toBeGreaterThan(1),
  );

  expect(phone.listCalls('getTickets')).toHaveLength(initialCallCount);
});

test("the host's phone admits a guest who has no phone", async () => {
  const {campus, addPass, openDetail} = await createScenario();
  const {scanText} = await addStaffedGate(campus);
  await addPass('Gran');
  const phone = await openDetail();

  await phone.tap('Show code for Gran');
  await phone.expectText('Admit one guest');
  const verdict = await scanText(await phone.readQrCode());

  expect(verdict).toMatchObject({result: 'granted', guestLabel: 'Gran'});
});

test("a link to another student's ticket leads back to the list", async () => {
  const {campus, openLink} = await createScenario();
  const otherHolder = await addTicketHolder(campus);

  const phone = await openLink(`lanyard://tickets/${otherHolder.ticket.id}`);
  await phone.expectText('Ticket not found');
  await phone.tap('See your tickets');

  await phone.expectText('Upcoming');
});
