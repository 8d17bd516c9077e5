import {memo} from 'react';

import {AppText, Row} from '@/shared/design-system';
import {useCampusCalendar} from '@/shared/hooks';
import type {ScanEvent} from '@contract';

import {
  getEntrantName,
  getScanStatus,
  summarizeScan,
} from '../../model/describeScan';

interface ScanRowProps {
  scan: ScanEvent;
  onSelect: (scanId: string) => void;
}

export const ScanRow = memo(({scan, onSelect}: ScanRowProps) => {
  const calendar = useCampusCalendar();
  const {label, icon, tone} = getScanStatus(scan);

  return (
    <Row
      title={getEntrantName(scan)}
      subtitle={`${label} · ${summarizeScan(scan)}`}
      icon={icon}
      tone={tone}
      trailing={
        <AppText
          variant="caption"
          color="secondary"
          isTabular
          maxFontSizeMultiplier={1.3}>
          {calendar.getTime(scan.scannedAt)}
        </AppText>
      }
      onPress={() => onSelect(scan.id)}
    />
  );
});
