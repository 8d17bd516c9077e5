import {secondsInHour, secondsInMinute} from 'date-fns/constants';

import {formatRelativeDate, type CampusCalendar} from '@/shared/time';
import type {Verdict} from '@contract';

const formatAge = (ageSeconds: number) =>
  ageSeconds < secondsInMinute
    ? `${ageSeconds} s ago`
    : `${Math.floor(ageSeconds / secondsInMinute)} min ago`;

/** Says when and where the subject was granted before. Uses only server timestamps. */
export const describePreviousScan = (
  {result, scannedAt, previousScan}: Verdict,
  calendar: CampusCalendar,
): string | null => {
  if (!previousScan) {
    return null;
  }
  const ageMs = Date.parse(scannedAt) - Date.parse(previousScan.scannedAt);
  // Of two concurrent scans, the one that lost can have the earlier timestamp.
  const ageSeconds = Math.max(Math.round(ageMs / 1000), 1);
  if (result === 'granted') {
    return `Also scanned ${formatAge(ageSeconds)} at ${previousScan.gateName}`;
  }

  const relativeTime =
    ageSeconds < secondsInHour
      ? formatAge(ageSeconds)
      : formatRelativeDate(
          calendar.getDate(previousScan.scannedAt),
          calendar.getDate(scannedAt),
        );
  const time = calendar.getTime(previousScan.scannedAt);
  return `Checked in at ${previousScan.gateName}\n${relativeTime}, at ${time}`;
};
