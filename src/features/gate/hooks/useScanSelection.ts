import {useState} from 'react';

import type {ScanEvent} from '@contract';

/** Selects by id, so that an open sheet follows the changes to its scan. */
export const useScanSelection = (scans: ScanEvent[]) => {
  const [selectedId, setSelectedId] = useState<string | null>(null);

  return {
    selectedScan: scans.find(scan => scan.id === selectedId),
    selectScan: setSelectedId,
    clearSelection: () => setSelectedId(null),
  };
};
