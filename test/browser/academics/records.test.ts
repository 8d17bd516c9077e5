import {openStudentApp} from './openStudentApp';
import {FALL_TERM} from './transcripts';

const TRANSFERRED_TERM = {
  semester: {
    name: 'Spring 2026',
    startDate: '2026-02-02',
    endDate: '2026-05-29',
  },
  standing: {termGpa: 3.1, gpa: 3.1, creditsEarned: 88},
};

describe('Records', () => {
  test('shows a term with its GPA, courses and grades', async () => {
    const app = await openStudentApp('records');

    await app.expectSection(
      'Fall 2026',
      'Term GPA 3.70',
      'Compilers',
      'CS 360 · 4 credits',
      'A-',
    );
  });

  test('plots the term GPA from the oldest term to the newest', async () => {
    const app = await openStudentApp('records', {
      terms: [TRANSFERRED_TERM, FALL_TERM],
    });

    const plot = app.getByRole('img', 'Spring 2026: 3.10, Fall 2026: 3.70');
    await plot.waitFor();
    expect(await plot.locator('circle').count()).toBe(2);
  });

  test('explains a term that has a GPA and no grades', async () => {
    const app = await openStudentApp('records', {terms: [TRANSFERRED_TERM]});

    await app.expectText('No course grades are on file for this term.');
  });

  test('shows grades that were posted before the term GPA', async () => {
    const app = await openStudentApp('records', {
      terms: [{...FALL_TERM, standing: null}],
    });

    await app.expectSection('Fall 2026', 'No term GPA', 'A-');
  });
});
