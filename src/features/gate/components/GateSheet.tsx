import {StyleSheet, View} from 'react-native';

import {Notice, Sheet, SPACE} from '@/shared/design-system';
import {useProfile} from '@/shared/hooks';

import {GateOption} from './GateOption';
import {useSelectedGate} from '../hooks/useSelectedGate';

interface GateSheetProps {
  onClose: () => void;
}

export const GateSheet = ({onClose}: GateSheetProps) => {
  const {gates} = useProfile();
  const {gate: selectedGate, saveGateId} = useSelectedGate();

  const selectGate = (gateId: string) => {
    saveGateId(gateId);
    onClose();
  };

  return (
    <Sheet title="Where are you scanning?" onClose={onClose}>
      {gates.length === 0 ? (
        <Notice
          kind="info"
          message="No gates are set up yet. Ask the university to add yours."
        />
      ) : (
        <View role="radiogroup" aria-label="Gates" style={styles.options}>
          {gates.map(gate => (
            <GateOption
              key={gate.id}
              gate={gate}
              isSelected={gate.id === selectedGate?.id}
              onPress={() => selectGate(gate.id)}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  options: {gap: SPACE.xs},
});
