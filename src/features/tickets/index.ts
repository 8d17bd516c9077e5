export {NextTicketCard} from './components/NextTicketCard';
export {useTicketsQuery} from './hooks/useTicketsQuery';
export {GuestPassCodeScreen} from './screens/GuestPassCodeScreen';
export {TicketDetailScreen} from './screens/TicketDetailScreen';
export {TicketsScreen} from './screens/TicketsScreen';
