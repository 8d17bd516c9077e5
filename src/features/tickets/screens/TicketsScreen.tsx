import {Screen} from '@/shared/components';

export const TicketsScreen = () => <Screen title="Tickets">{null}</Screen>;
