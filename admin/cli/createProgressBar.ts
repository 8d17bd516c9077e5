import {Presets, SingleBar} from 'cli-progress';

import type {Progress} from '../import/importStep';

const LOG_INTERVAL_MS = 10_000;

/** Draws on stderr: a bar in a terminal, and periodic lines in a log. */
export const createProgressBar = (): Progress & {stop: () => void} => {
  const {isTTY} = process.stderr;
  const bar = new SingleBar(
    {
      format: `${isTTY ? '{bar} ' : ''}{label}: {value} of {total}`,
      linewrap: true,
      noTTYOutput: true,
      notTTYSchedule: LOG_INTERVAL_MS,
      // Outside a terminal this only omits an empty line after each bar.
      clearOnComplete: !isTTY,
    },
    Presets.shades_classic,
  );
  return {
    start: (label, totalCount) => {
      bar.stop();
      if (totalCount > 0) {
        bar.start(totalCount, 0, {label});
      }
    },
    advance: count => bar.increment(count),
    stop: () => bar.stop(),
  };
};
