import {formatDate, type CampusCalendar} from '@/shared/time';
import type {CampusEvent} from '@contract';

/** The date is absolute, because the guest may read the message on a later day. */
export const formatInvitation = (
  {title, venue, startsAt}: CampusEvent,
  calendar: CampusCalendar,
): string => {
  const date = formatDate(calendar.getDate(startsAt), 'EEEE d MMMM yyyy');
  return [
    `Your guest pass for ${title}`,
    `${date}, ${calendar.getTime(startsAt)}`,
    venue,
    'Open this link at the entrance and show its code. It admits one person, and you need no app.',
  ].join('\n');
};
