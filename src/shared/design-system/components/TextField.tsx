import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {useState, type ReactNode} from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';

import {useTheme} from '../theme';
import {CORNERS, SIZES, SPACE, TYPE_SCALE} from '../tokens';
import {AppText} from './AppText';

interface TextFieldProps<Values extends FieldValues> extends TextInputProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  trailing?: ReactNode;
  /** Lets the enclosing sheet move above the keyboard. */
  isInSheet?: boolean;
}

/** A react-hook-form field, with its label above and its error below. */
export const TextField = <Values extends FieldValues>({
  control,
  name,
  label,
  trailing,
  isInSheet = false,
  ...inputProps
}: TextFieldProps<Values>) => {
  const {colors, tones} = useTheme();
  const {field, fieldState} = useController({control, name});
  const [isFocused, setIsFocused] = useState(false);
  const Input = isInSheet ? BottomSheetTextInput : TextInput;
  const validBorderColor = isFocused ? tones.brand.color : colors.fieldBorder;
  const borderColor = fieldState.error ? tones.red.color : validBorderColor;

  const handleBlur = () => {
    setIsFocused(false);
    field.onBlur();
  };

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="bodySmall" weight="semiBold">
        {label}
      </AppText>
      <View
        style={[
          styles.box,
          {backgroundColor: colors.card, borderColor},
          isFocused && {boxShadow: `0 0 0 1px ${borderColor}`},
        ]}>
        <Input
          ref={field.ref}
          aria-label={label}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          placeholderTextColor={colors.textSecondary}
          style={[styles.input, {color: colors.text}]}
          {...inputProps}
        />
        {trailing}
      </View>
      {fieldState.error && (
        <AppText
          role="alert"
          aria-live="polite"
          variant="bodySmall"
          color="red">
          {fieldState.error.message}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {gap: SPACE.xs},
  box: {
    alignItems: 'center',
    borderRadius: CORNERS.inner,
    borderWidth: 1,
    flexDirection: 'row',
  },
  input: {
    flex: 1,
    fontFamily: TYPE_SCALE.body.fontFamily,
    fontSize: TYPE_SCALE.body.fontSize,
    minHeight: SIZES.control,
    minWidth: 0,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingHorizontal: SPACE.lg,
  },
});
