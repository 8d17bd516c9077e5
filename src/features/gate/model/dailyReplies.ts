import type {CampusCalendar} from '@/shared/time';
import type {ReplyOf} from '@contract';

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
