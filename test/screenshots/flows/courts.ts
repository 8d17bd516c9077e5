import {OFFLINE_STATUS, openSignedInPhone, scrollToEnd} from './steps';
import type {TestCampus} from '../../support/backend';
import type {Flow} from '../runFlow';

/** Adds three courts. On the first, another student has booked 12:00. */
const addCourts = async (campus: TestCampus) => {
  const [court, classmate] = await Promise.all([
    campus.addCourt({name: 'Centre Court'}),
    campus.addStudent(),
    campus.addCourt({name: 'Early Court', sport: 'Squash', closeHour: 10}),
    campus.addCourt({name: 'North Sports Hall', sport: 'Basketball'}),
  ]);
  await classmate.call('bookSlot', {
    courtId: court.id,
    date: campus.getDate(),
    startHour: 12,
  });
};

export const captureCourtsStates: Flow = async ({
  campus,
  phoneOptions,
  captureState,
}) => {
  await addCourts(campus);
  const phone = await openSignedInPhone(
    phoneOptions,
    await campus.addStudent(),
    'lanyard://courts',
  );
  await captureState(phone, 'courts', 'free', 'No bookings yet.');

  await phone.tap('14:00, free');
  await captureState(phone, 'book-sheet', 'Book this slot?');
  await phone.tap('Confirm booking');
  await phone.expectNoText('Book this slot?');
  await phone.tap('21:00, free');
  await phone.tap('Confirm booking');
  await phone.expectNoText('Book this slot?');
  await phone.expectText('2 of 2 bookings');
  await scrollToEnd(phone);
  await captureState(phone, 'courts-bookings');

  await phone.tap('20:00, free');
  await captureState(phone, 'book-sheet-refused', "Can't book this slot");
  await phone.tap('Back to the slots');
  await phone.tap('21:00, mine');
  await captureState(phone, 'cancel-sheet', 'Cancel this booking?');
  await phone.tap('Keep booking');

  await phone.tap('Early Court, Squash');
  await captureState(phone, 'courts-closed', 'No slots left');
  await phone.setOnline(false);
  await phone.tap('Saturday 3 April');
  await captureState(
    phone,
    'courts-offline',
    OFFLINE_STATUS,
    "Couldn't load the slots",
  );
};
