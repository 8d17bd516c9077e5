import {openStudentApp} from './openStudentApp';

describe('Academic', () => {
  test('shows the semester, the GPA with two decimals and the credits', async () => {
    const app = await openStudentApp('academic');

    await app.expectText('Spring 2027');
    await app.expectFigures(
      'GPA: 3.50',
      'Credits earned: 93',
      'Credits this semester: 13',
    );
  });

  test('lists each course, also one with no class times or no credits', async () => {
    const app = await openStudentApp('academic');

    await app.expectText('Distributed Systems', 'CS 412 · 4 credits');
    await app.expectText('Senior Thesis', 'CS 499 · 6 credits');
    await app.expectText('Orientation', '0010 · 0 credits');
  });
});
