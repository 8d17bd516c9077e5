import {format} from 'date-fns';
import fc from 'fast-check';

import {toCampusDateTime} from '@functions/time/campusTime';

import {createInstantCell, dateCell, timeCell} from '../dateCells';

fc.configureGlobal({seed: 20270109});

const dateArbitrary = fc.date({
  min: new Date('2000-01-01'),
  max: new Date('2060-01-01'),
  noInvalidDate: true,
});

const getCause = (cell, text) => cell.safeParse(text).error.issues[0].message;

describe('dateCell', () => {
  test.each([
    'yyyy-MM-dd',
    'yyyy/M/d',
    'yyyyMMdd',
    'd MMM yyyy',
    'dd-MMM-yyyy',
    'do MMMM yyyy',
    'MMMM d, yyyy',
    'yyyy-MM-dd 00:00:00',
  ])('reads every date written as %s', dateFormat => {
    fc.assert(
      fc.property(dateArbitrary, date => {
        expect(dateCell.parse(format(date, dateFormat))).toBe(
          format(date, 'yyyy-MM-dd'),
        );
      }),
    );
  });

  test('never swaps the day and the month', () => {
    fc.assert(
      fc.property(
        dateArbitrary,
        fc.constantFrom('dd/MM/yyyy', 'M/d/yyyy', 'd.M.yyyy'),
        (date, dateFormat) => {
          const {data} = dateCell.safeParse(format(date, dateFormat));
          expect([format(date, 'yyyy-MM-dd'), undefined]).toContain(data);
        },
      ),
    );
  });

  test('names both readings of an ambiguous date, and the format to use', () => {
    expect(getCause(dateCell, '03/04/2027')).toBe(
      'could be 2027-04-03 or 2027-03-04. Write it as YYYY-MM-DD',
    );
  });

  test.each([
    '2027-02-29',
    '1 Feb 27',
    '46538',
    '2027111',
    '1 J 2027',
    'Feb 2027',
  ])('refuses %j', text => {
    expect(getCause(dateCell, text)).toContain('is not a date');
  });
});

describe('timeCell', () => {
  test.each(['H:mm', 'HH:mm:ss', 'H.mm', 'h:mm a', 'h:mmaaaa'])(
    'reads every time written as %s',
    timeFormat => {
      fc.assert(
        fc.property(dateArbitrary, date => {
          expect(timeCell.parse(format(date, timeFormat))).toBe(
            format(date, 'HH:mm'),
          );
        }),
      );
    },
  );

  test.each(['9', '9.5', '24:00', '9:60', '13:00 pm', '0.375'])(
    'refuses %j',
    text => {
      expect(getCause(timeCell, text)).toContain('is not a valid time');
    },
  );
});

describe('createInstantCell', () => {
  const berlinCell = createInstantCell('Europe/Berlin');

  test.each([
    ['2027-02-01 10:00', '2027-02-01T09:00:00.000Z'],
    ['2027-06-12T10:00:00', '2027-06-12T08:00:00.000Z'],
    ['12 Oct 2027, 6:30 PM', '2027-10-12T16:30:00.000Z'],
    ['2027-06-12T10:00:00.000Z', '2027-06-12T10:00:00.000Z'],
    ['2027-06-12 10:00 UTC', '2027-06-12T10:00:00.000Z'],
    ['2027-06-12 10:00 +05:30', '2027-06-12T04:30:00.000Z'],
    ['2027-06-12 10:00:00-04', '2027-06-12T14:00:00.000Z'],
  ])('reads %j in Berlin as %s', (text, expected) => {
    expect(berlinCell.parse(text)).toBe(expected);
  });

  test.each([
    ['2027-03-28 02:30', 'the clocks go forward'],
    ['2027-06-12', 'is not a date with a time'],
    ['03/04/2027 10:00', 'could be 2027-04-03 or 2027-03-04'],
  ])('refuses %j', (text, cause) => {
    expect(getCause(berlinCell, text)).toContain(cause);
  });

  test.each(['America/New_York', 'Asia/Kolkata', 'Pacific/Auckland'])(
    'reads back every local time of %s',
    timeZone => {
      const cell = createInstantCell(timeZone);
      fc.assert(
        fc.property(dateArbitrary, date => {
          const localTime = toCampusDateTime(date.getTime(), timeZone);
          expect(
            toCampusDateTime(Date.parse(cell.parse(localTime)), timeZone),
          ).toBe(localTime);
        }),
      );
    },
  );

  test('reports malformed timestamps without throwing', () => {
    const timestamp = fc.stringMatching(
      /^\d{4}-[01]\d-[0-3]\d [0-2]\d:[0-6]\d([+-]\d{1,4})?$/,
    );
    fc.assert(
      fc.property(fc.oneof(timestamp, fc.string()), text => {
        expect(() => berlinCell.safeParse(text)).not.toThrow();
      }),
      {numRuns: 500},
    );
  });
});
