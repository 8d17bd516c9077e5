import {useInfiniteQuery} from '@tanstack/react-query';

import {useSession} from '@/shared/session';
import type {ScanEvent, ScanFilter} from '@contract';

import {updateScanInPages, type ScanPages} from '../model/scanPages';

/** Not a callable's name, so these pages stay out of the offline cache. */
const QUERY_NAME = 'olderScans';

/** The history pages from `firstCursor` on, fetched on demand. */
export const useOlderScans = (
  filter: ScanFilter,
  firstCursor: string | null,
) => {
  const {api} = useSession();
  const {data, error, hasNextPage, isFetching, fetchNextPage} =
    useInfiniteQuery({
      queryKey: [QUERY_NAME, filter, firstCursor],
      queryFn: ({pageParam}) =>
        api.callFunction('listScans', {filter, cursor: pageParam}),
      initialPageParam: firstCursor,
      getNextPageParam: page => page.nextCursor,
      enabled: false,
      gcTime: 0,
    });
  const hasMore = data ? hasNextPage : firstCursor !== null;

  const loadNextPage = () => {
    if (hasMore) {
      void fetchNextPage({cancelRefetch: false});
    }
  };

  return {pages: data?.pages, error, hasMore, isFetching, loadNextPage};
};

export type OlderScans = ReturnType<typeof useOlderScans>;

/** Applies a confirmed change in memory, because a refetch costs a call for each page. */
export const useUpdateOlderScan = () => {
  const {queryClient} = useSession();

  return (scanId: string, changes: Partial<ScanEvent>) =>
    queryClient.setQueriesData<ScanPages>(
      {queryKey: [QUERY_NAME]},
      data => data && updateScanInPages(data, scanId, changes),
    );
};
