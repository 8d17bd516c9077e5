import type {PersonDocument} from '@functions/store';

import {PEOPLE} from '../../../dev/campus/data/people';
import {drawPortrait} from '../../../dev/campus/portraits/drawPortrait';
import type {TestCampus} from '../../support/backend';

/** 60 characters. */
export const LONG_NAME =
  'Maximiliana Alexandrina Featherstonehaugh-Wolfeschlegelstein';
export const ARABIC_NAME = 'ليلى عبد الرحمن الهاشمي';
export const ARABIC_GUEST_LABEL = 'جدتي فاطمة';
/** 80 characters. */
export const LONG_EVENT_TITLE =
  'School of Engineering and Applied Sciences Commencement and Awards Ceremony 2027';

export const addPortrait = async (campus: TestCampus, person: {id: string}) => {
  const jpeg = await drawPortrait(PEOPLE.student.appearance, 0);
  await campus.addPhoto(
    person,
    `data:image/jpeg;base64,${jpeg.toString('base64')}`,
  );
};

export const addStudentWithPortrait = async (
  campus: TestCampus,
  fields: Partial<PersonDocument>,
) => {
  const student = await campus.addStudent(fields);
  await addPortrait(campus, student);
  return student;
};
