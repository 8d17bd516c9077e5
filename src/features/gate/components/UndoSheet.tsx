import {ConfirmSheet} from '@/shared/design-system';

import type {UndoState} from '../hooks/useUndoScan';

interface UndoSheetProps {
  entrantName: string;
  undo: UndoState;
}

export const UndoSheet = ({entrantName, undo}: UndoSheetProps) => (
  <ConfirmSheet
    title="Undo this check-in?"
    message={`The scan for ${entrantName} stays on record, marked undone. A ticket or pass becomes valid again.`}
    confirmLabel="Undo check-in"
    cancelLabel="Keep check-in"
    errorMessage={undo.errorMessage}
    isPending={undo.isPending}
    onConfirm={undo.confirmUndo}
    onClose={undo.closeConfirmation}
  />
);
