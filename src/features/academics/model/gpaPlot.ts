import type {RecordEntry} from '@contract';

const MAX_GPA = 4;
/** Keeps the markers at the plot's edges whole. */
const PLOT_INSET = 10;

export interface TermGpa {
  semesterName: string;
  gpa: number;
}

/** Returns the terms that have a GPA, oldest first. `records` is newest first. */
export const listTermGpas = (records: RecordEntry[]): TermGpa[] =>
  records
    .flatMap(({semesterName, termGpa}) =>
      termGpa === null ? [] : {semesterName, gpa: termGpa},
    )
    .reverse();

/**
 * Maps two or more terms into a `width` by `height` box. The axis runs from a
 * whole grade point to `MAX_GPA`, so a small change does not look large.
 */
export const layOutGpaPlot = (
  terms: TermGpa[],
  width: number,
  height: number,
) => {
  const minGpa = Math.floor(
    Math.min(MAX_GPA - 1, ...terms.map(({gpa}) => gpa)),
  );
  const getX = (index: number) =>
    PLOT_INSET + (index / (terms.length - 1)) * (width - 2 * PLOT_INSET);
  const getY = (gpa: number) =>
    PLOT_INSET +
    ((MAX_GPA - gpa) / (MAX_GPA - minGpa)) * (height - 2 * PLOT_INSET);

  const points = terms.map(({gpa}, index) => ({x: getX(index), y: getY(gpa)}));
  return {
    points,
    areaPoints: [
      {x: getX(0), y: getY(minGpa)},
      ...points,
      {x: getX(terms.length - 1), y: getY(minGpa)},
    ],
    ticks: [MAX_GPA, (MAX_GPA + minGpa) / 2, minGpa].map(gpa => ({
      label: gpa.toFixed(1),
      y: getY(gpa),
    })),
  };
};
