import {Query} from 'firebase-admin/firestore';

const BUILDER_METHODS = ['where', 'orderBy', 'limit', 'startAfter'] as const;
const EQUALITY_OPERATORS = ['==', 'in', 'array-contains'];

/** Walks back from `query` to its collection, through the recorded builder calls. */
const traceQuery = (query, spies) => {
  for (const [method, {mock}] of spies) {
    const index = mock.results.findIndex(({value}) => value === query);
    if (index >= 0) {
      const {collection, steps} = traceQuery(mock.contexts[index], spies);
      const [field, operator] = mock.calls[index];
      return {collection, steps: [...steps, {method, field, operator}]};
    }
  }
  return {collection: query.id, steps: []};
};

const toQueryShape = ({collection, steps}) => {
  // Every index ends with the document id, which is a FieldPath and not a string.
  const fieldSteps = steps.filter(
    ({method, field}) =>
      ['where', 'orderBy'].includes(method) && typeof field === 'string',
  );
  const equalityFields = [];
  const ordersByField = {};
  for (const {field, operator} of fieldSteps) {
    if (EQUALITY_OPERATORS.includes(operator)) {
      equalityFields.push(field);
    } else {
      ordersByField[field] = operator === 'desc' ? 'DESCENDING' : 'ASCENDING';
    }
  }
  const orderedFields = Object.entries(ordersByField).map(
    ([fieldPath, order]) => ({fieldPath, order}),
  );
  return {collection, equalityFields, orderedFields};
};

/** Returns the collection, filters and order of each query that `operation` runs. */
export const recordQueryShapes = async (operation: () => Promise<unknown>) => {
  const spies = BUILDER_METHODS.map(method => [
    method,
    jest.spyOn(Query.prototype, method),
  ]);
  const getSpy = jest.spyOn(Query.prototype, 'get');
  const streamSpy = jest.spyOn(Query.prototype, 'stream');
  try {
    await operation();
    return [...getSpy.mock.contexts, ...streamSpy.mock.contexts].map(query =>
      toQueryShape(traceQuery(query, spies)),
    );
  } finally {
    jest.restoreAllMocks();
  }
};
