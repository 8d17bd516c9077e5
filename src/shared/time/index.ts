export * from './campusCalendar';
export * from './dates';
export * from './serverClock';
