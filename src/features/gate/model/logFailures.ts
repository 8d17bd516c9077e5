export interface UnloggedEntry {
  scanId: string;
  entrantName: string;
}

export interface LogFailure extends UnloggedEntry {
  errorMessage: string;
}

export type LogFailureAction =
  | {type: 'add'; failure: LogFailure}
  | {type: 'remove'; scanId: string}
  | {type: 'clear'};

const omitScan = (failures: LogFailure[], scanId: string) =>
  failures.filter(failure => failure.scanId !== scanId);

/** Keeps the latest failure of each scan, newest first. */
export const reduceLogFailures = (
  failures: LogFailure[],
  action: LogFailureAction,
): LogFailure[] => {
  switch (action.type) {
    case 'add':
      return [action.failure, ...omitScan(failures, action.failure.scanId)];
    case 'remove':
      return omitScan(failures, action.scanId);
    case 'clear':
      return [];
  }
};

export const describeLogFailures = (failures: LogFailure[]): string | null => {
  const [newest, ...others] = failures;
  if (!newest) {
    return null;
  }
  const names =
    others.length === 0
      ? newest.entrantName
      : `${newest.entrantName} and ${others.length} more`;
  return `Entry not logged for ${names}. ${newest.errorMessage}`;
};
