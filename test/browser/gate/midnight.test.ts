import {createScenario} from './scenario';

const openHomeWithOneScan = async (now: string) => {
  const scenario = await createScenario({timeZone: 'America/New_York', now});
  await scenario.recordInvalidScans(1);
  const phone = await scenario.openHome({timeZone: 'Asia/Tokyo'});
  await phone.expectCounts({total: 1, valid: 0, invalid: 1});
  return {...scenario, phone};
};

test.each([
  ['23-hour', '2030-03-10T23:50:00-04:00'],
  ['25-hour', '2030-11-03T23:50:00-05:00'],
])('the counts reset once at the end of a %s campus day', async (_, now) => {
  const {phone} = await openHomeWithOneScan(now);

  await phone.advanceMinutes(11);

  await phone.expectCounts({total: 0, valid: 0, invalid: 0});
  await phone.advanceMinutes(90);
  expect(phone.listCalls('getScanStats')).toHaveLength(2);
});

test('the counts reset when the app reaches midnight before the server', async () => {
  const {phone} = await openHomeWithOneScan('2030-05-14T23:50:00-04:00');
  await Promise.all([
    phone.page.waitForResponse('**/getScanStats'),
    phone.fastForward(11 * 60_000),
  ]);

  await phone.advanceMinutes(11);

  await phone.expectCounts({total: 0, valid: 0, invalid: 0});
});

test('offline, cached counts show only until the end of their day', async () => {
  const {phone} = await openHomeWithOneScan('2030-05-14T23:50:00-04:00');
  await phone.setOnline(false);
  await phone.expectText(/last updated 23:5\d/, 'Total', 'Unknown code');

  await phone.advanceMinutes(11);

  await phone.expectText("Couldn't load today's scans");
  await phone.expectNoText('Total', 'Unknown code');
});

test('an open history empties at campus midnight', async () => {
  const {phone} = await openHomeWithOneScan('2030-05-14T23:50:00-04:00');
  await phone.tap('See all scans');
  await phone.expectText('Scan history', 'Unknown code');

  await phone.advanceMinutes(11);

  await phone.expectText('No scans yet today');
});
