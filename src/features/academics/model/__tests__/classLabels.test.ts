import {createSession, createTimetable} from './builders';
import {
  describeClass,
  formatClassStatus,
  formatWeeklyTime,
} from '../classLabels';
import {listClassesOnDate} from '../timetable';

const [occurrence] = listClassesOnDate(
  createTimetable([createSession(4, '09:00', '10:20')]),
  '2027-04-01',
);

describe('formatClassStatus', () => {
  test.each([
    ['2027-03-30', '12:00', 'Thu 1 Apr'],
    ['2027-03-31', '23:59', 'Tomorrow'],
    ['2027-04-01', '06:50', 'in 2 h 10 min'],
    ['2027-04-01', '08:00', 'in 1 h'],
    ['2027-04-01', '08:35', 'in 25 min'],
    ['2027-04-01', '09:00', 'Now · 1 h 20 min left'],
    ['2027-04-01', '10:19', 'Now · 1 min left'],
    ['2027-04-01', '10:20', 'Ended'],
  ])('on %s at %s is "%s"', (today, time, expected) => {
    const nowMs = Date.parse(`${today}T${time}Z`);
    expect(formatClassStatus(occurrence, nowMs, today)).toBe(expected);
  });
});

describe('formatWeeklyTime', () => {
  test.each([
    [1, 'Mon 09:00–10:20'],
    [7, 'Sun 09:00–10:20'],
  ])('formats weekday %i as "%s"', (weekday, expected) => {
    expect(formatWeeklyTime({...occurrence, weekday})).toBe(expected);
  });
});

describe('describeClass', () => {
  test('names the course, type, time and room', () => {
    const course = {code: 'CS 412', title: 'Distributed Systems'};
    expect(describeClass({...occurrence, course})).toBe(
      'CS 412, 09:00, Lecture, Hall 1, Distributed Systems, Thursday 09:00 to 10:20',
    );
  });
});
