import type {Query, QueryDocumentSnapshot} from 'firebase-admin/firestore';

import type {ScanDocument, Store} from '@functions/store';

import {formatCampusTime} from './formatCampusTime';
import {parsePeriod} from './parsePeriod';
import type {ExportRow, ExportTable} from './writeCsv';
import type {AdminContext} from '../context';
import {queryDocuments} from '../readDocuments';

const COLUMNS = [
  'scannedAt',
  'gate',
  'result',
  'reason',
  'type',
  'name',
  'number',
  'guestLabel',
  'event',
  'officer',
  'logged',
  'manual',
  'undoneAt',
] as const;

type Column = (typeof COLUMNS)[number];

export interface EntryFilter {
  from: string;
  to: string;
  /** A gate's id or name. */
  gate?: string;
}

const findGateId = async (store: Store, idOrName: string): Promise<string> => {
  const gates = await queryDocuments(store.gates);
  if (gates.has(idOrName)) {
    return idOrName;
  }
  const [gateId, otherGateId] = [...gates]
    .filter(([, {name}]) => name.toLowerCase() === idOrName.toLowerCase())
    .map(([id]) => id);
  if (!gateId || otherGateId) {
    throw new Error(
      `--gate "${idOrName}" does not name one gate. Use one of these ids: ${[...gates.keys()].join(', ')}`,
    );
  }
  return gateId;
};

const toEntryRow = (
  scan: ScanDocument,
  timeZone: string,
): ExportRow<Column> => ({
  scannedAt: formatCampusTime(scan.scannedAt, timeZone),
  gate: scan.gateName,
  result: scan.result,
  reason: scan.reason,
  type: scan.subjectType,
  name: scan.holderName,
  number: scan.holderNumber,
  guestLabel: scan.guestLabel,
  event: scan.eventTitle,
  officer: scan.staffName,
  logged: scan.logged,
  manual: scan.isManual,
  undoneAt: formatCampusTime(scan.undoneAt, timeZone),
});

async function* streamEntryRows(query: Query<ScanDocument>, timeZone: string) {
  // The SDK types this object stream as a stream of bytes.
  const snapshots = query.stream() as unknown as AsyncIterable<
    QueryDocumentSnapshot<ScanDocument>
  >;
  for await (const snapshot of snapshots) {
    yield toEntryRow(snapshot.data(), timeZone);
  }
}

/** Returns the scans that match `filter`, oldest first, as a stream of rows. */
export const listEntries = async (
  {store, timeZone}: AdminContext,
  filter: EntryFilter,
): Promise<ExportTable<Column>> => {
  const {startsAt, endsAt} = parsePeriod(filter, timeZone);
  const scans =
    filter.gate === undefined
      ? store.scans
      : store.scans.where('gateId', '==', await findGateId(store, filter.gate));
  const query = scans
    .where('scannedAt', '>=', startsAt)
    .where('scannedAt', '<', endsAt)
    .orderBy('scannedAt');
  return {columns: COLUMNS, rows: streamEntryRows(query, timeZone)};
};
