export const BYTES_PER_MEGABYTE = 1_000_000;

/** docs/administration.md states each of these. */
export const IMPORT_LIMITS = {
  maxFileMegabytes: 50,
  maxFileLines: 500_000,
  /** The header must be among this many leading lines. */
  maxHeaderLine: 20,
  maxTextLength: 200,
  maxUrlLength: 2000,
  maxClassesPerCourse: 50,
  maxCoursesPerTerm: 50,
  maxPhotoMegabytes: 20,
  maxPhotoMegapixels: 100,
} as const;
