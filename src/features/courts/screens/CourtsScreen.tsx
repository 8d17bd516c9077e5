import {Screen} from '@/shared/components';

export const CourtsScreen = () => <Screen title="Courts">{null}</Screen>;
