import {Screen} from '@/shared/components';

export const RecordsScreen = () => <Screen title="Records">{null}</Screen>;
