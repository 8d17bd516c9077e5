import {memoize} from 'es-toolkit';

import {deriveDocumentId, deriveTicketId} from '@functions/store';

import type {ValuesOf} from './rowSchemas';

/** Memoized because the rows of enrollments.csv repeat each id many times. */
const createIdMapper = (kind: Parameters<typeof deriveDocumentId>[0]) =>
  memoize((sourceId: string) => deriveDocumentId(kind, sourceId));

export const toPersonId = createIdMapper('person');
export const toSemesterId = createIdMapper('semester');
export const toCourseId = createIdMapper('course');
export const toEventId = createIdMapper('event');
export const toLinkId = createIdMapper('link');

export const toTicketId = ({eventId, ownerId}: ValuesOf<'tickets'>): string =>
  deriveTicketId(toEventId(eventId), toPersonId(ownerId));
