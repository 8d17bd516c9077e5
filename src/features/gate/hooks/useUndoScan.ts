import {useState} from 'react';

import {getErrorMessage} from '@/shared/api';
import {useCallableMutation} from '@/shared/hooks';
import {ignoreError} from '@/shared/lib/ignoreError';
import {useSession} from '@/shared/session';

import {useGateContext} from './useGateContext';
import {useUpdateOlderScan} from './useOlderScans';

/** The state of an undo, from its confirmation to its reply. */
export const useUndoScan = (scanId: string) => {
  const {serverClock} = useSession();
  const {dispatchLogFailure} = useGateContext();
  const updateOlderScan = useUpdateOlderScan();
  const [isConfirming, setIsConfirming] = useState(false);
  const {mutateAsync, error, isPending, isSuccess} = useCallableMutation(
    'undoScan',
    ['getScanStats', 'listScans'],
  );

  const handleUndone = () => {
    const undoneAt = new Date(serverClock.getNowMs()).toISOString();
    updateOlderScan(scanId, {undoneAt});
    dispatchLogFailure({type: 'remove', scanId});
    setIsConfirming(false);
  };

  return {
    isConfirming,
    isPending,
    isUndone: isSuccess,
    errorMessage: error && `Not undone. ${getErrorMessage(error)}`,
    openConfirmation: () => setIsConfirming(true),
    closeConfirmation: () => setIsConfirming(false),
    // `errorMessage` reports the rejection.
    confirmUndo: () => mutateAsync({scanId}).then(handleUndone, ignoreError),
  };
};

export type UndoState = ReturnType<typeof useUndoScan>;
