import {sortBy} from 'es-toolkit';

import {formatFault, type Fault} from '../csv/faults';

/** Thrown before the first write. The message lists each fault on its own line. */
export class ImportRefusedError extends Error {
  constructor(faults: Fault[]) {
    const sortedFaults = sortBy(faults, ['fileName', ({line}) => line ?? 0]);
    const noun = faults.length === 1 ? 'fault' : 'faults';
    super(
      [
        ...sortedFaults.map(formatFault),
        `Found ${faults.length} ${noun}. Nothing was written.`,
      ].join('\n'),
    );
  }
}
