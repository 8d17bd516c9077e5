import {Screen} from '@/shared/components';

export const ScheduleScreen = () => <Screen title="Schedule">{null}</Screen>;
