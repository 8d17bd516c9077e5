import {useState} from 'react';

import {AppText, Notice, RowGroup, Section} from '@/shared/design-system';
import type {Ticket} from '@contract';

import {GuestPassActions} from './GuestPassActions';
import {GuestPassRow} from './GuestPassRow';
import {GuestProgress} from './GuestProgress';
import {RevokePassSheet} from './RevokePassSheet';
import {SharePassButton} from './SharePassButton';
import {usePassSharing} from '../hooks/usePassSharing';
import {listNamedPasses, type NamedPass} from '../model/guestPasses';

interface GuestPanelProps {
  ticket: Ticket;
}

export const GuestPanel = ({ticket}: GuestPanelProps) => {
  const {newPassRefusal, canShareAgain, sharePassLink, errorMessage} =
    usePassSharing(ticket);
  const [passToRevoke, setPassToRevoke] = useState<NamedPass | null>(null);
  const passes = listNamedPasses(ticket);
  const guestLimit = ticket.event.maxGuestsPerTicket;
  const canCreatePass = newPassRefusal === null;

  return (
    <Section
      title="Guest passes"
      trailing={
        canCreatePass && (
          <AppText variant="bodySmall" color="secondary">
            {guestLimit - ticket.activePassCount} left to share
          </AppText>
        )
      }>
      {(guestLimit > 0 || passes.length > 0) && (
        <RowGroup>
          {guestLimit > 0 && <GuestProgress ticket={ticket} />}
          {passes.map(pass => (
            <GuestPassRow key={pass.id} pass={pass}>
              {pass.status === 'unused' && (
                <GuestPassActions
                  pass={pass}
                  canShareAgain={canShareAgain}
                  onShareAgain={() => sharePassLink(pass)}
                  onRevoke={() => setPassToRevoke(pass)}
                />
              )}
            </GuestPassRow>
          ))}
        </RowGroup>
      )}
      {errorMessage !== null && <Notice kind="error" message={errorMessage} />}
      {!canCreatePass && <Notice kind="info" message={newPassRefusal} />}
      <SharePassButton
        ticket={ticket}
        isDisabled={!canCreatePass}
        onPassCreated={sharePassLink}
      />
      {passToRevoke && (
        <RevokePassSheet
          pass={passToRevoke}
          onClose={() => setPassToRevoke(null)}
        />
      )}
    </Section>
  );
};
