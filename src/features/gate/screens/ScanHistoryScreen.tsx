import {FlatList, StyleSheet, View} from 'react-native';

import {QueryFallback, ScreenFrame} from '@/shared/components';
import {SegmentedPicker, SPACE} from '@/shared/design-system';

import {LogFailureBanner} from '../components/LogFailureBanner';
import {HistoryCell} from '../components/scans/HistoryCell';
import {NoScansCard} from '../components/scans/NoScansCard';
import {OlderScansFooter} from '../components/scans/OlderScansFooter';
import {ScanRow} from '../components/scans/ScanRow';
import {ScanSheet} from '../components/scans/ScanSheet';
import {useScanHistory} from '../hooks/useScanHistory';
import {useScanSelection} from '../hooks/useScanSelection';

const FILTER_OPTIONS = [
  {value: 'all', label: 'All'},
  {value: 'valid', label: 'Valid'},
  {value: 'invalid', label: 'Invalid'},
] as const;

export const ScanHistoryScreen = () => {
  const {filter, setFilter, query, scans, olderScans} = useScanHistory();
  const {selectedScan, selectScan, clearSelection} = useScanSelection(scans);

  const header = (
    <View style={styles.header}>
      <LogFailureBanner />
      <SegmentedPicker
        label="Filter scans"
        options={FILTER_OPTIONS}
        value={filter}
        onChange={setFilter}
      />
    </View>
  );
  const emptyState = query.data ? (
    <NoScansCard filter={filter} />
  ) : (
    <QueryFallback
      query={query}
      errorTitle="Couldn't load the history"
      skeletonHeights={[72, 72, 72, 72]}
    />
  );

  return (
    <>
      <ScreenFrame title="Scan history" hasBackButton query={query}>
        {scrollProps => (
          <FlatList
            {...scrollProps}
            data={scans}
            renderItem={({item, index}) => (
              <HistoryCell
                isFirst={index === 0}
                isLast={index === scans.length - 1}>
                <ScanRow scan={item} onSelect={selectScan} />
              </HistoryCell>
            )}
            ListHeaderComponent={header}
            ListEmptyComponent={emptyState}
            ListFooterComponent={<OlderScansFooter olderScans={olderScans} />}
            // After a failure only the footer's button retries, so calls cannot loop.
            onEndReached={olderScans.error ? null : olderScans.loadNextPage}
            onEndReachedThreshold={0.5}
            windowSize={7}
          />
        )}
      </ScreenFrame>
      {selectedScan && (
        <ScanSheet scan={selectedScan} onClose={clearSelection} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  header: {gap: SPACE.md, marginBottom: SPACE.lg},
});
