import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';

import {useServices} from '@/di';

import {passwordResetSchema} from '../model/forms';
import {getAuthErrorMessage} from '../model/getAuthErrorMessage';

export const usePasswordResetForm = (initialEmail: string) => {
  const {auth} = useServices();
  const form = useForm({
    resolver: zodResolver(passwordResetSchema),
    defaultValues: {email: initialEmail},
  });

  const submitForm = form.handleSubmit(({email}) =>
    auth
      .sendPasswordReset(email)
      .catch(error =>
        form.setError('root', {message: getAuthErrorMessage(error)}),
      ),
  );

  return {form, submitForm, errorMessage: form.formState.errors.root?.message};
};
