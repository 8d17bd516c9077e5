import {describeLogFailures, reduceLogFailures} from '../logFailures';

const MAYA = {scanId: 'scan1', entrantName: 'Maya', errorMessage: 'Offline'};
const OMAR = {scanId: 'scan2', entrantName: 'Omar', errorMessage: 'Busy'};

test('a second failure of a scan replaces its first', () => {
  const failure = {...MAYA, errorMessage: 'Busy'};

  expect(reduceLogFailures([OMAR, MAYA], {type: 'add', failure})).toEqual([
    failure,
    OMAR,
  ]);
});

test("removing one scan's failure keeps the others", () => {
  const action = {type: 'remove', scanId: OMAR.scanId};

  expect(reduceLogFailures([OMAR, MAYA], action)).toEqual([MAYA]);
});

test.each([
  [null, []],
  ['Entry not logged for Maya. Offline', [MAYA]],
  ['Entry not logged for Omar and 1 more. Busy', [OMAR, MAYA]],
])('describes the failures as %j', (expected, failures) => {
  expect(describeLogFailures(failures)).toBe(expected);
});
