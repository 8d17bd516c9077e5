import {IdCard} from '@/features/identity';
import {LinkList, ProfileButton, Screen} from '@/shared/components';
import {Button, Notice, Section, Wordmark} from '@/shared/design-system';
import {useProfile, useProfileQuery} from '@/shared/hooks';
import {useAppNavigation} from '@/shared/navigation';

import {GateRow} from '../components/GateRow';
import {LogFailureBanner} from '../components/LogFailureBanner';
import {ScanActivity} from '../components/scans/ScanActivity';
import {useTodayQuery} from '../hooks/useTodayQuery';
import {OFFICER_SUSPENDED_MESSAGE} from '../model/describeOutcome';

export const StaffHomeScreen = () => {
  const navigation = useAppNavigation();
  const {user, quickLinks} = useProfile();
  const profileQuery = useProfileQuery();
  const statsQuery = useTodayQuery('getScanStats', {});

  return (
    <Screen
      title={<Wordmark />}
      headerAction={
        <ProfileButton onPress={() => navigation.navigate('StaffProfile')} />
      }
      query={statsQuery.data ? statsQuery : profileQuery}
      onRefresh={() =>
        Promise.all([profileQuery.refetch(), statsQuery.refetch()])
      }
      footer={
        user.isCardActive ? (
          <Button
            label="Scan"
            icon="scan"
            onPress={() => navigation.navigate('Scanner')}
          />
        ) : (
          <Notice kind="error" icon="ban" message={OFFICER_SUSPENDED_MESSAGE} />
        )
      }>
      <LogFailureBanner />
      <IdCard isCompact onPress={() => navigation.navigate('StaffId')} />
      <GateRow />
      <ScanActivity query={statsQuery} />
      {quickLinks.length > 0 && (
        <Section title="Quick links">
          <LinkList links={quickLinks} />
        </Section>
      )}
    </Screen>
  );
};
