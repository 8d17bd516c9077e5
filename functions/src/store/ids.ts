import {createHash} from 'node:crypto';

import type {SlotDocument} from './documents';

/** Keeps a token within 84 characters, the capacity of a version 5-M QR code. */
const ID_LENGTH = 20;

const hashToId = (...parts: string[]): string =>
  createHash('sha256')
    .update(JSON.stringify(parts))
    .digest('hex')
    .slice(0, ID_LENGTH);

/** Maps an id from the university's files, which is any text, to a document id. */
export const deriveDocumentId = (
  kind: 'person' | 'semester' | 'course' | 'event' | 'link',
  sourceId: string,
): string => hashToId(kind, sourceId);

/** `eventId` and `ownerId` are document ids. */
export const deriveTicketId = (eventId: string, ownerId: string): string =>
  hashToId('ticket', eventId, ownerId);

/** The id of the document that a request creates, so a repeat finds it. */
export const deriveRequestDocumentId = (
  callerId: string,
  requestId: string,
): string => hashToId('request', callerId, requestId);

export const deriveFollowUpScanId = (scanId: string): string =>
  hashToId('followUpScan', scanId);

export const deriveOfficerDayId = (staffId: string, date: string): string =>
  `${staffId}_${date}`;

export const deriveSlotId = ({
  courtId,
  date,
  startHour,
}: Omit<SlotDocument, 'userId'>): string => `${courtId}_${date}_${startHour}`;

/** Normalizes a card code or a number, so that a lookup ignores letter case. */
export const toLookupKey = (text: string): string => text.trim().toUpperCase();
