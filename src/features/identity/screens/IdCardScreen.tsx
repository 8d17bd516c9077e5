import {Screen} from '@/shared/components';
import {useProfile, useProfileQuery} from '@/shared/hooks';

import {IdCard} from '../components/IdCard';

export const IdCardScreen = () => {
  const query = useProfileQuery();
  const isStaff = useProfile().user.role === 'staff';

  return (
    <Screen
      title={isStaff ? 'Staff ID' : 'Student ID'}
      hasBackButton={isStaff}
      query={query}>
      <IdCard />
    </Screen>
  );
};
