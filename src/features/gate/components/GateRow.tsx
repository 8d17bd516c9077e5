import {useState} from 'react';

import {Card, Row} from '@/shared/design-system';

import {GateSheet} from './GateSheet';
import {useSelectedGate} from '../hooks/useSelectedGate';

export const GateRow = () => {
  const {gate, warning} = useSelectedGate();
  const [isChoosing, setIsChoosing] = useState(false);
  const hint = gate ? 'Your gate' : 'Needed before you scan';

  return (
    <Card hasPadding={false}>
      <Row
        title={gate?.name ?? 'Choose a gate'}
        subtitle={warning ?? hint}
        icon={warning ? 'warning-outline' : 'location-outline'}
        tone={warning ? 'amber' : 'blue'}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && <GateSheet onClose={() => setIsChoosing(false)} />}
    </Card>
  );
};
