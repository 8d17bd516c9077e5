import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';

import {useObservable} from '@/shared/hooks';
import {useSessionManager} from '@/shared/session';

import {signInSchema} from '../model/forms';
import {getAuthErrorMessage} from '../model/getAuthErrorMessage';

export const useSignInForm = () => {
  const sessionManager = useSessionManager();
  const sessionState = useObservable(sessionManager);
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: {email: '', password: ''},
  });

  const submitForm = form.handleSubmit(({email, password}) =>
    sessionManager
      .signIn(email, password)
      .catch(error =>
        form.setError('root', {message: getAuthErrorMessage(error)}),
      ),
  );

  const signOutReason =
    sessionState.status === 'signedOut' ? sessionState.reason : undefined;

  return {
    form,
    submitForm,
    errorMessage: form.formState.errors.root?.message ?? signOutReason,
  };
};
