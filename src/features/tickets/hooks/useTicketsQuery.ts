import {useCallableQuery} from '@/shared/hooks';

export const useTicketsQuery = () => useCallableQuery('getTickets', {});
