import {Screen} from '@/shared/components';

export const StudentHomeScreen = () => (
  <Screen title="StudentHome">{null}</Screen>
);
