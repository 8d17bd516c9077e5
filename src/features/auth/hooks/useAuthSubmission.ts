import type {FieldValues, UseFormReturn} from 'react-hook-form';

import {getAuthErrorMessage} from '../model/getAuthErrorMessage';

/** Submits `form` through `sendRequest`, one request at a time. */
export const useAuthSubmission = <Values extends FieldValues>(
  form: UseFormReturn<Values>,
  sendRequest: (values: Values) => Promise<void>,
) => {
  const {errors, isSubmitting} = form.formState;

  const validateAndSend = form.handleSubmit(values =>
    sendRequest(values).catch(error =>
      form.setError('root', {message: getAuthErrorMessage(error)}),
    ),
  );

  // Unlike the button, the keyboard's submit key is never disabled.
  const submitForm = () => {
    if (!isSubmitting) {
      void validateAndSend();
    }
  };

  return {submitForm, errorMessage: errors.root?.message};
};
