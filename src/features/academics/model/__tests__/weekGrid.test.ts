import fc from 'fast-check';

import {SIZES} from '@/shared/design-system/tokens';
import {getWeekday} from '@/shared/time';

import {
  createSession,
  createTimetable,
  PROPERTY_OPTIONS,
  sessionArbitrary,
} from './builders';
import {listClassesOnDate} from '../timetable';
import {layOutWeekGrid} from '../weekGrid';
import {listWeekDates} from '../weeks';

const FRIDAY_CLASS = createSession(5, '14:00', '15:50');
const TOLERANCE = 1e-6;

const layOutSessions = (sessions, options = {}) => {
  const timetable = createTimetable(sessions);
  const days = listWeekDates('2027-04-01').map(date => ({
    date,
    classes: listClassesOnDate(timetable, date),
  }));
  return layOutWeekGrid(days, {
    availableWidth: 300,
    textScale: 1,
    labelHeights: {},
    ...options,
  });
};

const listFrames = columns =>
  columns.flatMap(({left, blocks}) =>
    blocks.map(({frame}) => ({...frame, left: left + frame.left})),
  );

const areOverlapping = (a, b) =>
  Math.min(a.left + a.width, b.left + b.width) - Math.max(a.left, b.left) >
    TOLERANCE &&
  Math.min(a.top + a.height, b.top + b.height) > Math.max(a.top, b.top);

const assertForAnyWeek = checkFrames =>
  fc.assert(
    fc.property(
      fc.array(sessionArbitrary, {minLength: 1, maxLength: 30, size: 'max'}),
      sessions => {
        checkFrames(listFrames(layOutSessions(sessions).columns), sessions);
      },
    ),
    PROPERTY_OPTIONS,
  );

describe('layOutWeekGrid', () => {
  test.each([
    [3, [1, 2, 3, 4, 5]],
    [6, [1, 2, 3, 4, 5, 6]],
    [7, [1, 2, 3, 4, 5, 7]],
  ])('with a class on weekday %i has the columns %j', (weekday, expected) => {
    const {columns} = layOutSessions([{...FRIDAY_CLASS, weekday}]);
    expect(columns.map(({date}) => getWeekday(date))).toEqual(expected);
  });

  test('doubles the width of a day with two classes at once', () => {
    const {columns} = layOutSessions([FRIDAY_CLASS, FRIDAY_CLASS]);
    expect(columns.map(({width}) => width)).toEqual([50, 50, 50, 50, 100]);
  });

  test('does not scroll while the lanes fit', () => {
    expect(layOutSessions([FRIDAY_CLASS, FRIDAY_CLASS]).isScrollable).toBe(
      false,
    );
  });

  test.each([
    ['three classes at once', [FRIDAY_CLASS, FRIDAY_CLASS, FRIDAY_CLASS], {}],
    ['large text', [FRIDAY_CLASS], {textScale: 2}],
    ['a long word', [{...FRIDAY_CLASS, room: 'Engineering 2'}], {}],
  ])('scrolls to fit %s', (_, sessions, options) => {
    expect(layOutSessions(sessions, options).isScrollable).toBe(true);
  });

  test('makes a block as tall as its measured text', () => {
    const {columns} = layOutSessions([FRIDAY_CLASS], {
      labelHeights: {'session-0': 220},
    });
    expect(listFrames(columns)[0].height).toBe(220);
  });

  test('draws every class', () => {
    assertForAnyWeek((frames, sessions) =>
      expect(frames).toHaveLength(sessions.length),
    );
  });

  test('makes every block a whole touch target', () => {
    assertForAnyWeek(frames => {
      const lengths = frames.flatMap(({width, height}) => [width, height]);
      expect(Math.min(...lengths)).toBeGreaterThanOrEqual(SIZES.touchTarget);
    });
  });

  test('never overlaps two blocks', () => {
    assertForAnyWeek(frames => {
      const overlappingFrames = frames.filter(a =>
        frames.some(b => a !== b && areOverlapping(a, b)),
      );
      expect(overlappingFrames).toEqual([]);
    });
  });
});
