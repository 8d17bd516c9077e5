const MAX_SHORT_LENGTH = 28;

/** Whether a name or title needs smaller type, to keep what follows it on screen. */
export const isLongHeading = (text: string): boolean =>
  text.length > MAX_SHORT_LENGTH;
