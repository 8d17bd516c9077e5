import {StyleSheet, View} from 'react-native';

import {RotatingCode} from '@/features/identity';
import {Card, CORNERS, Notice, SPACE} from '@/shared/design-system';
import {
  useCampusCalendar,
  useClockValue,
  useProfile,
  useToday,
} from '@/shared/hooks';
import {DENIALS, type Ticket} from '@contract';

import {AdmissionBand} from './AdmissionBand';
import {EventDetails} from './EventDetails';
import {Perforation} from './Perforation';
import {PASS_BADGES, TICKET_BADGES} from './statusBadges';
import {getAdmissionDenial} from '../model/admission';
import {formatInstant} from '../model/eventTimes';
import type {NamedPass} from '../model/guestPasses';

interface AdmissionCardProps {
  ticket: Ticket;
  /** Shows this pass of `ticket` instead of the ticket itself. */
  pass?: NamedPass;
}

/**
 * Shows the code in every status: the verdict is the gate's, and an officer
 * whose reply was lost needs to scan a checked-in code again.
 */
export const AdmissionCard = ({ticket, pass}: AdmissionCardProps) => {
  const {user} = useProfile();
  const calendar = useCampusCalendar();
  const today = useToday();
  const ticketDenial = useClockValue(nowMs =>
    getAdmissionDenial(ticket, user, nowMs),
  );
  const denial =
    pass?.status === 'revoked' ? DENIALS.passRevoked : ticketDenial;
  const {id, checkedInAt} = pass ?? ticket;

  return (
    <Card hasPadding={false} style={styles.card}>
      <AdmissionBand
        caption={pass ? 'Admit one guest' : 'Admit one'}
        title={pass?.name ?? ticket.event.title}
        badge={pass ? PASS_BADGES[pass.status] : TICKET_BADGES[ticket.status]}
        isMuted={denial !== null}
      />
      <View style={styles.body}>
        <RotatingCode
          subjectType={pass ? 'guest_pass' : 'ticket'}
          subjectId={id}
        />
        {checkedInAt !== null && (
          <Notice
            kind="success"
            message={`Checked in · ${formatInstant(checkedInAt, calendar, today)}`}
          />
        )}
        {denial !== null && <Notice kind="warning" message={denial} />}
      </View>
      <Perforation orientation="horizontal" />
      <EventDetails event={ticket.event} hasTitle={pass !== undefined} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {borderRadius: CORNERS.sheet},
  body: {gap: SPACE.sm, padding: SPACE.lg, paddingBottom: SPACE.sm},
});
