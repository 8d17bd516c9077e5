import {omit} from 'es-toolkit';

import {toCampusDate} from '@functions/time/campusTime';

import {demoCampusConfig} from './config';
import {createAcademicTables} from './data/academics';
import {createEventTables} from './data/events';
import {FACILITY_TABLES} from './data/facilities';
import {ALL_PEOPLE} from './data/people';
import {formatTables, type ImportFiles} from './importFiles';
import {drawPortrait} from './portraits/drawPortrait';

/** Returns the demo university's CSV files and photos, dated from `nowMs`. */
export const createDemoFiles = async (nowMs: number): Promise<ImportFiles> => {
  const today = toCampusDate(nowMs, demoCampusConfig.timeZone);
  const files = formatTables({
    people: ALL_PEOPLE.map(person => omit(person, ['appearance'])),
    ...createAcademicTables(today),
    ...createEventTables(today, nowMs),
    ...FACILITY_TABLES,
  });
  for (const [index, {id, appearance}] of ALL_PEOPLE.entries()) {
    if (appearance) {
      files[`photos/${id}.jpg`] = await drawPortrait(appearance, index);
    }
  }
  return files;
};
