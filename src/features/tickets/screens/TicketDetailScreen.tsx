import {Screen} from '@/shared/components';

export const TicketDetailScreen = () => (
  <Screen title="TicketDetail">{null}</Screen>
);
