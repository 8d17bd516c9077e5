import {quoteCell, type Fault} from '../../csv/faults';
import type {Table} from '../../csv/parseTable';
import type {Source} from '../readSource';

/** Pairs each item whose key has already occurred with the first item of that key. */
const findDuplicates = <Item>(
  items: Item[],
  getKey: (item: Item) => string,
) => {
  const firstItemsByKey = new Map<string, Item>();
  const duplicates: {item: Item; firstItem: Item}[] = [];
  for (const item of items) {
    const key = getKey(item);
    const firstItem = firstItemsByKey.get(key);
    if (firstItem) {
      duplicates.push({item, firstItem});
    } else {
      firstItemsByKey.set(key, item);
    }
  }
  return duplicates;
};

const checkRowKeys = <Values>(
  {fileName, rows}: Table<Values>,
  keyColumns: (keyof Values & string)[],
): Fault[] => {
  const getKeyCells = (values: Values) =>
    keyColumns.map(column => String(values[column] ?? ''));
  // No valid cell holds a line break, so the joined key is unambiguous.
  return findDuplicates(rows, ({values}) => getKeyCells(values).join('\n')).map(
    ({item, firstItem}) => ({
      fileName,
      line: item.line,
      column: keyColumns.join(' + '),
      cause: `${getKeyCells(item.values).map(quoteCell).join(' + ')} is also on line ${firstItem.line}`,
    }),
  );
};

/** Finds the rows and photos that describe the same record twice. */
export const checkDuplicates = ({tables, photoFiles}: Source): Fault[] => [
  ...checkRowKeys(tables.people, ['id']),
  ...checkRowKeys(tables.semesters, ['id']),
  ...checkRowKeys(tables.courses, ['id']),
  ...checkRowKeys(tables.classes, ['courseId', 'weekday', 'startTime', 'room']),
  ...checkRowKeys(tables.enrollments, ['personId', 'courseId']),
  ...checkRowKeys(tables.standings, ['personId', 'semesterId']),
  ...checkRowKeys(tables.events, ['id']),
  ...checkRowKeys(tables.tickets, ['eventId', 'ownerId']),
  ...checkRowKeys(tables.gates, ['id']),
  ...checkRowKeys(tables.courts, ['id']),
  ...checkRowKeys(tables.links, ['id']),
  ...findDuplicates(photoFiles, file => file.personSourceId).map(
    ({item, firstItem}) => ({
      fileName: item.fileName,
      cause: `is for the same person as ${firstItem.fileName}. Remove one of them`,
    }),
  ),
];
