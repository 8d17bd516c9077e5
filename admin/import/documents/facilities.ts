import type {CourtDocument, GateDocument, LinkDocument} from '@functions/store';

import type {DocumentsById} from '../../readDocuments';
import {toLinkId} from '../documentIds';
import type {Tables} from '../readSource';
import type {StoredCampus} from '../readStoredCampus';

export const buildGates = (
  {gates}: Tables,
  stored: StoredCampus,
): DocumentsById<GateDocument> =>
  new Map(
    gates.rows.map(({values: {id, name, active}}) => [
      id,
      {name, active: active ?? stored.gates.get(id)?.active ?? true},
    ]),
  );

export const buildCourts = ({courts}: Tables): DocumentsById<CourtDocument> =>
  new Map(courts.rows.map(({values: {id, ...fields}}) => [id, fields]));

export const buildLinks = ({links}: Tables): DocumentsById<LinkDocument> =>
  new Map(
    links.rows.map(({values: {id, ...fields}}, sortIndex) => [
      toLinkId(id),
      {...fields, sourceId: id, sortIndex},
    ]),
  );
