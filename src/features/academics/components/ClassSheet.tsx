import {Row, RowGroup, Sheet} from '@/shared/design-system';
import {formatDate} from '@/shared/time';

import {formatKind, formatRoom, formatTimeRange} from '../model/classLabels';
import {formatCourseSummary} from '../model/courses';
import type {ClassOccurrence} from '../model/timetable';

interface ClassSheetProps {
  occurrence: ClassOccurrence;
  onClose: () => void;
}

export const ClassSheet = ({occurrence, onClose}: ClassSheetProps) => {
  const {code, credits, title, tone} = occurrence.course;

  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        <Row
          title={formatTimeRange(occurrence)}
          subtitle={formatDate(occurrence.date, 'EEEE d MMMM')}
          icon="time-outline"
          tone={tone}
        />
        <Row
          title={formatRoom(occurrence)}
          icon="location-outline"
          tone={tone}
        />
        <Row
          title={formatKind(occurrence)}
          subtitle={formatCourseSummary(code, credits)}
          icon="book-outline"
          tone={tone}
        />
      </RowGroup>
    </Sheet>
  );
};
