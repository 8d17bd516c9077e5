import type {StackParams, StudentTabParams} from '@/shared/navigation';
import {idSchema, type Role} from '@contract';

type Route = {
  [Name in keyof StackParams]: {name: Name; params?: StackParams[Name]};
}[keyof StackParams];

/** The route that a link opens for each role. Other roles stay where they are. */
export type DeepLink = Partial<Record<Role, Route>>;

const createTabRoute = (screen: keyof StudentTabParams): Route => ({
  name: 'StudentTabs',
  params: {screen},
});

const LINKS_BY_PATH = new Map<string, DeepLink>([
  ['home', {student: createTabRoute('Home'), staff: {name: 'StaffHome'}}],
  ['id', {student: createTabRoute('StudentId'), staff: {name: 'StaffId'}}],
  [
    'profile',
    {student: createTabRoute('Profile'), staff: {name: 'StaffProfile'}},
  ],
  ['tickets', {student: createTabRoute('Tickets')}],
  ['services', {student: createTabRoute('Services')}],
  ['academic', {student: {name: 'Academic'}}],
  ['schedule', {student: {name: 'Schedule'}}],
  ['records', {student: {name: 'Records'}}],
  ['courts', {student: {name: 'Courts'}}],
  ['scanner', {staff: {name: 'Scanner'}}],
  ['scans', {staff: {name: 'ScanHistory'}}],
]);

/** Parses `lanyard://<path>` and `lanyard://tickets/<ticketId>`, or returns null. */
export const parseDeepLink = (url: string): DeepLink | null => {
  const [, path = '', idSegment] =
    /^lanyard:\/\/([a-z]+)(?:\/([^/?#]+))?\/?(?:[?#]|$)/.exec(url) ?? [];
  const ticketId = idSchema.safeParse(idSegment).data;
  if (path === 'tickets' && ticketId) {
    return {student: {name: 'TicketDetail', params: {ticketId}}};
  }
  const deepLink = LINKS_BY_PATH.get(path);
  // A copy, so that opening the same link again is a state change.
  return deepLink ? {...deepLink} : null;
};
