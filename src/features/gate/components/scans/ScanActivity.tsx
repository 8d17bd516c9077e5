import {StyleSheet} from 'react-native';

import {QueryFallback} from '@/shared/components';
import {Button, Figures, Section, SPACE} from '@/shared/design-system';
import type {CallableQuery} from '@/shared/hooks';
import {useAppNavigation} from '@/shared/navigation';
import type {ReplyOf} from '@contract';

import {RecentScans} from './RecentScans';

interface ScanActivityProps {
  query: CallableQuery<ReplyOf<'getScanStats'>>;
}

export const ScanActivity = ({query}: ScanActivityProps) => {
  const navigation = useAppNavigation();
  const stats = query.data;

  return (
    <Section
      title="Today's scans"
      trailing={
        <Button
          label="See all"
          accessibilityLabel="See all scans"
          variant="plain"
          isCompact
          onPress={() => navigation.navigate('ScanHistory')}
          style={styles.historyButton}
        />
      }>
      {stats ? (
        <>
          <Figures
            figures={[
              {label: 'Total', value: stats.total, tone: 'blue'},
              {label: 'Valid', value: stats.valid, tone: 'brand'},
              {label: 'Invalid', value: stats.invalid, tone: 'red'},
            ]}
          />
          <RecentScans scans={stats.recent} />
        </>
      ) : (
        <QueryFallback
          query={query}
          errorTitle="Couldn't load today's scans"
          skeletonHeights={[78, 72, 72]}
        />
      )}
    </Section>
  );
};

const styles = StyleSheet.create({
  // Aligns the label with the heading and the page margin, at full target size.
  historyButton: {marginHorizontal: -SPACE.lg, marginVertical: -SPACE.sm},
});
