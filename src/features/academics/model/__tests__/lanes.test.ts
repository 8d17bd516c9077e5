import fc from 'fast-check';

import {PROPERTY_OPTIONS} from './builders';
import {assignLanes} from '../lanes';

const describeLanes = (...bounds) =>
  assignLanes(bounds.map(([start, end]) => ({start, end}))).map(
    ({laneIndex, laneCount}) => `${laneIndex + 1} of ${laneCount}`,
  );

const intervalArbitrary = fc
  .tuple(fc.nat(20), fc.integer({min: 1, max: 6}))
  .map(([start, length]) => ({start, end: start + length}));

describe('assignLanes', () => {
  test('puts equal intervals side by side', () => {
    expect(describeLanes([9, 10], [9, 10])).toEqual(['1 of 2', '2 of 2']);
  });

  test('keeps consecutive intervals in one lane', () => {
    expect(describeLanes([9, 10], [10, 11])).toEqual(['1 of 1', '1 of 1']);
  });

  test('reuses a lane that has become free', () => {
    expect(describeLanes([9, 13], [10, 11], [11, 12])).toEqual([
      '1 of 2',
      '2 of 2',
      '2 of 2',
    ]);
  });

  test('returns to one lane after an overlap', () => {
    expect(describeLanes([9, 11], [10, 12], [14, 15])[2]).toBe('1 of 1');
  });

  test('uses as many lanes as the most intervals that coincide', () => {
    fc.assert(
      fc.property(fc.array(intervalArbitrary, {minLength: 1}), intervals => {
        const overlapCounts = intervals.map(
          ({start}) =>
            intervals.filter(other => other.start <= start && start < other.end)
              .length,
        );
        const laneCounts = assignLanes(intervals).map(
          ({laneCount}) => laneCount,
        );
        expect(Math.max(...laneCounts)).toBe(Math.max(...overlapCounts));
      }),
      PROPERTY_OPTIONS,
    );
  });
});
