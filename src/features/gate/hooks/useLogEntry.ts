import {getErrorMessage} from '@/shared/api';
import {useCallableMutation} from '@/shared/hooks';

import {useGateContext} from './useGateContext';
import {useUpdateOlderScan} from './useOlderScans';
import type {UnloggedEntry} from '../model/logFailures';

/** A failure is also recorded in `GateContext`, because the caller may have unmounted. */
export const useLogEntry = () => {
  const {dispatchLogFailure} = useGateContext();
  const updateOlderScan = useUpdateOlderScan();
  const {mutateAsync, error, isPending, isSuccess} = useCallableMutation(
    'logEntry',
    ['getScanStats', 'listScans'],
  );

  const logEntry = async (entry: UnloggedEntry) => {
    const {scanId} = entry;
    try {
      await mutateAsync({scanId});
      updateOlderScan(scanId, {logged: true});
      dispatchLogFailure({type: 'remove', scanId});
    } catch (logError) {
      const failure = {...entry, errorMessage: getErrorMessage(logError)};
      dispatchLogFailure({type: 'add', failure});
    }
  };

  return {
    logEntry,
    isLogging: isPending,
    isLogged: isSuccess,
    errorMessage: error && `Entry not logged. ${getErrorMessage(error)}`,
  };
};
