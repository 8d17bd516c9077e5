import {createScenario} from './scenario';

const TICKETS_LINK = 'lanyard://tickets';

const addTicket = async ({campus, student}, title, startsInHours) => {
  const event = await campus.addEvent({
    title,
    startsAt: campus.clock.getInstantInHours(startsInHours),
    endsAt: campus.clock.getInstantInHours(startsInHours + 2),
  });
  await campus.addTicket(student, event);
};

test('a student with no tickets sees the empty state', async () => {
  const {campus, ticket, openLink} = await createScenario();
  await campus.store.tickets.doc(ticket.id).delete();

  const phone = await openLink(TICKETS_LINK);

  await phone.expectText('No tickets yet.');
});

test('a row shows the title, venue, campus time and status', async () => {
  const {openLink} = await createScenario({
    startsAt: '2030-05-14T02:00:00.000Z',
  });

  const phone = await openLink(TICKETS_LINK, {timeZone: 'America/Los_Angeles'});

  await phone.expectText(
    'Upcoming',
    'Graduation Ceremony',
    'Great Hall',
    'Today, 02:00',
    'Valid',
  );
});

test('tickets are grouped into Upcoming and Past, sorted by event start', async () => {
  const scenario = await createScenario();
  await addTicket(scenario, 'Careers Fair', 48);
  await addTicket(scenario, 'Spring Concert', -48);

  const phone = await scenario.openLink(TICKETS_LINK);
  await phone.expectText('Past');

  expect(await phone.readText()).toMatch(
    /Upcoming.*Graduation Ceremony.*Careers Fair.*Past.*Spring Concert/s,
  );
});

test("a row opens its ticket's code", async () => {
  const {ticket, openLink} = await createScenario();
  const phone = await openLink(TICKETS_LINK);
  await phone.expectText('Upcoming');

  await phone.tap(/Graduation Ceremony/);

  expect(await phone.readQrCode()).toContain(`v1.ticket.${ticket.id}.`);
});

test('a list of 200 tickets renders only the rows near the viewport', async () => {
  const scenario = await createScenario();
  await Promise.all(
    Array.from({length: 200}, (_, index) =>
      addTicket(scenario, `Lecture ${index}`, index),
    ),
  );

  const phone = await scenario.openLink(TICKETS_LINK);
  await phone.expectText('Lecture 12');

  expect(await phone.getByText(/^Lecture \d+$/).count()).toBeLessThan(40);
});

test('Home skips a cancelled ticket for the next one', async () => {
  const scenario = await createScenario();
  await scenario.ticket.update({isCancelled: true});
  await addTicket(scenario, 'Careers Fair', 48);

  const phone = await scenario.openLink('lanyard://home');

  await phone.expectText('Next ticket', 'Careers Fair');
});
