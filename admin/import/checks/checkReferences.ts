import {quoteCell, type Fault} from '../../csv/faults';
import type {Table} from '../../csv/parseTable';
import type {DocumentsById} from '../../readDocuments';
import type {Source} from '../readSource';
import type {StoredCampus} from '../readStoredCampus';

/** Returns why `sourceId` refers to nothing, or null if it is known. */
type ReferenceCheck = (sourceId: string) => string | null;

const listSourceIds = (documents: DocumentsById<{sourceId: string}>) =>
  [...documents.values()].map(({sourceId}) => sourceId);

/** A row or file with a fault of its own causes no further fault where it is referred to. */
const createReferenceCheck = (
  table: Table<{id: string}>,
  storedIds: Iterable<string>,
): ReferenceCheck => {
  const knownIds = new Set([
    ...storedIds,
    ...table.rows.map(({values}) => values.id),
    ...table.invalidRows.map(cells => cells.id),
  ]);
  return sourceId =>
    knownIds.has(sourceId) || !table.isReadable
      ? null
      : `${quoteCell(sourceId)} is not an id in ${table.fileName} or in an earlier import`;
};

const checkColumn = <Column extends string>(
  {fileName, rows}: Table<Partial<Record<NoInfer<Column>, string | string[]>>>,
  column: Column,
  checkReference: ReferenceCheck,
): Fault[] => {
  const faults: Fault[] = [];
  for (const {line, values} of rows) {
    const cell: string | string[] = values[column] ?? [];
    for (const sourceId of Array.isArray(cell) ? cell : [cell]) {
      const cause = checkReference(sourceId);
      if (cause) {
        faults.push({fileName, line, column, cause});
      }
    }
  }
  return faults;
};

/** Finds the references to records that are neither imported nor stored. */
export const checkReferences = (
  {tables, photoFiles}: Source,
  stored: StoredCampus,
): Fault[] => {
  const checkPerson = createReferenceCheck(
    tables.people,
    listSourceIds(stored.people),
  );
  const checkSemester = createReferenceCheck(
    tables.semesters,
    listSourceIds(stored.semesters),
  );
  const checkCourse = createReferenceCheck(
    tables.courses,
    listSourceIds(stored.courses),
  );
  const checkEvent = createReferenceCheck(
    tables.events,
    listSourceIds(stored.events),
  );
  const checkGate = createReferenceCheck(tables.gates, stored.gates.keys());

  return [
    ...checkColumn(tables.courses, 'semesterId', checkSemester),
    ...checkColumn(tables.classes, 'courseId', checkCourse),
    ...checkColumn(tables.enrollments, 'personId', checkPerson),
    ...checkColumn(tables.enrollments, 'courseId', checkCourse),
    ...checkColumn(tables.standings, 'personId', checkPerson),
    ...checkColumn(tables.standings, 'semesterId', checkSemester),
    ...checkColumn(tables.events, 'gateIds', checkGate),
    ...checkColumn(tables.tickets, 'eventId', checkEvent),
    ...checkColumn(tables.tickets, 'ownerId', checkPerson),
    ...photoFiles.flatMap(({fileName, personSourceId}) => {
      const cause = checkPerson(personSourceId);
      return cause ? [{fileName, cause}] : [];
    }),
  ];
};
