import {addHours, startOfHour} from 'date-fns';

import {shiftDate} from '@/shared/time/dates';

import {OTHER_STUDENTS, PEOPLE} from './people';

export const EVENT_IDS = {
  inProgress: 'founders-festival',
  soon: 'careers-fair',
  ahead: 'commencement',
  ended: 'orchestra-concert',
};

/** `today` is the campus date of `nowMs`. */
const createEvents = (today: string, nowMs: number) => {
  const formatHour = (hourOffset: number) =>
    addHours(startOfHour(nowMs), hourOffset).toISOString();
  return [
    {
      id: EVENT_IDS.ahead,
      title: 'Commencement Ceremony',
      venue: 'Alderbrook Stadium',
      startsAt: `${shiftDate(today, 49)} 10:00`,
      endsAt: `${shiftDate(today, 49)} 13:00`,
      maxGuestsPerTicket: 2,
      doorsOpenAt: `${shiftDate(today, 49)} 08:30`,
      gateIds: 'gate-1 gate-2',
    },
    {
      id: EVENT_IDS.inProgress,
      title: 'Founders’ Festival',
      venue: 'Main Quad',
      startsAt: formatHour(-1),
      endsAt: formatHour(9),
      maxGuestsPerTicket: 4,
    },
    {
      id: EVENT_IDS.soon,
      title: 'Engineering Careers Fair',
      venue: 'Hopper Atrium',
      startsAt: `${shiftDate(today, 5)} 11:00`,
      endsAt: `${shiftDate(today, 5)} 16:00`,
      maxGuestsPerTicket: 0,
    },
    {
      id: EVENT_IDS.ended,
      title: 'University Orchestra in Concert',
      venue: 'Recital Hall',
      startsAt: `${shiftDate(today, -12)} 19:30`,
      endsAt: `${shiftDate(today, -12)} 21:30`,
      maxGuestsPerTicket: 1,
    },
  ];
};

export const createEventTables = (today: string, nowMs: number) => ({
  events: createEvents(today, nowMs),
  tickets: [
    {eventId: EVENT_IDS.soon, ownerId: PEOPLE.classmate.id, cancelled: 'yes'},
    ...Object.values(EVENT_IDS).map(eventId => ({
      eventId,
      ownerId: PEOPLE.student.id,
    })),
    ...[PEOPLE.classmate, PEOPLE.suspendedStudent, ...OTHER_STUDENTS].map(
      ({id}) => ({eventId: EVENT_IDS.inProgress, ownerId: id}),
    ),
  ],
});
