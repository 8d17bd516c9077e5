import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';

import {useObservable} from '@/shared/hooks';
import {useSessionManager} from '@/shared/session';

import {useAuthSubmission} from './useAuthSubmission';
import {signInSchema} from '../model/forms';

export const useSignInForm = () => {
  const sessionManager = useSessionManager();
  const sessionState = useObservable(sessionManager);
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: {email: '', password: ''},
  });

  const {submitForm, errorMessage} = useAuthSubmission(
    form,
    ({email, password}) => sessionManager.signIn(email, password),
  );

  const signOutReason =
    sessionState.status === 'signedOut' ? sessionState.reason : undefined;

  return {form, submitForm, errorMessage: errorMessage ?? signOutReason};
};
