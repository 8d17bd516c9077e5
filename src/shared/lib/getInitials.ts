/** Returns the first character of the first and the last word of `fullName`. */
export const getInitials = (fullName: string): string => {
  // Destructuring a string yields code points, which keeps surrogate pairs whole.
  const [first = '', ...others] = fullName
    .trim()
    .split(/\s+/)
    .map(([initial]) => initial);
  return (first + (others.at(-1) ?? '')).toUpperCase();
};
