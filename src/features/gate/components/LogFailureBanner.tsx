import {StyleSheet} from 'react-native';

import {Button, Card, Notice, SPACE} from '@/shared/design-system';
import {useIsScreenVisible} from '@/shared/hooks';

import {ButtonRow} from './ButtonRow';
import {useGateContext} from '../hooks/useGateContext';
import {useLogEntry} from '../hooks/useLogEntry';
import {describeLogFailures} from '../model/logFailures';

/** Reports the entries that failed to log, until they are logged or dismissed. */
export const LogFailureBanner = () => {
  const {logFailures, dispatchLogFailure} = useGateContext();
  const {logEntry, isLogging} = useLogEntry();
  // A banner on a hidden screen would be announced over the current result.
  const isVisible = useIsScreenVisible();
  const message = describeLogFailures(logFailures);
  if (message === null || !isVisible) {
    return null;
  }

  return (
    <Card style={styles.card}>
      <Notice kind="error" message={message} />
      <ButtonRow>
        <Button
          label="Log again"
          variant="tinted"
          isCompact
          isLoading={isLogging}
          onPress={() => logFailures.forEach(logEntry)}
        />
        <Button
          label="Dismiss"
          variant="plain"
          tone="gray"
          isCompact
          onPress={() => dispatchLogFailure({type: 'clear'})}
        />
      </ButtonRow>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: SPACE.sm, padding: SPACE.sm},
});
