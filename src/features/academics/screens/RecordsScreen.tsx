import {Screen} from '@/shared/components';
import {MessageCard} from '@/shared/design-system';
import {useProfile, useProfileQuery} from '@/shared/hooks';

import {GpaTrendCard} from '../components/GpaTrendCard';
import {TermRecord} from '../components/TermRecord';

export const RecordsScreen = () => {
  const query = useProfileQuery();
  const {records} = useProfile();

  return (
    <Screen title="Records" hasBackButton query={query}>
      <GpaTrendCard records={records} />
      {records.map(record => (
        <TermRecord key={record.semesterId} record={record} />
      ))}
      {records.length === 0 && (
        <MessageCard
          icon="ribbon-outline"
          title="No records yet."
          message="Each term appears here once the registrar posts its grades."
        />
      )}
    </Screen>
  );
};
