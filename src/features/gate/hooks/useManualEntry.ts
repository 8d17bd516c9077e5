import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';

import {getErrorMessage} from '@/shared/api';
import {useCallableMutation} from '@/shared/hooks';
import {CALLABLES, type RequestOf} from '@contract';

import {useSelectedGate} from './useSelectedGate';
import {useVerification} from './useVerification';

type ManualSubjectType = RequestOf<'admitManually'>['subjectType'];

export const useManualEntry = () => {
  const {gate} = useSelectedGate();
  const verification = useVerification('admitManually');
  // A mutation, because a lookup counts toward a limit and must not be cached.
  const lookup = useCallableMutation('lookUpPerson');
  const form = useForm({
    resolver: zodResolver(CALLABLES.lookUpPerson.request),
    defaultValues: {query: ''},
  });

  const submitLookup = form.handleSubmit(request => {
    if (!lookup.isPending) {
      lookup.mutate(request);
    }
  });

  const admitSubject = (subjectType: ManualSubjectType, subjectId: string) => {
    if (gate) {
      verification.sendRequest({subjectType, subjectId, gateId: gate.id});
    }
  };

  const clearPerson = () => {
    lookup.reset();
    form.reset();
  };

  const closeResult = () => {
    // Otherwise the person stays, so that another attempt costs no lookup.
    if (verification.outcome?.result === 'granted') {
      clearPerson();
    }
    verification.clearOutcome();
  };

  return {
    control: form.control,
    person: lookup.data,
    isLookingUp: lookup.isPending,
    lookupErrorMessage: lookup.error && getErrorMessage(lookup.error),
    hasGate: gate !== undefined,
    verification,
    submitLookup,
    admitSubject,
    clearPerson,
    closeResult,
  };
};

export type ManualEntryState = ReturnType<typeof useManualEntry>;
