import {openStudentApp} from './openStudentApp';
import {createChoirTerm, createSession} from './transcripts';
import {SMALL_VIEWPORT, waitFor} from '../../support/browser';

describe('the week grid', () => {
  test('shows the course, time, type and room of a class', async () => {
    const app = await openStudentApp('schedule');

    const blockText = await app.getControl(/Monday 08:00 to 09:20/).innerText();

    expect(blockText.split('\n')).toEqual([
      'CS 412',
      '08:00',
      'Lecture',
      'Hopper 201',
    ]);
  });

  test('shows two classes on Friday 14:00–15:50 side by side', async () => {
    const app = await openStudentApp('schedule', {viewport: SMALL_VIEWPORT});

    await waitFor(async () => {
      const left = await app.getControl(/^CS 412.*Friday 14:00/).boundingBox();
      const right = await app
        .getControl(/^DES 305.*Friday 14:00/)
        .boundingBox();
      expect(right.y).toBe(left.y);
      expect(right.x).toBeCloseTo(left.x + left.width, 0);
      expect(right.x + right.width).toBeCloseTo(SMALL_VIEWPORT.width, 0);
    });
  });

  test('shows a class on Saturday, one at 07:00 and one until 22:30', async () => {
    const term = createChoirTerm(
      createSession('Sat', '10:00', '11:30'),
      createSession('Tue', '07:00', '07:50'),
      createSession('Mon', '21:00', '22:30'),
    );
    const app = await openStudentApp('schedule', {terms: [term]});

    for (const name of [/Saturday 10:00/, /Tuesday 07:00/, /to 22:30/]) {
      // A trial click fails unless the block is visible and uncovered.
      await app.getControl(name).click({trial: true});
    }
  });

  test("opens a sheet with a class's details", async () => {
    const app = await openStudentApp('schedule');

    await app.tap(/^CS 412.*Friday/);

    await app.expectSection(
      'Lab',
      'Distributed Systems',
      'Friday 2 April',
      '14:00–15:50',
      'Lab 3',
    );
  });

  test('opens a class that has no room', async () => {
    const app = await openStudentApp('schedule');

    await app.tap(/Thursday 13:00/);

    await app.expectSection('Lecture', 'Interaction Design', 'No room');
  });

  test('lists a course that has no class times', async () => {
    const app = await openStudentApp('schedule', {terms: [createChoirTerm()]});

    await app.expectSection('Courses', 'University Choir', 'No class times');
  });

  test('moves the current-time line through the class in progress', async () => {
    const app = await openStudentApp('schedule');

    await app.advanceMinutes(65);

    await waitFor(async () => {
      const line = await app.getByRole('img', 'Now, 09:40').boundingBox();
      const block = await app
        .getControl(/Thursday 09:00 to 10:20, under way/)
        .boundingBox();
      expect(line.y + line.height / 2).toBeCloseTo(
        block.y + block.height / 2,
        -1,
      );
    });
  });

  test('opens with today in view when it is wider than the screen', async () => {
    const app = await openStudentApp('schedule', {
      viewport: SMALL_VIEWPORT,
      textScale: 2,
    });

    await waitFor(async () => {
      const {x, width} = await app.getByRole('heading', 'Today').boundingBox();
      expect(x + width).toBeCloseTo(SMALL_VIEWPORT.width, 0);
    });
  });
});

describe('the day list', () => {
  test('marks the class in progress', async () => {
    const app = await openStudentApp('schedule', {now: '2027-04-01T14:30:00Z'});

    await app.tap('Day');

    expect(await app.getControl(/Now · 20 min left/).innerText()).toContain(
      'Interaction Design',
    );
  });

  test('shows the classes of the chosen day', async () => {
    const app = await openStudentApp('schedule');

    await app.tap('Day');
    await app.tap('Friday 2 April');

    await app.expectText('14:00–15:50', 'CS 412 · Lab', 'Lab 3', 'Studio B');
  });

  test('says when a day has no classes', async () => {
    const app = await openStudentApp('schedule');

    await app.tap('Day');
    await app.tap('Sunday 4 April');

    await app.expectText('No classes on Sunday.');
  });
});

describe('the week switcher', () => {
  test('moves to the next week and back to today', async () => {
    const app = await openStudentApp('schedule');

    await app.tap('Next week');
    await app.expectText('5 – 11 Apr', 'Week 10 of 18');
    await app.tap('Back to today');

    await app.expectText('29 Mar – 4 Apr', 'Week 9 of 18');
  });

  test('follows today into a new week', async () => {
    const app = await openStudentApp('schedule', {now: '2027-04-04T23:55:00Z'});

    await app.advanceMinutes(5);

    await app.expectText('5 – 11 Apr');
  });

  test('finds no classes in the week before the semester', async () => {
    const app = await openStudentApp('schedule', {now: '2027-02-02T12:00:00Z'});

    await app.tap('Previous week');

    await app.expectText('No classes this week.');
  });
});
