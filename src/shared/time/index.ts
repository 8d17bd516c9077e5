export * from './campusCalendar';
export * from './dates';
export * from './listDates';
export * from './serverClock';
