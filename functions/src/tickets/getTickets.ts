import {readAsCaller, type Handler} from '../callable';
import {readQuery} from '../store';
import {readTickets} from './readTickets';
import {toGuestPass} from './toGuestPass';

export const getTickets: Handler<'getTickets'> = async context => {
  const {store, passPageUrl} = context;
  const {caller} = await readAsCaller(context, {});

  const [tickets, passes] = await Promise.all([
    readTickets(context, caller.id),
    readQuery(
      store.guestPasses.where('hostId', '==', caller.id).orderBy('createdAt'),
    ),
  ]);
  return {
    tickets: tickets.map(ticket => ({
      ...ticket,
      passes: passes
        .filter(pass => pass.ticketId === ticket.id)
        .map(pass => toGuestPass(pass, passPageUrl)),
    })),
  };
};
