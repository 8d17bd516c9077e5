import type {InfiniteData} from '@tanstack/react-query';

import type {ReplyOf, ScanEvent} from '@contract';

export type ScanPages = InfiniteData<ReplyOf<'listScans'>>;

export const updateScanInPages = (
  data: ScanPages,
  scanId: string,
  changes: Partial<ScanEvent>,
): ScanPages => ({
  ...data,
  pages: data.pages.map(page => ({
    ...page,
    scans: page.scans.map(scan =>
      scan.id === scanId ? {...scan, ...changes} : scan,
    ),
  })),
});
