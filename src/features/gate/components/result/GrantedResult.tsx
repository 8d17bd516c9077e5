import type {ReactNode} from 'react';

import {Button, Notice} from '@/shared/design-system';
import {useClockValue} from '@/shared/hooks';
import {isInUndoWindow} from '@contract';

import {EntryLoggedLabel} from './EntryLoggedLabel';
import {GuestCard} from './GuestCard';
import {ResultLayout} from './ResultLayout';
import {useLogEntry} from '../../hooks/useLogEntry';
import {useUndoScan} from '../../hooks/useUndoScan';
import {getGrantName} from '../../model/describeScan';
import type {Grant} from '../../model/scanOutcome';
import {ButtonRow} from '../ButtonRow';
import {HolderCard} from '../HolderCard';
import {UndoSheet} from '../UndoSheet';

interface GrantedResultProps {
  grant: Grant;
  closeButton: ReactNode;
}

export const GrantedResult = ({grant, closeButton}: GrantedResultProps) => {
  const {scanId, subjectType, card, guestLabel} = grant;
  const entrantName = getGrantName(grant);
  const log = useLogEntry();
  const undo = useUndoScan(scanId);
  const canUndo = useClockValue(nowMs => isInUndoWindow(grant, nowMs));

  if (undo.isUndone) {
    return (
      <ResultLayout outcome={{result: 'undone', subjectType}}>
        {closeButton}
      </ResultLayout>
    );
  }
  return (
    <ResultLayout
      outcome={grant}
      card={
        subjectType === 'guest_pass' ? (
          <GuestCard guestLabel={guestLabel} hostName={card.fullName} />
        ) : (
          <HolderCard card={card} />
        )
      }>
      {log.errorMessage !== null && (
        <Notice kind="error" message={log.errorMessage} />
      )}
      <ButtonRow>
        {canUndo && (
          <Button
            label="Undo"
            icon="arrow-undo"
            variant="inverseTinted"
            isCompact
            onPress={undo.openConfirmation}
          />
        )}
        {log.isLogged ? (
          <EntryLoggedLabel />
        ) : (
          <Button
            label="Log entry"
            icon="create"
            variant="inverseTinted"
            isCompact
            isLoading={log.isLogging}
            onPress={() => log.logEntry({scanId, entrantName})}
          />
        )}
      </ButtonRow>
      {closeButton}
      {undo.isConfirming && <UndoSheet entrantName={entrantName} undo={undo} />}
    </ResultLayout>
  );
};
