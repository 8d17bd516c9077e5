export const LIMITS = {
  tokenLifetimeSeconds: 60,
  tokenRefreshSeconds: 30,
  /** How long the app waits for a reply. */
  replyTimeoutSeconds: 8,
  maxScannedTextLength: 8192,
  /** How long a repeated `requestId` can return a grant. */
  scanReplaySeconds: 5 * 60,
  scanUndoSeconds: 15 * 60,
  /** How long a granted ID scan is reported on the next scan of that ID. */
  previousScanNoticeSeconds: 2 * 60,
  scanPageSize: 20,
  /** Per officer and campus day, for lookups and manual admissions each. */
  maxManualActionsPerDay: 50,
  maxLookupQueryLength: 64,
  maxGuestLabelLength: 40,
  maxFutureBookings: 2,
  /** Today and the six days after it. */
  bookingWindowDays: 7,
} as const;
