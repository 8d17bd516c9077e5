import {StyleSheet, View} from 'react-native';

import {AppText, Button, Notice, Section, SPACE} from '@/shared/design-system';
import {formatCount} from '@/shared/lib/formatCount';
import {DENIALS, type ReplyOf} from '@contract';

import {TicketAdmission} from './TicketAdmission';
import type {ManualEntryState} from '../../hooks/useManualEntry';
import {HolderCard} from '../HolderCard';

interface PersonReviewProps {
  person: ReplyOf<'lookUpPerson'>;
  manualEntry: ManualEntryState;
}

/** Tickets come first: admitting the ID at an event would leave the ticket unused. */
export const PersonReview = ({person, manualEntry}: PersonReviewProps) => {
  const {personId, card, isCardActive, tickets, remainingLookupCount} = person;
  const {hasGate, admitSubject, clearPerson} = manualEntry;
  const canAdmit = hasGate && isCardActive;
  const instruction = card.photoUrl
    ? 'Compare the face before you admit.'
    : 'Ask for a photo ID before you admit.';

  return (
    <>
      <View style={styles.group}>
        {isCardActive ? (
          <Notice kind="info" icon="eye" message={instruction} />
        ) : (
          <Notice kind="error" icon="ban" message={DENIALS.cardSuspended} />
        )}
        <HolderCard card={card} isCompact />
      </View>
      <Section
        title={
          tickets.length > 0 ? 'Tickets for today' : 'No tickets for today'
        }>
        {tickets.map(ticket => (
          <TicketAdmission
            key={ticket.id}
            ticket={ticket}
            isDisabled={!canAdmit}
            onAdmit={() => admitSubject('ticket', ticket.id)}
          />
        ))}
      </Section>
      <View style={styles.group}>
        <Button
          label="Admit with ID"
          icon="id-card"
          variant={tickets.length > 0 ? 'tinted' : 'filled'}
          isDisabled={!canAdmit}
          onPress={() => admitSubject('user', personId)}
        />
        <Button
          label="Look up someone else"
          variant="plain"
          tone="gray"
          onPress={clearPerson}
        />
        <AppText variant="caption" color="secondary" isCentered>
          {formatCount(remainingLookupCount, 'lookup')} left today
        </AppText>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  group: {gap: SPACE.sm},
});
