import {addDays, addHours, format, parseISO, startOfHour} from 'date-fns';

import {OTHER_STUDENTS, PEOPLE} from './people';

export const EVENT_IDS = {
  underWay: 'founders-festival',
  soon: 'careers-fair',
  ahead: 'commencement',
  ended: 'orchestra-concert',
};

/** `today` is the campus date of `nowMs`. */
const createEvents = (today: string, nowMs: number) => {
  const formatDay = (dayOffset: number) =>
    format(addDays(parseISO(today), dayOffset), 'yyyy-MM-dd');
  const formatHour = (hourOffset: number) =>
    addHours(startOfHour(nowMs), hourOffset).toISOString();
  return [
    {
      id: EVENT_IDS.ahead,
      title: 'Commencement Ceremony',
      venue: 'Alderbrook Stadium',
      startsAt: `${formatDay(49)} 10:00`,
      endsAt: `${formatDay(49)} 13:00`,
      maxGuestsPerTicket: 2,
      doorsOpenAt: `${formatDay(49)} 08:30`,
      gateIds: 'gate-1 gate-2',
    },
    {
      id: EVENT_IDS.underWay,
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
      startsAt: `${formatDay(5)} 11:00`,
      endsAt: `${formatDay(5)} 16:00`,
      maxGuestsPerTicket: 0,
    },
    {
      id: EVENT_IDS.ended,
      title: 'University Orchestra in Concert',
      venue: 'Recital Hall',
      startsAt: `${formatDay(-12)} 19:30`,
      endsAt: `${formatDay(-12)} 21:30`,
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
      ({id}) => ({eventId: EVENT_IDS.underWay, ownerId: id}),
    ),
  ],
});
