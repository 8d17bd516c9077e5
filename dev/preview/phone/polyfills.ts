import {TextInput} from 'react-native';

// BottomSheetTextInput calls this, and react-native-web has only its old name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: TextInput.State.currentlyFocusedField,
});
