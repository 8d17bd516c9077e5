import {isInBookingWindow, listOpenSlots} from '../slots';

const NIGHT_COURT = {openHour: 1, closeHour: 4};

test.each([
  ['2027-12-27', false],
  ['2027-12-28', true],
  ['2028-01-03', true],
  ['2028-01-04', false],
])('on 2027-12-28, isInBookingWindow(%s) is %s', (date, expected) => {
  expect(isInBookingWindow(date, '2027-12-28')).toBe(expected);
});

test('omits the hour that does not exist when the clocks go forward', () => {
  expect(listOpenSlots(NIGHT_COURT, '2027-03-28', 'Europe/Berlin')).toEqual([
    {startHour: 1, startsAt: '2027-03-28T00:00:00.000Z'},
    {startHour: 3, startsAt: '2027-03-28T01:00:00.000Z'},
  ]);
});

test('offers the repeated hour once when the clocks go back', () => {
  expect(
    listOpenSlots(NIGHT_COURT, '2027-10-31', 'Europe/Berlin'),
  ).toMatchObject([
    {startHour: 1, startsAt: '2027-10-30T23:00:00.000Z'},
    {startHour: 2},
    {startHour: 3, startsAt: '2027-10-31T02:00:00.000Z'},
  ]);
});
