import {openStudentApp} from './openStudentApp';

describe('with the campus in New York and the phone in Los Angeles', () => {
  // Thursday 01:00 in New York, and Wednesday 22:00 in Los Angeles.
  const options = {
    now: '2027-04-01T05:00:00Z',
    campusTimeZone: 'America/New_York',
    timeZone: 'America/Los_Angeles',
  };

  test('counts down to the next class in New York', async () => {
    const app = await openStudentApp('home', options);

    await app.expectSection('Next class', '09:00–10:20', 'in 8 h');
  });

  test("selects New York's day as today", async () => {
    const app = await openStudentApp('schedule', options);

    await app.tap('Day');

    expect(await app.getControl('Today, Thursday 1 April').isChecked()).toBe(
      true,
    );
  });

  test('needs no Intl.DateTimeFormat', async () => {
    const app = await openStudentApp('home', options);
    await app.page.evaluate('delete Intl.DateTimeFormat');

    await app.advanceMinutes(60);

    await app.expectSection('Next class', '09:00–10:20', 'in 7 h');
  });
});

test("keeps Monday's class at 08:00 in Berlin after the clocks change", async () => {
  const app = await openStudentApp('home', {
    now: '2027-03-26T19:00:00+01:00',
    campusTimeZone: 'Europe/Berlin',
  });

  // 59 hours and the skipped hour lead to Monday 07:00.
  await app.advanceMinutes(59 * 60);

  await app.expectSection('Next class', '08:00–09:20', 'in 1 h');
});

test('counts down in a half-hour zone', async () => {
  const app = await openStudentApp('home', {
    now: '2027-04-01T08:35:00+05:30',
    campusTimeZone: 'Asia/Kolkata',
  });

  await app.expectSection('Next class', '09:00–10:20', 'in 25 min');
});

test("ignores a phone's clock that is a day ahead", async () => {
  const app = await openStudentApp('home', {clockSkewMs: 24 * 3_600_000});

  await app.expectSection('Next class', '09:00–10:20', 'in 25 min');
});
