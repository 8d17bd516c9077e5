import type {Slot} from '@contract';

import {readAsCaller, type Handler} from '../callable';
import {readQuery} from '../store';
import {requireOpenSlots} from './bookingRules';

export const getSlots: Handler<'getSlots'> = async (
  context,
  {courtId, date},
) => {
  const {store} = context;
  const {caller, court} = await readAsCaller(context, {
    court: store.courts.doc(courtId),
  });
  const openSlots = requireOpenSlots(context, court, date);

  const heldSlots = await readQuery(
    store.slots.where('courtId', '==', courtId).where('date', '==', date),
  );
  const getState = (startHour: number): Slot['state'] => {
    const heldSlot = heldSlots.find(slot => slot.startHour === startHour);
    if (!heldSlot) {
      return 'free';
    }
    return heldSlot.userId === caller.id ? 'mine' : 'taken';
  };
  return {
    slots: openSlots.map(slot => ({...slot, state: getState(slot.startHour)})),
  };
};
