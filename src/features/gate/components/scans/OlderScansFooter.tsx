import {StyleSheet, View} from 'react-native';

import {getErrorMessage} from '@/shared/api';
import {Button, Notice, SPACE} from '@/shared/design-system';

import type {OlderScans} from '../../hooks/useOlderScans';

interface OlderScansFooterProps {
  olderScans: OlderScans;
}

export const OlderScansFooter = ({olderScans}: OlderScansFooterProps) => {
  const {error, hasMore, isFetching, loadNextPage} = olderScans;
  if (!hasMore) {
    return null;
  }

  return (
    <View style={styles.footer}>
      {error && <Notice kind="warning" message={getErrorMessage(error)} />}
      <Button
        label="Show older scans"
        variant="tinted"
        isLoading={isFetching}
        onPress={loadNextPage}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  footer: {gap: SPACE.sm},
});
