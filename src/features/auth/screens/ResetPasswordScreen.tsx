import {Screen} from '@/shared/components';
import {
  AppText,
  Button,
  MessageCard,
  Notice,
  TextField,
} from '@/shared/design-system';
import type {ScreenProps} from '@/shared/navigation';

import {EMAIL_FIELD_PROPS} from '../components/emailFieldProps';
import {usePasswordResetForm} from '../hooks/usePasswordResetForm';

const TITLE = 'Set or reset password';

export const ResetPasswordScreen = ({
  navigation,
  route,
}: ScreenProps<'ResetPassword'>) => {
  const {form, submitForm, errorMessage} = usePasswordResetForm(
    route.params.email,
  );
  const {isSubmitting, isSubmitSuccessful} = form.formState;

  if (isSubmitSuccessful) {
    return (
      <Screen title={TITLE} hasBackButton>
        <MessageCard
          icon="mail-unread-outline"
          tone="brand"
          title="Check your inbox"
          message={`If ${form.getValues('email').trim()} is a university account, a link to choose a password is on its way.`}
          action={{label: 'Back to sign-in', onPress: navigation.goBack}}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={TITLE}
      hasBackButton
      footer={
        <Button
          label="Send link"
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }>
      <AppText color="secondary">
        New here, or forgot your password? We will email you a link to choose
        one.
      </AppText>
      <TextField
        {...EMAIL_FIELD_PROPS}
        control={form.control}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      {errorMessage !== undefined && (
        <Notice kind="error" message={errorMessage} />
      )}
    </Screen>
  );
};
