import {useMemo, useState} from 'react';

import type {ScanFilter} from '@contract';

import {useOlderScans} from './useOlderScans';
import {useTodayQuery} from './useTodayQuery';

export const useScanHistory = () => {
  const [filter, setFilter] = useState<ScanFilter>('all');
  const query = useTodayQuery('listScans', {filter});
  const firstPage = query.data;
  const olderScans = useOlderScans(filter, firstPage?.nextCursor ?? null);

  const scans = useMemo(
    () =>
      firstPage
        ? [firstPage, ...(olderScans.pages ?? [])].flatMap(page => page.scans)
        : [],
    [firstPage, olderScans.pages],
  );

  return {filter, setFilter, query, scans, olderScans};
};
