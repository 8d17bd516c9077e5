import type {TestCampusOptions} from '../../support/backend';
import {createAutoClosedCampus} from '../../support/backend/createAutoClosedCampus';
import {openPhone, type Phone, type PhoneOptions} from '../../support/browser';

/** Creates a campus with a student and a court that is open from 08:00 to 22:00. */
export const createScenario = async (campusOptions?: TestCampusOptions) => {
  const campus = await createAutoClosedCampus({
    now: '2030-05-14T10:20:00Z',
    ...campusOptions,
  });
  const student = await campus.addStudent();
  const court = await campus.addCourt({name: 'Centre Court'});

  return {
    campus,
    student,
    openCourts: async (options?: PhoneOptions) => {
      const phone = await openPhone({
        functionsPort: campus.functionsPort,
        initialUrl: 'lanyard://courts',
        ...options,
      });
      await phone.signIn(student);
      await phone.expectText(/^(free|No slots left)$/);
      return phone;
    },
    /** Books a slot for today without going through the app. */
    addBooking: (startHour: number, holder = student) =>
      holder.call('bookSlot', {
        courtId: court.id,
        date: campus.getDate(),
        startHour,
      }),
    readBookings: async () => (await student.call('listCourts', {})).bookings,
  };
};

export const bookSlot = async (phone: Phone, startTime: string) => {
  await phone.tap(`${startTime}, free`);
  await phone.tap('Confirm booking');
};

export const cancelOnlyBooking = async (phone: Phone) => {
  await phone.tap(/^Cancel Centre Court/);
  await phone.tap('Cancel booking');
};

/** `label` is a start time and a state, such as "14:00, mine". */
export const expectSlot = (phone: Phone, label: string) =>
  phone.page.getByLabel(label, {exact: true}).waitFor();
