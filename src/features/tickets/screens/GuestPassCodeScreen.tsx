import {Screen} from '@/shared/components';

export const GuestPassCodeScreen = () => (
  <Screen title="GuestPassCode">{null}</Screen>
);
