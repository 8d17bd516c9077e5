import {openStudentApp} from '../academics/openStudentApp';

const FRIDAY_EVENING = '2027-04-02T19:00:00Z';

describe('the next class', () => {
  test("is Monday's on Friday evening", async () => {
    const app = await openStudentApp('home', {now: FRIDAY_EVENING});

    await app.expectSection('Next class', 'Mon 5 Apr', '08:00–09:20');
  });

  test('includes every class that starts at the same time', async () => {
    const app = await openStudentApp('home', {now: '2027-04-02T12:00:00Z'});

    await app.expectSection(
      'Next classes',
      'Distributed Systems',
      'Interaction Design',
    );
  });

  test("is absent after the semester's last class", async () => {
    const app = await openStudentApp('home', {now: '2027-05-31T10:00:00Z'});

    await app.expectSection('Next class', 'No upcoming classes');
  });

  test('opens the schedule on its own day', async () => {
    const app = await openStudentApp('home', {now: FRIDAY_EVENING});

    await app.tap(/Distributed Systems/);

    expect(await app.getControl('Monday 5 April').isChecked()).toBe(true);
  });
});
