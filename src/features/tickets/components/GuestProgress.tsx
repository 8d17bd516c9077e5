import {StyleSheet, View} from 'react-native';

import {AppText, ProgressBar, SPACE} from '@/shared/design-system';
import type {Ticket} from '@contract';

import {countCheckedInGuests} from '../model/guestPasses';

interface GuestProgressProps {
  /** Its event must allow at least one guest. */
  ticket: Ticket;
}

export const GuestProgress = ({ticket}: GuestProgressProps) => {
  const guestLimit = ticket.event.maxGuestsPerTicket;
  const checkedInCount = countCheckedInGuests(ticket);

  return (
    <View style={styles.progress}>
      <AppText weight="semiBold" isTabular>
        checked in {checkedInCount} of {guestLimit}
      </AppText>
      <ProgressBar
        label="Guests checked in"
        // The university can lower the limit after guests have checked in.
        fraction={Math.min(checkedInCount / guestLimit, 1)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  progress: {gap: SPACE.sm, padding: SPACE.lg},
});
