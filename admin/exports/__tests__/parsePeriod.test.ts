import {parsePeriod} from '../parsePeriod';

const parseInBerlin = (from, to) => parsePeriod({from, to}, 'Europe/Berlin');

test('one date covers a whole campus day, also one of 23 hours', () => {
  expect(parseInBerlin('2027-03-28', '2027-03-28')).toEqual({
    startsAt: '2027-03-27T23:00:00.000Z',
    endsAt: '2027-03-28T22:00:00.000Z',
  });
});

test('reads times as campus times', () => {
  expect(parseInBerlin('2027-03-04 22:00', '5 Mar 2027 6:00')).toEqual({
    startsAt: '2027-03-04T21:00:00.000Z',
    endsAt: '2027-03-05T05:00:00.000Z',
  });
});

test('names the option that holds an ambiguous date', () => {
  expect(() => parseInBerlin('2027-03-01', '03/04/2027')).toThrow(
    '--to "03/04/2027" could be 2027-04-03 or 2027-03-04',
  );
});

test('refuses an end before the start', () => {
  expect(() => parseInBerlin('2027-03-05', '2027-03-04')).toThrow(
    'is not after --from',
  );
});
