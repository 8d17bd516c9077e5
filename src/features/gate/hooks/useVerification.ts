import {usePreventRemove} from '@react-navigation/native';

import {ConnectionError} from '@/shared/api';
import {useCallableMutation} from '@/shared/hooks';

import {toFailureOutcome, type ScanOutcome} from '../model/scanOutcome';

/** One attempt at a time to get a verdict. Only the latest attempt has an outcome. */
export const useVerification = <Name extends 'verifyScan' | 'admitManually'>(
  name: Name,
) => {
  const {data, error, variables, isPending, submittedAt, mutate, reset} =
    useCallableMutation(name);
  const outcome: ScanOutcome | undefined = error
    ? toFailureOutcome(error)
    : data;

  // Leaving before the reply would use up a ticket without showing its verdict.
  usePreventRemove(isPending, () => {});

  const retryRequest = () => {
    if (variables) {
      const {requestId} = error instanceof ConnectionError ? error : variables;
      mutate({...variables, requestId});
    }
  };

  return {
    outcome,
    isPending,
    /** Changes with each attempt, also when a retry fails at once. */
    attemptKey: submittedAt,
    sendRequest: mutate,
    retryRequest,
    clearOutcome: reset,
  };
};
