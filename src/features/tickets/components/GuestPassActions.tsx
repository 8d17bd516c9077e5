import {StyleSheet, View} from 'react-native';

import {Button, CORNERS, SPACE} from '@/shared/design-system';
import {useAppNavigation} from '@/shared/navigation';

import type {NamedPass} from '../model/guestPasses';

interface GuestPassActionsProps {
  pass: NamedPass;
  canShareAgain: boolean;
  onShareAgain: () => void;
  onRevoke: () => void;
}

export const GuestPassActions = ({
  pass,
  canShareAgain,
  onShareAgain,
  onRevoke,
}: GuestPassActionsProps) => {
  const navigation = useAppNavigation();

  const openCode = () =>
    navigation.navigate('GuestPassCode', {
      ticketId: pass.ticketId,
      passId: pass.id,
    });

  return (
    <View style={styles.actions}>
      <Button
        label="Share again"
        accessibilityLabel={`Share again with ${pass.name}`}
        variant="tinted"
        isCompact
        isDisabled={!canShareAgain}
        onPress={onShareAgain}
        style={styles.button}
      />
      <Button
        label="Show code"
        accessibilityLabel={`Show code for ${pass.name}`}
        variant="tinted"
        isCompact
        onPress={openCode}
        style={styles.button}
      />
      <Button
        label="Revoke"
        accessibilityLabel={`Revoke the pass for ${pass.name}`}
        variant="plain"
        tone="red"
        isCompact
        onPress={onRevoke}
        style={styles.button}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs},
  button: {
    borderRadius: CORNERS.inner,
    flexGrow: 1,
    paddingHorizontal: SPACE.xs,
  },
});
