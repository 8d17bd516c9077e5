import {LIMITS} from '@contract';

/** The server refuses longer text, but gives its first part a verdict. */
export const truncateScannedText = (text: string): string =>
  text.slice(0, LIMITS.maxScannedTextLength);
