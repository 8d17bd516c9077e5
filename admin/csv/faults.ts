/** A problem in an input file. `line` counts from 1. */
export interface Fault {
  fileName: string;
  line?: number;
  column?: string;
  cause: string;
}

const MAX_QUOTED_LENGTH = 60;

/** Quotes a cell for a message, truncated and with control characters escaped. */
export const quoteCell = (text: string): string =>
  JSON.stringify(
    text.length > MAX_QUOTED_LENGTH
      ? `${text.slice(0, MAX_QUOTED_LENGTH)}…`
      : text,
  );

export const formatFault = ({fileName, line, column, cause}: Fault): string => {
  const location = [
    fileName,
    line && `line ${line}`,
    column && `column ${column}`,
  ];
  return `${location.filter(Boolean).join(', ')}: ${cause}`;
};

/** A fault that prevents reading any row of a file. */
export class UnreadableFileError extends Error {
  constructor(
    message: string,
    readonly line?: number,
  ) {
    super(message);
  }
}
