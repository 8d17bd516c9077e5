import {createScenario} from './scenario';
import {waitFor, type Phone} from '../../support/browser';

/** The oldest scan is a granted ticket, and the invalid scans follow it. */
const openHistory = async (invalidScanCount: number) => {
  const scenario = await createScenario();
  await scenario.recordScan(
    scenario.campus.signToken('ticket', scenario.ticket),
  );
  await scenario.recordInvalidScans(invalidScanCount);
  const phone = await scenario.openHome();
  await phone.tap('See all scans');
  await phone.expectText('Scan history', /^(Granted|Denied) · /);
  return {...scenario, phone};
};

const scrollToText = (phone: Phone, text: string) =>
  waitFor(async () => {
    await phone.page.mouse.move(200, 400);
    await phone.page.mouse.wheel(0, 2_000);
    expect(await phone.getByText(text).count()).toBe(1);
  });

test('filters the scans by their result', async () => {
  const {phone} = await openHistory(1);
  await phone.expectText('Granted · Ticket', 'Denied · Invalid code');

  await phone.tap('Valid');
  await phone.expectText('Granted · Ticket');
  await phone.expectNoText('Denied · Invalid code');

  await phone.tap('Invalid');
  await phone.expectText('Denied · Invalid code');
  await phone.expectNoText('Granted · Ticket');
});

test('opens with one page', async () => {
  const {phone} = await openHistory(45);

  expect(phone.listCalls('listScans')).toHaveLength(1);
});

test('loads each older page once on scrolling', async () => {
  const {phone} = await openHistory(45);

  await scrollToText(phone, 'Maya Okafor');

  expect(phone.listCalls('listScans')).toHaveLength(3);
  await phone.expectNoText('Show older scans');
});

test('an older page that failed to load can be loaded again', async () => {
  const {phone} = await openHistory(20);
  await phone.dropNextReply('listScans');
  await scrollToText(phone, "Can't reach the server, try again");

  await phone.tap('Show older scans');

  await scrollToText(phone, 'Maya Okafor');
});

test('shows the first page from the cache after an offline restart', async () => {
  const {phone} = await openHistory(1);
  await phone.waitUntilStored('listScans');
  await phone.restartApp({isOnline: false});

  await phone.tap('See all scans');

  await phone.expectText(
    'Scan history',
    'Maya Okafor',
    /^Offline · last updated/,
  );
});

test('logs an entry from a row on an older page', async () => {
  const {phone} = await openHistory(20);
  await scrollToText(phone, 'Maya Okafor');

  await phone.tap(/^Maya Okafor/);
  await phone.tap('Log entry');

  await phone.expectText('Granted · Ticket · Logged');
  await phone.expectNoText('Log entry');
});

test('undoes a check-in from its row, which can then not be logged', async () => {
  const {phone, ticket} = await openHistory(0);

  await phone.tap(/^Maya Okafor/);
  await phone.tap('Undo');
  await phone.tap('Undo check-in');

  await phone.expectText('Undone · Ticket', /Undone at 10:\d\d/);
  await phone.expectNoText('Log entry');
  expect(await ticket.read()).toMatchObject({checkIn: null});
});
