import {View} from 'react-native';

import {AppText} from '@/shared/design-system';
import {formatCount} from '@/shared/lib/formatCount';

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
      {code} · {formatCount(credits, 'credit')}
    </AppText>
  </View>
);
