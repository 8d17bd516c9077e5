/** What the pass page's POST returns. Shared by the server and the browser code. */

/** Display text. Dates and times are already in campus time. */
export interface PassDetails {
  eventTitle: string;
  venue: string;
  month: string;
  day: string;
  date: string;
  time: string;
  doorsOpenTime: string | null;
  guestLabel: string | null;
  hostName: string;
}

/** Durations, not instants, so that the guest's clock does not matter. */
export interface PassCode {
  token: string;
  refreshInMs: number;
  expiresInMs: number;
}

export type PassView =
  | {status: 'unused'; details: PassDetails; code: PassCode}
  | {status: 'checked_in'; details: PassDetails; checkInSummary: string}
  | {status: 'ended' | 'cancelled'; details: PassDetails}
  // A host revokes a link that has leaked, so it shows nothing further.
  | {status: 'revoked' | 'unknown'; details: null};
