import type {InfiniteData} from '@tanstack/react-query';

import type {CampusCalendar} from '@/shared/time';
import type {ReplyOf, ScanEvent} from '@contract';

export type ScanPages = InfiniteData<ReplyOf<'listScans'>>;

/** The callables whose reply covers one campus day. */
export type DailyCallableName = 'getScanStats' | 'listScans';

/** Returns the campus date that `reply` covers. */
export const getReplyDate = (
  reply: ReplyOf<DailyCallableName>,
  receivedAtMs: number,
  calendar: CampusCalendar,
): string =>
  'date' in reply
    ? reply.date
    : calendar.getDate(reply.scans[0]?.scannedAt ?? receivedAtMs);

export const updateScanInPages = (
  data: ScanPages,
  scanId: string,
  changes: Partial<ScanEvent>,
): ScanPages => ({
  ...data,
  pages: data.pages.map(page => ({
    ...page,
    scans: page.scans.map(scan =>
      scan.id === scanId ? {...scan, ...changes} : scan,
    ),
  })),
});
