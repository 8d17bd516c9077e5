/** `toFixed` alone rounds 3.425 down, because its binary value is slightly less. */
const ROUNDING_EPSILON = 1e-9;

/** `gpa` is null until the registrar reports one. */
export const formatGpa = (gpa: number | null): string =>
  gpa === null ? '–' : (gpa + ROUNDING_EPSILON).toFixed(2);
