import fc from 'fast-check';

import {listDates} from '@/shared/time';

import {
  createFixedOffsets,
  createSession,
  createTimetable,
  PROPERTY_OPTIONS,
  SEMESTER,
  sessionArbitrary,
} from './builders';
import {
  listClassesOnDate,
  listCurrentClasses,
  listNextClasses,
} from '../timetable';

const MONDAY_CLASS = createSession(1, '08:00', '09:20');
const FRIDAY_CLASS = createSession(5, '14:00', '15:50');
const BERLIN_OFFSETS = [
  ...createFixedOffsets(60),
  {startsAt: '2027-03-28T01:00:00Z', offsetMinutes: 120},
];

describe('listClassesOnDate', () => {
  test.each([
    ['2027-01-25', 0],
    [SEMESTER.startDate, 1],
    [SEMESTER.endDate, 1],
    ['2027-06-07', 0],
  ])('on Monday %s finds %i', (date, expectedCount) => {
    expect(
      listClassesOnDate(createTimetable([MONDAY_CLASS]), date),
    ).toHaveLength(expectedCount);
  });

  test('finds none without a semester', () => {
    const timetable = {...createTimetable([MONDAY_CLASS]), semester: null};
    expect(listClassesOnDate(timetable, '2027-03-29')).toEqual([]);
  });
});

describe('listCurrentClasses', () => {
  test.each([
    ['07:59', 0],
    ['08:00', 1],
    ['09:19', 1],
    ['09:20', 0],
  ])('at %s finds %i of a class from 08:00 to 09:20', (time, expectedCount) => {
    const nowMs = Date.parse(`2027-03-29T${time}Z`);
    expect(
      listCurrentClasses(createTimetable([MONDAY_CLASS]), nowMs),
    ).toHaveLength(expectedCount);
  });
});

describe('listNextClasses', () => {
  const listNextDates = (sessions, now) =>
    listNextClasses(createTimetable(sessions), Date.parse(now)).map(
      ({date}) => date,
    );

  test("finds Monday's class on Friday evening", () => {
    expect(
      listNextDates([MONDAY_CLASS, FRIDAY_CLASS], '2027-04-02T19:00Z'),
    ).toEqual(['2027-04-05']);
  });

  test("finds next week's class once the only one has started", () => {
    expect(listNextDates([MONDAY_CLASS], '2027-03-29T08:00Z')).toEqual([
      '2027-04-05',
    ]);
  });

  test('finds both classes that start together', () => {
    expect(
      listNextDates([FRIDAY_CLASS, FRIDAY_CLASS], '2027-04-01T12:00Z'),
    ).toEqual(['2027-04-02', '2027-04-02']);
  });

  test('finds the first class of a semester that is weeks away', () => {
    expect(listNextDates([FRIDAY_CLASS], '2027-01-04T12:00Z')).toEqual([
      '2027-02-05',
    ]);
  });

  test("finds none after the semester's last class", () => {
    expect(listNextDates([FRIDAY_CLASS], '2027-05-28T16:00Z')).toEqual([]);
  });

  test.each([
    ['Berlin, after the clocks change', BERLIN_OFFSETS, '2027-03-29T06:00Z'],
    ['Kolkata', createFixedOffsets(330), '2027-03-29T02:30Z'],
    ['Auckland', createFixedOffsets(780), '2027-03-28T19:00Z'],
  ])('starts at 08:00 campus time in %s', (_, utcOffsets, expected) => {
    const timetable = createTimetable([MONDAY_CLASS], utcOffsets);

    const [nextClass] = listNextClasses(
      timetable,
      Date.parse('2027-03-26T18:00Z'),
    );

    expect(nextClass.startsAtMs).toBe(Date.parse(expected));
  });

  test('agrees with a search of the whole semester', () => {
    const semesterDates = listDates(SEMESTER.startDate, 120);
    fc.assert(
      fc.property(
        fc.array(sessionArbitrary, {maxLength: 4}),
        fc.integer({min: -720, max: 840}),
        fc.integer({
          min: Date.parse('2027-01-15'),
          max: Date.parse('2027-06-15'),
        }),
        (sessions, offsetMinutes, nowMs) => {
          const timetable = createTimetable(
            sessions,
            createFixedOffsets(offsetMinutes),
          );
          const expected = semesterDates
            .flatMap(date => listClassesOnDate(timetable, date))
            .find(({startsAtMs}) => startsAtMs > nowMs);
          expect(listNextClasses(timetable, nowMs)[0]).toEqual(expected);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
