import {createTestCampus} from '../../support/backend';
import {
  advanceTime,
  openPhone,
  SMALL_VIEWPORT,
  waitFor,
} from '../../support/browser';

const OFFLINE_LABEL = 'offline – may be refused';
const FULL_COUNTDOWN = /^New code in (30|2\d) s$/;
const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

let campus;
let student;
let phone;

const openIdScreen = async (phoneOptions = {}) => {
  phone = await openPhone({
    functionsPort: campus.functionsPort,
    ...phoneOptions,
  });
  await phone.signIn(student);
  await phone.tap('ID');
  return phone.readQrCode();
};

const verifyToken = async token => {
  const [officer, gate] = await Promise.all([
    campus.addStaff(),
    campus.addGate(),
  ]);
  const verdict = await officer.call('verifyScan', {token, gateId: gate.id});
  return verdict.result;
};

const expectBrightness = isBrightnessRaised =>
  waitFor(async () =>
    expect(await phone.getDeviceState()).toMatchObject({isBrightnessRaised}),
  );

beforeEach(async () => {
  campus = await createTestCampus();
  student = await campus.addStudent();
  await campus.addPhoto(student);
});
afterEach(() => campus.close());

describe('the card', () => {
  test('shows the name, number, card code and program', async () => {
    await openIdScreen();
    const {fullName, studentNumber, cardCode, program} = student;
    await phone.expectText(fullName, studentNumber, cardCode, program);
  });

  test('fits above the tab bar at 360×640', async () => {
    await openIdScreen({viewport: {width: 360, height: 640}});
    const countdown = await phone.page.getByRole('timer').boundingBox();
    const tab = await phone.getControl('ID').boundingBox();
    expect(countdown.y + countdown.height).toBeLessThan(tab.y);
  });

  test('shows a scannable code at 320×568', async () => {
    const token = await openIdScreen({viewport: SMALL_VIEWPORT});
    expect(await verifyToken(token)).toBe('granted');
  });

  test('shows a suspension', async () => {
    await student.update({isSuspended: true});
    await openIdScreen();
    await phone.expectText(/^Card suspended/);
  });

  test('shows its code although the brightness service throws', async () => {
    const token = await openIdScreen({isBrightnessFailing: true});
    expect(await verifyToken(token)).toBe('granted');
  });
});

describe('rotation', () => {
  test('after 30 seconds the code changes and the countdown resets', async () => {
    const firstToken = await openIdScreen();
    await advanceTime(campus, phone, {seconds: 30});
    await phone.readNextQrCode(firstToken);
    await phone.expectText(FULL_COUNTDOWN);
    expect(phone.listCalls('issueToken')).toHaveLength(2);
  });

  describe.each([
    ['the screen', () => phone.tap('Profile')],
    ['the app', () => phone.setForeground(false)],
  ])('leaving %s', (_description, leaveIdScreen) => {
    test('stops the token requests', async () => {
      await openIdScreen();
      await leaveIdScreen();
      await advanceTime(campus, phone, {minutes: 2});
      await advanceTime(campus, phone, {minutes: 2});
      expect(phone.listCalls('issueToken')).toHaveLength(1);
    });

    test('restores the brightness', async () => {
      await openIdScreen();
      await expectBrightness(true);
      await leaveIdScreen();
      await expectBrightness(false);
    });
  });

  test('after a 10-minute sleep the old code is hidden until a new one arrives', async () => {
    const oldToken = await openIdScreen();
    const heldReply = await phone.holdNextReply('issueToken');
    await phone.setForeground(false);
    // In deep sleep only the wall clock advances.
    await phone.setClockSkew(10 * MINUTE_MS);
    campus.clock.advanceSeconds(600);

    await phone.setForeground(true);
    expect(await phone.page.getByTestId('qr-code').count()).toBe(0);

    await heldReply.release();
    expect(await verifyToken(await phone.readNextQrCode(oldToken))).toBe(
      'granted',
    );
  });
});

describe("the phone's clock", () => {
  test.each([10 * MINUTE_MS, -10 * MINUTE_MS, DAY_MS, -DAY_MS])(
    'can be %i ms off',
    async clockSkewMs => {
      const token = await openIdScreen({clockSkewMs});
      await phone.expectText(FULL_COUNTDOWN);
      expect(await verifyToken(token)).toBe('granted');
    },
  );

  test.each([DAY_MS, -DAY_MS])(
    'can jump %i ms during the countdown',
    async clockSkewMs => {
      const token = await openIdScreen();
      await phone.setClockSkew(clockSkewMs);
      await advanceTime(campus, phone, {seconds: 11});
      await phone.expectText(/^New code in 1\d s$/);
      expect(await phone.readQrCode()).toBe(token);
    },
  );
});

describe('offline', () => {
  test('the last code stays, marked once it has expired', async () => {
    const token = await openIdScreen();
    await phone.setOnline(false);
    await advanceTime(campus, phone, {seconds: 35});
    await phone.expectText(/^Valid for \d+ s$/);

    await advanceTime(campus, phone, {seconds: 25});

    await phone.expectText(OFFLINE_LABEL);
    expect(await phone.readQrCode()).toBe(token);
  });

  test('a fresh code appears with no tap when the network returns', async () => {
    const oldToken = await openIdScreen();
    await phone.setOnline(false);
    await advanceTime(campus, phone, {minutes: 2});
    await phone.expectText(OFFLINE_LABEL);

    await phone.setOnline(true);

    expect(await verifyToken(await phone.readNextQrCode(oldToken))).toBe(
      'granted',
    );
  });

  test.each([
    ['with no network', () => phone.setOnline(false)],
    ['on a network that never answers', () => phone.hangNetwork()],
  ])(
    'a cold start %s shows the cached card',
    async (_description, breakNetwork) => {
      const token = await openIdScreen();
      await phone.waitUntilStored('issueToken');
      await breakNetwork();

      await phone.restartApp({initialUrl: 'lanyard://id'});

      await phone.expectText(
        student.cardCode,
        /last updated \d\d:\d\d|last updated \d+ \w+/,
      );
      expect(
        await phone.page
          .getByAltText(`Photo of ${student.fullName}`)
          .last()
          .isVisible(),
      ).toBe(true);
      expect(await phone.readQrCode()).toBe(token);
    },
  );
});
