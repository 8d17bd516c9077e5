import {buildCourses, buildSemesters} from './courses';
import {buildEvents, buildTickets} from './events';
import {buildCourts, buildGates, buildLinks} from './facilities';
import {buildLinkedPhotos, buildPeople} from './people';
import {buildTranscripts} from './transcripts';
import type {Source} from '../readSource';
import type {StoredCampus} from '../readStoredCampus';

/** Returns each document that `source` names, as it must be after the import. */
export const buildTargetCampus = (source: Source, stored: StoredCampus) => {
  const {tables} = source;
  const courses = buildCourses(tables, stored);
  return {
    people: buildPeople(tables, stored),
    linkedPhotos: buildLinkedPhotos(source, stored),
    semesters: buildSemesters(tables),
    courses,
    transcripts: buildTranscripts(
      tables,
      stored,
      new Map([...stored.courses, ...courses]),
    ),
    gates: buildGates(tables, stored),
    events: buildEvents(tables, stored),
    tickets: buildTickets(tables, stored),
    courts: buildCourts(tables),
    links: buildLinks(tables),
  };
};

export type TargetCampus = ReturnType<typeof buildTargetCampus>;
