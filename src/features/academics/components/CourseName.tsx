import {View} from 'react-native';

import {AppText} from '@/shared/design-system';

import {formatCourseSummary} from '../model/courses';

interface CourseNameProps {
  title: string;
  code: string;
  credits: number;
}

export const CourseName = ({title, code, credits}: CourseNameProps) => (
  <View>
    <AppText weight="semiBold" maxFontSizeMultiplier={1.8}>
      {title}
    </AppText>
    <AppText variant="bodySmall" color="secondary">
      {formatCourseSummary(code, credits)}
    </AppText>
  </View>
);
