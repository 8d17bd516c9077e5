import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';

import {useServices} from '@/di';

import {useAuthSubmission} from './useAuthSubmission';
import {passwordResetSchema} from '../model/forms';

export const usePasswordResetForm = (initialEmail: string) => {
  const {auth} = useServices();
  const form = useForm({
    resolver: zodResolver(passwordResetSchema),
    defaultValues: {email: initialEmail},
  });

  const {submitForm, errorMessage} = useAuthSubmission(form, ({email}) =>
    auth.sendPasswordReset(email),
  );

  return {form, submitForm, errorMessage};
};
