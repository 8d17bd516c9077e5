import {
  addStaffedGate,
  addTicketHolder,
  createTestCampus,
} from '../support/backend';
import {
  advanceTime,
  openPage,
  SMALL_VIEWPORT,
  waitFor,
} from '../support/browser';

const COUNTDOWN = /^New code in \d+ s$/;

let campus;

beforeAll(async () => {
  campus = await createTestCampus({timeZone: 'America/New_York'});
});

beforeEach(() => campus.clock.setTime('2027-06-12T14:30:00Z'));

afterAll(() => campus.close());

const addSharedPass = async (label = 'Grandma Rose') => {
  const holder = await addTicketHolder(campus, {
    doorsOpenAt: '2027-06-12T13:15:00.000Z',
    startsAt: '2027-06-12T14:00:00.000Z',
    endsAt: '2027-06-12T17:00:00.000Z',
  });
  const pass = await campus.addPass(holder.student, holder.ticket, label);
  return {...holder, pass};
};

const getHorizontalOverflow = ({page}) =>
  page.evaluate('document.documentElement.scrollWidth - window.innerWidth');

test('shows the pass in campus time, on a phone in another time zone', async () => {
  const {pass, student} = await addSharedPass();

  const guest = await openPage(pass.link, {timeZone: 'Asia/Tokyo'});

  await guest.expectText(
    'Graduation Ceremony',
    'Great Hall',
    'Saturday 12 June 2027',
    '10:00 – 13:00',
    '09:15',
    'Grandma Rose',
    student.fullName,
    COUNTDOWN,
  );
});

test('its QR code admits the guest', async () => {
  const {pass} = await addSharedPass();
  const {scanText} = await addStaffedGate(campus);
  const guest = await openPage(pass.link, {viewport: SMALL_VIEWPORT});

  const verdict = await scanText(await guest.readQrCode());

  expect(verdict).toMatchObject({
    result: 'granted',
    guestLabel: 'Grandma Rose',
  });
});

test('shows the check-in instead of the code, without a reload', async () => {
  const {pass} = await addSharedPass();
  const {scanSubject} = await addStaffedGate(campus, 'Gate 2');
  const guest = await openPage(pass.link);
  await guest.expectText(COUNTDOWN);

  await scanSubject('guest_pass', pass);
  await advanceTime(campus, guest, {seconds: 30});

  await guest.expectText('Checked in', /^12 June at 10:3\d, Gate 2$/);
  await guest.expectNoText(COUNTDOWN);
});

test('rotates the code after 30 seconds', async () => {
  const {pass} = await addSharedPass();
  const guest = await openPage(pass.link);
  const firstCode = await guest.readQrCode();

  await advanceTime(campus, guest, {seconds: 30});

  await guest.readNextQrCode(firstCode);
  await guest.expectText(/^New code in (30|2\d) s$/);
});

test("keeps counting down when the phone's clock jumps by a day", async () => {
  const {pass} = await addSharedPass();
  const guest = await openPage(pass.link);
  await guest.expectText(COUNTDOWN);

  await guest.shiftWallClock(86_400_000);
  await advanceTime(campus, guest, {seconds: 11});

  await guest.expectText(/^New code in 1\d s$/);
});

test('hides the old code when the page becomes visible again, until a new one arrives', async () => {
  const {pass} = await addSharedPass();
  const guest = await openPage(pass.link);
  const oldCode = await guest.readQrCode();
  const heldRoutes = [];
  await guest.page.route('**/passPage', route => heldRoutes.push(route), {
    times: 1,
  });

  campus.clock.advanceSeconds(600);
  await guest.shiftWallClock(600_000);
  await guest.page.evaluate(
    "document.dispatchEvent(new Event('visibilitychange'))",
  );

  await guest.expectText('Loading your pass…');
  expect(await guest.page.getByRole('img').count()).toBe(0);
  await waitFor(() => expect(heldRoutes).toHaveLength(1));
  await heldRoutes[0].continue();
  await guest.readNextQrCode(oldCode);
});

describe('a code that expired offline', () => {
  let guest;
  let oldCode;

  beforeEach(async () => {
    const {pass} = await addSharedPass();
    guest = await openPage(pass.link);
    oldCode = await guest.readQrCode();
    await guest.page.context().setOffline(true);
    await guest.expectText('You are offline');
    await advanceTime(campus, guest, {seconds: 61});
  });

  test('stays on screen with a warning', async () => {
    await guest.expectText('offline – may be refused');
    expect(await guest.readQrCode()).toBe(oldCode);
  });

  test('is renewed when the network returns', async () => {
    await guest.expectText('offline – may be refused');

    await guest.page.context().setOffline(false);

    await guest.readNextQrCode(oldCode);
    await guest.expectNoText(/offline/);
  });
});

test('requests only its own URL, without the link secret', async () => {
  const {pass} = await addSharedPass();
  const guest = await openPage('about:blank');
  const requestUrls = new Set();
  guest.page.on('request', request => requestUrls.add(request.url()));

  await guest.page.goto(pass.link);
  await guest.expectText(COUNTDOWN);

  expect([...requestUrls]).toEqual([`${campus.functionsUrl}/passPage`]);
});

test('shows the second pass when its link opens in the same tab', async () => {
  const {pass, student, ticket} = await addSharedPass();
  const secondPass = await campus.addPass(student, ticket, 'Grandpa Joe');
  const guest = await openPage(pass.link);
  await guest.expectText('Grandma Rose');

  await guest.page.evaluate(`location.href = '${secondPass.link}'`);

  await guest.expectText('Grandpa Joe');
  expect(await guest.readQrCode()).toContain(secondPass.id);
});

test.each(['<b>Gran</b> & "Pa"', '祖母'.repeat(20), 'جدتي'.repeat(10)])(
  'shows the label %s as typed',
  async label => {
    const {pass} = await addSharedPass(label);

    const guest = await openPage(pass.link, {viewport: SMALL_VIEWPORT});

    await guest.expectText(label);
    expect(await getHorizontalOverflow(guest)).toBe(0);
  },
);
