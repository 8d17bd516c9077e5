const ARABIC_LETTER = /[\u0600-\u06FF]/;
const ZERO_WIDTH_NON_JOINER = '\u200C';

/** Returns the first character of the first and the last word of `fullName`. */
export const getInitials = (fullName: string): string => {
  // Destructuring a string yields code points, which keeps surrogate pairs whole.
  const [first = '', ...others] = fullName
    .trim()
    .split(/\s+/)
    .map(([initial]) => initial);
  // Adjacent Arabic letters join, and then read as a word.
  const separator = ARABIC_LETTER.test(first) ? ZERO_WIDTH_NON_JOINER : '';
  return (first + separator + (others.at(-1) ?? '')).toUpperCase();
};
