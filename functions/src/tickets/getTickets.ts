import {readAsCaller, type Handler} from '../callable';
import {readQuery} from '../store';
import {readTickets} from './readTickets';
import {toGuestPass} from './toGuestPass';

export const getTickets: Handler<'getTickets'> = async (
  context,
  {ticketId},
) => {
  const {store, passPageUrl} = context;
  const {caller} = await readAsCaller(context, {});

  const hostedPasses = store.guestPasses.where('hostId', '==', caller.id);
  const [tickets, passes] = await Promise.all([
    readTickets(context, caller.id, ticketId),
    readQuery(
      ticketId ? hostedPasses.where('ticketId', '==', ticketId) : hostedPasses,
    ),
  ]);
  return {
    tickets: tickets.map(ticket => ({
      ...ticket,
      passes: passes
        .filter(pass => pass.ticketId === ticket.id)
        .sort((a, b) => a.createdAt.localeCompare(b.createdAt))
        .map(pass => toGuestPass(pass, passPageUrl)),
    })),
  };
};
