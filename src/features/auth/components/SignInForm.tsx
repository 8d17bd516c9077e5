import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {
  Button,
  IconButton,
  Notice,
  SPACE,
  TextField,
} from '@/shared/design-system';
import {useAppNavigation} from '@/shared/navigation';

import {EMAIL_FIELD_PROPS} from './emailFieldProps';
import {useSignInForm} from '../hooks/useSignInForm';

export const SignInForm = () => {
  const navigation = useAppNavigation();
  const {form, submitForm, errorMessage} = useSignInForm();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);

  return (
    <View style={styles.form}>
      <TextField
        {...EMAIL_FIELD_PROPS}
        control={form.control}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <TextField
        control={form.control}
        name="password"
        label="Password"
        autoCapitalize="none"
        autoComplete="current-password"
        autoCorrect={false}
        enterKeyHint="go"
        secureTextEntry={!isPasswordVisible}
        onSubmitEditing={submitForm}
        trailing={
          <IconButton
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            label={isPasswordVisible ? 'Hide password' : 'Show password'}
            color="secondary"
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      {errorMessage !== undefined && (
        <Notice kind="error" message={errorMessage} />
      )}
      <Button
        label="Sign in"
        isLoading={form.formState.isSubmitting}
        onPress={submitForm}
      />
      <Button
        label="Set or reset password"
        variant="plain"
        isCompact
        onPress={() =>
          navigation.navigate('ResetPassword', {email: form.getValues('email')})
        }
      />
    </View>
  );
};

const styles = StyleSheet.create({
  form: {gap: SPACE.md},
});
