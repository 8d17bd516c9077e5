import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACE} from '../tokens';
import {AppText} from './AppText';
import {Button} from './Button';
import {Notice} from './Notice';
import {Sheet} from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  children?: ReactNode;
  confirmLabel: string;
  cancelLabel: string;
  errorMessage?: string | null;
  isPending?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before a destructive action. */
export const ConfirmSheet = ({
  title,
  message,
  children,
  confirmLabel,
  cancelLabel,
  errorMessage,
  isPending = false,
  onConfirm,
  onClose,
}: ConfirmSheetProps) => (
  <Sheet title={title} isPending={isPending} onClose={onClose}>
    {children}
    <AppText color="secondary">{message}</AppText>
    {errorMessage ? <Notice kind="error" message={errorMessage} /> : null}
    <View style={styles.buttons}>
      <Button
        label={confirmLabel}
        tone="red"
        isLoading={isPending}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel}
        variant="plain"
        tone="gray"
        isDisabled={isPending}
        onPress={onClose}
      />
    </View>
  </Sheet>
);

const styles = StyleSheet.create({
  buttons: {gap: SPACE.xs},
});
