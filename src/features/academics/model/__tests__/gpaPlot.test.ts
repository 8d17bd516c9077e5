import fc from 'fast-check';

import {PROPERTY_OPTIONS} from './builders';
import {layOutGpaPlot, listTermGpas} from '../gpaPlot';

const WIDTH = 220;
const HEIGHT = 120;

const layOutGpas = gpas =>
  layOutGpaPlot(
    gpas.map(gpa => ({semesterName: 'Term', gpa})),
    WIDTH,
    HEIGHT,
  );

describe('listTermGpas', () => {
  test('lists the terms that have a GPA, oldest first', () => {
    const records = [
      {semesterName: 'Third', termGpa: 3.5},
      {semesterName: 'Second', termGpa: null},
      {semesterName: 'First', termGpa: 0},
    ];
    expect(listTermGpas(records)).toEqual([
      {semesterName: 'First', gpa: 0},
      {semesterName: 'Third', gpa: 3.5},
    ]);
  });
});

describe('layOutGpaPlot', () => {
  test('spaces the terms evenly, with a higher GPA nearer the top', () => {
    expect(layOutGpas([3, 3.5, 4]).points).toEqual([
      {x: 10, y: 110},
      {x: 110, y: 60},
      {x: 210, y: 10},
    ]);
  });

  test.each([
    [
      [4, 4],
      ['4.0', '3.5', '3.0'],
    ],
    [
      [2.9, 3.1],
      ['4.0', '3.0', '2.0'],
    ],
    [
      [0, 3.1],
      ['4.0', '2.0', '0.0'],
    ],
  ])('labels the axis of %j with %j', (gpas, expected) => {
    expect(layOutGpas(gpas).ticks.map(({label}) => label)).toEqual(expected);
  });

  test('keeps every point inside the box', () => {
    const gpaArbitrary = fc.double({min: 0, max: 4, noNaN: true});
    const isInside = ({x, y}) => x > 0 && x < WIDTH && y > 0 && y < HEIGHT;
    fc.assert(
      fc.property(fc.array(gpaArbitrary, {minLength: 2}), gpas => {
        expect(layOutGpas(gpas).points.filter(isInside)).toHaveLength(
          gpas.length,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});
