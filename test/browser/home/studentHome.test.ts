import {openStudentApp} from '../academics/openStudentApp';

describe('Home', () => {
  test('greets the student by name, with the photo', async () => {
    const app = await openStudentApp('home');

    await app.expectText('Good morning,', 'Maya Okafor');
    await app.getByRole('img', 'Photo of Maya Okafor').waitFor();
  });

  test('shows 50% on 1 April for a semester from 1 February to 31 May', async () => {
    const app = await openStudentApp('home');

    const progressBar = app.getByRole('progressbar', 'Semester progress');
    expect(await progressBar.getAttribute('aria-valuenow')).toBe('50');
    await app.expectText('50%', 'Week 9 of 18', '60 days left');
  });

  test.each([
    ['before the next one', '2027-01-20T12:00:00Z'],
    ['after the last one', '2027-07-01T12:00:00Z'],
  ])('shows the GPA and credits between semesters, %s', async (_, now) => {
    const app = await openStudentApp('home', {now});

    await app.expectText('Between semesters');
    await app.expectFigures('GPA: 3.50', 'Credits earned: 93');
  });

  test('shows a new ticket after a refresh', async () => {
    const app = await openStudentApp('home');
    await app.expectText('No upcoming tickets');
    await app.campus.addTicket(app.student, await app.campus.addEvent());

    await app.tap('Refresh');

    await app.expectSection('Next ticket', 'Graduation Ceremony');
  });

  test('opens the screen behind each card and shortcut', async () => {
    const app = await openStudentApp('home');

    for (const [controlName, title] of [
      [/^Spring 2027/, 'Academic'],
      [/GPA/, 'Academic'],
      ['Records', 'Records'],
    ]) {
      await app.tap(controlName);
      await app.getByRole('heading', title).waitFor();
      await app.tap('Back');
    }
  });

  test('opens Profile from the photo', async () => {
    const app = await openStudentApp('home');

    await app.tap('Your profile');

    await app.expectText('Sign out');
  });

  test('opens the portal in the browser', async () => {
    const app = await openStudentApp('home');

    await app.tap('Portal');

    expect((await app.getDeviceState()).openedUrls).toEqual([
      'https://portal.alderbrook.example',
    ]);
  });
});

describe('as time passes', () => {
  test('counts down to the next class', async () => {
    const app = await openStudentApp('home');
    await app.expectSection('Next class', 'in 25 min', 'Hopper 201');

    await app.advanceMinutes(10);

    await app.expectSection('Next class', 'in 15 min');
  });

  test('shows the following class once the next one starts', async () => {
    const app = await openStudentApp('home');

    await app.advanceMinutes(25);

    await app.expectSection('In class', 'Distributed Systems');
    await app.expectSection('Next class', 'Interaction Design');
  });

  test('ends the semester at campus midnight', async () => {
    const app = await openStudentApp('home', {now: '2027-05-31T23:55:00Z'});
    await app.expectText('100%', 'Last day');

    await app.advanceMinutes(5);

    await app.expectText('Between semesters', 'Tuesday 1 June');
  });

  test('updates when the app resumes', async () => {
    const app = await openStudentApp('home');

    await app.setForeground(false);
    await app.advanceMinutes(4 * 60);
    await app.setForeground(true);

    await app.expectText('Good afternoon,');
    await app.expectSection('Next class', 'Interaction Design', 'in 25 min');
  });
});

describe("after the phone's clock is set back a day", () => {
  const DAY_MS = 86_400_000;

  const openLoadedHome = async () => {
    const app = await openStudentApp('home');
    await app.expectText('No upcoming tickets');
    await app.campus.addTicket(app.student, await app.campus.addEvent());
    return app;
  };

  test('refetches when the app resumes', async () => {
    const app = await openLoadedHome();

    await app.setForeground(false);
    await app.shiftWallClock(-DAY_MS);
    await app.setForeground(true);

    await app.expectText('Graduation Ceremony', 'Thursday 1 April');
  });

  test('refetches when the network returns', async () => {
    const app = await openLoadedHome();

    await app.setOnline(false);
    await app.shiftWallClock(-DAY_MS);
    await app.setOnline(true);

    await app.expectText('Graduation Ceremony');
  });

  test('refetches when a screen gains focus', async () => {
    const app = await openLoadedHome();

    await app.shiftWallClock(-DAY_MS);
    await app.tap('Tickets');

    await app.expectText('Graduation Ceremony');
  });
});
