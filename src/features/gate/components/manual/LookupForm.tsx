import {StyleSheet, View} from 'react-native';

import {
  AppText,
  Button,
  Notice,
  SPACE,
  TextField,
} from '@/shared/design-system';

import type {ManualEntryState} from '../../hooks/useManualEntry';

interface LookupFormProps {
  manualEntry: ManualEntryState;
}

export const LookupForm = ({manualEntry}: LookupFormProps) => {
  const {control, isLookingUp, lookupErrorMessage, submitLookup} = manualEntry;

  return (
    <View style={styles.form}>
      <TextField
        control={control}
        name="query"
        label="Student number or card code"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        enterKeyHint="search"
        submitBehavior="submit"
        onSubmitEditing={submitLookup}
      />
      {lookupErrorMessage !== null && (
        <Notice kind="error" message={lookupErrorMessage} />
      )}
      <Button
        label="Look up"
        icon="search"
        isLoading={isLookingUp}
        onPress={submitLookup}
      />
      <AppText variant="bodySmall" color="secondary">
        For someone who cannot show a code. Type the whole number, then compare
        their face with the photo. The entry is recorded as manual.
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  form: {gap: SPACE.md},
});
