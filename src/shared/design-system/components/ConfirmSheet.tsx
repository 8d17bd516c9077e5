import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACE} from '../tokens';
import {AppText} from './AppText';
import {Button} from './Button';
import {Notice} from './Notice';
import {Sheet} from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message?: string;
  children?: ReactNode;
  confirmLabel: string;
  cancelLabel: string;
  errorMessage?: string | null;
  isDestructive?: boolean;
  isPending?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export const ConfirmSheet = ({
  title,
  message,
  children,
  confirmLabel,
  cancelLabel,
  errorMessage,
  isDestructive = false,
  isPending = false,
  onConfirm,
  onClose,
}: ConfirmSheetProps) => (
  <Sheet title={title} onClose={onClose}>
    {children}
    {message ? <AppText color="secondary">{message}</AppText> : null}
    {errorMessage ? <Notice kind="error" message={errorMessage} /> : null}
    <View style={styles.buttons}>
      <Button
        label={confirmLabel}
        tone={isDestructive ? 'red' : 'brand'}
        isLoading={isPending}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel}
        variant="plain"
        tone="gray"
        onPress={onClose}
      />
    </View>
  </Sheet>
);

const styles = StyleSheet.create({
  buttons: {gap: SPACE.xs},
});
