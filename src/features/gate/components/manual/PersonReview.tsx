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

export const PersonReview = ({person, manualEntry}: PersonReviewProps) => (
  <>
    <View style={styles.group}>
      {person.isCardActive ? (
        <Notice
          kind="info"
          icon="eye"
          message={
            person.card.photoUrl
              ? 'Compare the face before you admit.'
              : 'Ask for another photo ID before you admit.'
          }
        />
      ) : (
        <Notice kind="error" icon="ban" message={DENIALS.cardSuspended} />
      )}
      <HolderCard card={person.card} />
      <Button
        label="Admit with ID"
        icon="id-card"
        isDisabled={!manualEntry.canAdmit}
        onPress={() => manualEntry.admitSubject('user', person.personId)}
      />
    </View>
    <Section title="Tickets for today">
      {person.tickets.length === 0 && (
        <AppText color="secondary">No tickets for today.</AppText>
      )}
      {person.tickets.map(ticket => (
        <TicketAdmission
          key={ticket.id}
          ticket={ticket}
          isDisabled={!manualEntry.canAdmit}
          onAdmit={() => manualEntry.admitSubject('ticket', ticket.id)}
        />
      ))}
    </Section>
    <View style={styles.group}>
      <Button
        label="Look up someone else"
        variant="tinted"
        tone="gray"
        onPress={manualEntry.clearPerson}
      />
      <AppText variant="caption" color="secondary" isCentered>
        {formatCount(person.remainingLookupCount, 'lookup')} left today
      </AppText>
    </View>
  </>
);

const styles = StyleSheet.create({
  group: {gap: SPACE.sm},
});
