import {
  addStaffedGate,
  callConcurrently,
  createTestCampus,
} from '../support/backend';

let campus;

beforeAll(async () => {
  campus = await createTestCampus({timeZone: 'Europe/Berlin'});
});

afterAll(() => campus.close());

const listPages = async (officer, filter) => {
  const pages = [];
  let cursor = null;
  do {
    const page = await officer.call('listScans', {filter, cursor});
    pages.push(page.scans);
    cursor = page.nextCursor;
  } while (cursor);
  return pages;
};

describe('with 25 valid and 20 invalid scans', () => {
  const scanIdsNewestFirst = [];
  let officer;

  beforeAll(async () => {
    campus.clock.setTime('2027-04-01T10:00:00Z');
    const staffedGate = await addStaffedGate(campus);
    const student = await campus.addStudent();
    officer = staffedGate.officer;
    for (let index = 0; index < 45; index += 1) {
      const text =
        index < 25 ? campus.signToken('user', student) : 'not a token';
      scanIdsNewestFirst.unshift((await staffedGate.scanText(text)).scanId);
      campus.clock.advanceSeconds(1);
    }
  });

  test('getScanStats returns the counts and the 20 most recent scans', async () => {
    const stats = await officer.call('getScanStats');

    expect(stats).toMatchObject({
      date: '2027-04-01',
      total: 45,
      valid: 25,
      invalid: 20,
    });
    expect(stats.recent.map(scan => scan.id)).toEqual(
      scanIdsNewestFirst.slice(0, 20),
    );
  });

  test('listScans pages through every scan, newest first', async () => {
    const pages = await listPages(officer, 'all');

    expect(pages.flat().map(scan => scan.id)).toEqual(scanIdsNewestFirst);
  });

  test.each([
    ['valid', 'granted', [20, 5]],
    ['invalid', 'denied', [20]],
  ])(
    'the %s filter returns only %s scans',
    async (filter, result, pageSizes) => {
      const pages = await listPages(officer, filter);

      expect(pages.map(page => page.length)).toEqual(pageSizes);
      expect(pages.flat().filter(scan => scan.result !== result)).toEqual([]);
    },
  );
});

test('paging loses no scan among those of the same millisecond', async () => {
  campus.clock.setTime('2027-04-01T10:00:00Z');
  const {officer, scanText} = await addStaffedGate(campus);
  await Promise.all(
    callConcurrently(25, async () => {
      const {scanId} = await scanText('not a token');
      await campus.store.scans
        .doc(scanId)
        .update({scannedAt: '2027-04-01T10:00:00.000Z'});
    }),
  );

  const scans = (await listPages(officer, 'all')).flat();

  expect(scans).toHaveLength(25);
  expect(new Set(scans.map(scan => scan.id)).size).toBe(25);
});

test.each([
  [24, '2027-04-01', '2027-03-31T22:00:00Z'],
  [23, '2027-03-28', '2027-03-27T23:00:00Z'],
  [25, '2027-10-31', '2027-10-30T22:00:00Z'],
])(
  'the counts of a %i-hour day reset once, at campus midnight',
  async (hourCount, date, midnight) => {
    const {officer, scanSubject, scanText} = await addStaffedGate(campus);
    const setMinutesAfterMidnight = minutes =>
      campus.clock.setTime(Date.parse(midnight) + minutes * 60_000);

    setMinutesAfterMidnight(-1);
    await scanSubject('user', officer);
    setMinutesAfterMidnight(0);
    await scanSubject('user', officer);
    setMinutesAfterMidnight(hourCount * 60 - 1);
    await scanText('not a token');

    expect(await officer.call('getScanStats')).toMatchObject({
      date,
      total: 2,
      valid: 1,
      invalid: 1,
    });
    expect((await listPages(officer, 'all')).flat()).toHaveLength(2);

    setMinutesAfterMidnight(hourCount * 60);
    expect(await officer.call('getScanStats')).toMatchObject({
      total: 0,
      recent: [],
    });
  },
);
