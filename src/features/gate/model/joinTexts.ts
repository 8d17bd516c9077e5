/** Joins the texts that are present. */
export const joinTexts = (
  texts: (string | false | null | undefined)[],
  separator = ' · ',
): string => texts.filter(Boolean).join(separator);
