import {openStudentApp} from './openStudentApp';
import {SPRING_TERM} from './transcripts';

const EMPTY_TEXTS_BY_PATH = {
  home: ['No upcoming classes', 'No upcoming tickets'],
  academic: ['No courses yet.'],
  schedule: ['No classes this week.'],
  records: ['No records yet.'],
};

describe('a fresh account', () => {
  test('has an empty state on each screen', async () => {
    const app = await openStudentApp('home', {
      terms: [{semester: SPRING_TERM.semester}],
    });

    for (const [path, emptyTexts] of Object.entries(EMPTY_TEXTS_BY_PATH)) {
      await app.openDeepLink(`lanyard://${path}`);
      await app.expectText(...emptyTexts);
    }
  });

  test('has no GPA and no credits before any semester is imported', async () => {
    const app = await openStudentApp('home', {terms: []});

    await app.expectText('Between semesters');
    await app.expectFigures('GPA: –', 'Credits earned: 0');
  });
});
