/** Sorts "Gate 2" before "Gate 10", which a Firestore `orderBy` does not. */
export const sortByName = <Document extends {name: string}>(
  documents: Document[],
): Document[] =>
  documents.toSorted((a, b) =>
    a.name.localeCompare(b.name, 'en', {numeric: true}),
  );
