import {StyleSheet, View} from 'react-native';

import {AppText, Badge, Button, Card} from '@/shared/design-system';
import {useCampusCalendar} from '@/shared/hooks';
import {DENIALS, type ReplyOf} from '@contract';

import {joinTexts} from '../../model/joinTexts';

const DENIALS_BY_STATUS = {
  used: DENIALS.ticketUsed,
  cancelled: DENIALS.ticketCancelled,
  expired: DENIALS.eventEnded,
};

interface TicketAdmissionProps {
  ticket: ReplyOf<'lookUpPerson'>['tickets'][number];
  isDisabled: boolean;
  onAdmit: () => void;
}

export const TicketAdmission = ({
  ticket: {event, status, checkedInAt},
  isDisabled,
  onAdmit,
}: TicketAdmissionProps) => {
  const {getTime} = useCampusCalendar();

  return (
    <Card>
      <View>
        <AppText weight="semiBold">{event.title}</AppText>
        <AppText variant="bodySmall" color="secondary">
          {getTime(event.startsAt)}–{getTime(event.endsAt)} · {event.venue}
        </AppText>
      </View>
      {status === 'valid' ? (
        <Button
          label="Admit with ticket"
          accessibilityLabel={`Admit with ticket for ${event.title}`}
          icon="ticket"
          isDisabled={isDisabled}
          onPress={onAdmit}
        />
      ) : (
        <Badge
          label={joinTexts([
            DENIALS_BY_STATUS[status],
            checkedInAt && getTime(checkedInAt),
          ])}
          icon="close-circle"
          tone="red"
          style={styles.denial}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  denial: {alignSelf: 'flex-start'},
});
