import {Button, Notice, Sheet} from '@/shared/design-system';
import {useClockValue} from '@/shared/hooks';
import type {ScanEvent} from '@contract';

import {ScanDetails} from './ScanDetails';
import {useLogEntry} from '../../hooks/useLogEntry';
import {useUndoScan} from '../../hooks/useUndoScan';
import {getEntrantName} from '../../model/describeScan';
import {canLogEntry, canUndoScan} from '../../model/scanRules';
import {ButtonRow} from '../ButtonRow';
import {UndoSheet} from '../UndoSheet';

interface ScanSheetProps {
  scan: ScanEvent;
  onClose: () => void;
}

export const ScanSheet = ({scan, onClose}: ScanSheetProps) => {
  const entrantName = getEntrantName(scan);
  const log = useLogEntry();
  const undo = useUndoScan(scan.id);
  const canLog = canLogEntry(scan);
  const canUndo = useClockValue(nowMs => canUndoScan(scan, nowMs));

  if (undo.isConfirming) {
    return <UndoSheet entrantName={entrantName} undo={undo} />;
  }
  return (
    <Sheet title={entrantName} onClose={onClose}>
      <ScanDetails scan={scan} />
      {canLog && log.errorMessage !== null && (
        <Notice kind="error" message={log.errorMessage} />
      )}
      {(canUndo || canLog) && (
        <ButtonRow>
          {canUndo && (
            <Button
              label="Undo"
              icon="arrow-undo"
              variant="tinted"
              tone="gray"
              onPress={undo.openConfirmation}
            />
          )}
          {canLog && (
            <Button
              label="Log entry"
              icon="create"
              isLoading={log.isLogging}
              onPress={() => log.logEntry({scanId: scan.id, entrantName})}
            />
          )}
        </ButtonRow>
      )}
    </Sheet>
  );
};
