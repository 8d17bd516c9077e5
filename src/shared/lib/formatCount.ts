/** Formats `count` with a regular English noun: "1 day", "3 days". */
export const formatCount = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;
