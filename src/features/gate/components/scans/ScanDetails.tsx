import {Row, RowGroup} from '@/shared/design-system';
import {useCampusCalendar} from '@/shared/hooks';
import type {ScanEvent} from '@contract';

import {getScanStatus, summarizeScan} from '../../model/describeScan';
import {joinTexts} from '../../model/joinTexts';

interface ScanDetailsProps {
  scan: ScanEvent;
}

export const ScanDetails = ({scan}: ScanDetailsProps) => {
  const {getTime} = useCampusCalendar();
  const {label, icon, tone} = getScanStatus(scan);

  return (
    <RowGroup>
      <Row
        title={label}
        subtitle={summarizeScan(scan)}
        icon={icon}
        tone={tone}
      />
      <Row
        title={scan.gateName}
        subtitle={joinTexts(
          [
            `Scanned at ${getTime(scan.scannedAt)}`,
            scan.undoneAt && `Undone at ${getTime(scan.undoneAt)}`,
          ],
          '\n',
        )}
        icon="location-outline"
        tone="blue"
      />
      {scan.eventTitle !== null && (
        <Row
          title={scan.eventTitle}
          subtitle={scan.guestLabel && `Guest of ${scan.holderName}`}
          icon="ticket-outline"
          tone="purple"
        />
      )}
    </RowGroup>
  );
};
