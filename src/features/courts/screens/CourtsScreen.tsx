import {QueryFallback, Screen} from '@/shared/components';
import {MessageCard} from '@/shared/design-system';
import {useCallableQuery, useCurrentMinuteMs} from '@/shared/hooks';

import {LoadedCourtsScreen} from './LoadedCourtsScreen';
import {listMyBookings} from '../model/bookings';

export const CourtsScreen = () => {
  const query = useCallableQuery('listCourts', {});
  const nowMs = useCurrentMinuteMs();
  const firstCourt = query.data?.courts[0];

  if (query.data && firstCourt) {
    return (
      <LoadedCourtsScreen
        courtsQuery={query}
        courts={query.data.courts}
        defaultCourt={firstCourt}
        bookings={listMyBookings(query.data, nowMs)}
      />
    );
  }
  return (
    <Screen title="Courts" hasBackButton query={query}>
      {query.data ? (
        <MessageCard
          icon="tennisball-outline"
          title="No courts yet."
          message="When the university opens its courts for booking, they appear here."
        />
      ) : (
        <QueryFallback
          query={query}
          errorTitle="Couldn't load the courts"
          skeletonHeights={[110, 72, 248]}
        />
      )}
    </Screen>
  );
};
