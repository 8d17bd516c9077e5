import {MessageCard} from '@/shared/design-system';
import type {ScanFilter} from '@contract';

const TEXTS = {
  all: {
    title: 'No scans yet today',
    message: 'Every code you scan shows up here.',
  },
  valid: {
    title: 'No valid scans today',
    message: 'Granted scans show up here.',
  },
  invalid: {
    title: 'No invalid scans today',
    message: 'Denied scans show up here.',
  },
};

interface NoScansCardProps {
  filter: ScanFilter;
}

export const NoScansCard = ({filter}: NoScansCardProps) => (
  <MessageCard icon="scan-outline" {...TEXTS[filter]} />
);
