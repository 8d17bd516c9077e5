import {QueryFallback} from '@/shared/components';
import {AppText, MessageCard, Section} from '@/shared/design-system';
import {useCurrentMinuteMs, type CallableQuery} from '@/shared/hooks';
import {formatDate, shiftDate} from '@/shared/time';
import type {Court, ReplyOf} from '@contract';

import {SlotGrid} from './SlotGrid';
import {formatHourRange, listFutureSlots, type CourtSlot} from '../model/slots';

interface DaySlotsProps {
  query: CallableQuery<ReplyOf<'getSlots'>>;
  court: Court;
  date: string;
  onChangeDate: (date: string) => void;
  onPressSlot: (slot: CourtSlot) => void;
}

export const DaySlots = ({
  query,
  court,
  date,
  onChangeDate,
  onPressSlot,
}: DaySlotsProps) => {
  const slots = listFutureSlots(query.data?.slots ?? [], useCurrentMinuteMs());

  const emptyState = query.data ? (
    <MessageCard
      icon="moon-outline"
      title="No slots left"
      message="The last slot of the day on this court has started."
      action={{
        label: 'See the next day',
        onPress: () => onChangeDate(shiftDate(date, 1)),
      }}
    />
  ) : (
    <QueryFallback
      query={query}
      errorTitle="Couldn't load the slots"
      skeletonHeights={[248]}
    />
  );

  return (
    <Section
      title={formatDate(date)}
      trailing={
        <AppText variant="bodySmall" color="secondary">
          Open {formatHourRange(court.openHour, court.closeHour)}
        </AppText>
      }>
      {slots.length > 0 ? (
        <SlotGrid
          slots={slots}
          onPressSlot={slot => onPressSlot({...slot, court, date})}
        />
      ) : (
        emptyState
      )}
    </Section>
  );
};
