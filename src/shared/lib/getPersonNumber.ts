import type {PersonCard} from '@contract';

/** Returns the student or staff number, whichever the person's role has. */
export const getPersonNumber = (person: PersonCard) =>
  person.role === 'staff'
    ? {label: 'Staff number', value: person.staffNumber}
    : {label: 'Student number', value: person.studentNumber};
