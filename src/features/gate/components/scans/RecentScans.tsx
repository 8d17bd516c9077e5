import {RowGroup} from '@/shared/design-system';
import type {ScanEvent} from '@contract';

import {NoScansCard} from './NoScansCard';
import {ScanRow} from './ScanRow';
import {ScanSheet} from './ScanSheet';
import {useScanSelection} from '../../hooks/useScanSelection';

interface RecentScansProps {
  scans: ScanEvent[];
}

export const RecentScans = ({scans}: RecentScansProps) => {
  const {selectedScan, selectScan, clearSelection} = useScanSelection(scans);
  if (scans.length === 0) {
    return <NoScansCard filter="all" />;
  }

  return (
    <>
      <RowGroup>
        {scans.map(scan => (
          <ScanRow key={scan.id} scan={scan} onSelect={selectScan} />
        ))}
      </RowGroup>
      {selectedScan && (
        <ScanSheet scan={selectedScan} onClose={clearSelection} />
      )}
    </>
  );
};
