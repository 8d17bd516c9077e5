import fc from 'fast-check';

import {shiftDate} from '@/shared/time';

import {dateArbitrary, PROPERTY_OPTIONS, SEMESTER} from './builders';
import {formatSemesterWeek, summarizeSemester} from '../semester';

const getElapsedFraction = date =>
  summarizeSemester(SEMESTER, date).elapsedFraction;

describe('summarizeSemester', () => {
  test.each([
    ['2027-02-01', 0, ['Week 1 of 18', '119 days left']],
    ['2027-04-01', 59 / 119, ['Week 9 of 18', '60 days left']],
    ['2027-05-30', 118 / 119, ['Week 17 of 18', '1 day left']],
    ['2027-05-31', 1, ['Week 18 of 18', 'Last day']],
  ])('is in progress on %s', (today, elapsedFraction, captions) => {
    expect(summarizeSemester(SEMESTER, today)).toEqual({
      isInProgress: true,
      title: 'Spring 2027',
      elapsedFraction,
      captions,
    });
  });

  test.each([
    ['2027-01-31', 0, 'Spring 2027 starts in 1 day'],
    ['2027-06-01', 1, 'Spring 2027 ended on 31 May'],
  ])('is between semesters on %s', (today, elapsedFraction, caption) => {
    expect(summarizeSemester(SEMESTER, today)).toEqual({
      isInProgress: false,
      title: 'Between semesters',
      elapsedFraction,
      captions: [caption],
    });
  });

  test('is complete on the only day of a one-day semester', () => {
    const semester = {...SEMESTER, endDate: SEMESTER.startDate};

    expect(
      summarizeSemester(semester, semester.startDate).elapsedFraction,
    ).toBe(1);
  });

  test('is between semesters when there is no semester', () => {
    expect(summarizeSemester(null, '2027-04-01').title).toBe(
      'Between semesters',
    );
  });

  test('never loses progress from one day to the next', () => {
    fc.assert(
      fc.property(dateArbitrary, date => {
        expect(getElapsedFraction(date)).toBeLessThanOrEqual(
          getElapsedFraction(shiftDate(date, 1)),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('formatSemesterWeek, for a semester that starts on a Wednesday', () => {
  test.each([
    ['2027-01-31', 'Between semesters'],
    ['2027-02-01', 'Week 1 of 18'],
    ['2027-02-08', 'Week 2 of 18'],
    ['2027-06-06', 'Week 18 of 18'],
    ['2027-06-07', 'Between semesters'],
  ])('names the week of %s "%s"', (date, expected) => {
    const semester = {...SEMESTER, startDate: '2027-02-03'};
    expect(formatSemesterWeek(semester, date)).toBe(expected);
  });
});
