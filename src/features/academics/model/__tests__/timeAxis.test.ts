import {
  createTimeAxis,
  findTimeOffset,
  listHours,
  toMinuteOfDay,
} from '../timeAxis';

const createSpan = (startTime, endTime, minHeight = 0) => ({
  start: toMinuteOfDay(startTime),
  end: toMinuteOfDay(endTime),
  minHeight,
});

describe('createTimeAxis', () => {
  test('covers the spans in whole hours', () => {
    const axis = createTimeAxis([
      createSpan('07:15', '08:00'),
      createSpan('09:00', '10:30'),
    ]);
    expect(listHours(axis)).toEqual([7, 8, 9, 10]);
  });

  test('stretches until a short span has its minimum height', () => {
    const axis = createTimeAxis([createSpan('09:00', '09:30', 70)]);
    expect(axis.hourHeight).toBe(140);
  });
});

describe('findTimeOffset, on an axis from 09:00 to 11:00', () => {
  test.each([
    ['08:59', null],
    ['09:00', 0],
    ['10:30', 120],
    ['11:00', null],
  ])('maps %s to %p', (time, expected) => {
    const axis = {startHour: 9, hourCount: 2, hourHeight: 80};
    expect(findTimeOffset(axis, time)).toBe(expected);
  });
});
