import {Screen} from '@/shared/components';

export const ServicesScreen = () => <Screen title="Services">{null}</Screen>;
