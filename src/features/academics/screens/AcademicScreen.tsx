import {Screen} from '@/shared/components';

export const AcademicScreen = () => <Screen title="Academic">{null}</Screen>;
