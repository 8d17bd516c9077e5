import type {
  CourseDocument,
  CourtDocument,
  EventDocument,
  GateDocument,
  LinkDocument,
  SemesterDocument,
  Store,
  TicketDocument,
  TranscriptTerm,
} from '@functions/store';

import type {Call} from './client';
import type {Clock} from './clock';
import {generateId, saveDocument, type Overrides} from './saveDocument';

interface Identified {
  id: string;
}

interface TermOptions {
  semester: Identified;
  /** A course's `grade` defaults to none. */
  courses?: (Identified & {grade?: string})[];
  standing?: TranscriptTerm['standing'];
}

const toTermEntry = ({
  semester,
  courses = [],
  standing = null,
}: TermOptions) => {
  const enrollments = courses.map(({id, grade = null}) => ({
    courseId: id,
    grade,
  }));
  return [semester.id, {enrollments, standing}] as const;
};

export const createDocumentBuilders = (store: Store, clock: Clock) => {
  const getDateInDays = (days: number) =>
    clock.getInstantInHours(days * 24).slice(0, 10);

  return {
    addGate: (overrides?: Overrides<GateDocument>) =>
      saveDocument(store.gates, {name: 'Gate 1', active: true}, overrides),

    /** By default the event is in progress and allows two guests. */
    addEvent: (overrides?: Overrides<EventDocument>) =>
      saveDocument(
        store.events,
        {
          sourceId: generateId(),
          title: 'Graduation Ceremony',
          venue: 'Great Hall',
          startsAt: clock.getInstantInHours(-1),
          endsAt: clock.getInstantInHours(3),
          doorsOpenAt: null,
          maxGuestsPerTicket: 2,
          gateIds: [],
        },
        overrides,
      ),

    addTicket: (
      owner: Identified,
      event: Identified,
      overrides?: Overrides<TicketDocument>,
    ) =>
      saveDocument(
        store.tickets,
        {
          ownerId: owner.id,
          eventId: event.id,
          isCancelled: false,
          checkIn: null,
          activePassCount: 0,
        },
        overrides,
      ),

    /** Calls `createGuestPass`, so the result has its `link`. */
    addPass: async (host: {call: Call}, ticket: Identified, label?: string) => {
      const {pass} = await host.call('createGuestPass', {
        ticketId: ticket.id,
        label,
      });
      return pass;
    },

    addCourt: (overrides?: Overrides<CourtDocument>) =>
      saveDocument(
        store.courts,
        {name: 'Tennis Court 1', sport: 'Tennis', openHour: 8, closeHour: 22},
        overrides,
      ),

    addLink: (overrides?: Overrides<LinkDocument>) =>
      saveDocument(
        store.links,
        {
          sourceId: generateId(),
          label: 'Portal',
          url: 'https://portal.example.edu',
          audience: 'all',
          sortIndex: 0,
        },
        overrides,
      ),

    /** By default the semester is half over. */
    addSemester: (overrides?: Overrides<SemesterDocument>) =>
      saveDocument(
        store.semesters,
        {
          sourceId: generateId(),
          name: 'Spring Semester',
          startDate: getDateInDays(-60),
          endDate: getDateInDays(60),
        },
        overrides,
      ),

    addCourse: (semester: Identified, overrides?: Overrides<CourseDocument>) =>
      saveDocument(
        store.courses,
        {
          sourceId: generateId(),
          semesterId: semester.id,
          code: 'CS 201',
          title: 'Data Structures',
          credits: 4,
          sessions: [],
        },
        overrides,
      ),

    addTranscript: (student: Identified, terms: TermOptions[]) =>
      saveDocument(
        store.transcripts,
        {termsBySemesterId: Object.fromEntries(terms.map(toTermEntry))},
        {id: student.id},
      ),
  };
};
