import {Row, RowGroup, Sheet} from '@/shared/design-system';
import {formatDate} from '@/shared/time';

import {CourseName} from './CourseName';
import {CourseStripe} from './CourseStripe';
import {formatKind, formatRoom, formatTimeRange} from '../model/classLabels';
import type {ClassOccurrence} from '../model/timetable';

interface ClassSheetProps {
  occurrence: ClassOccurrence;
  onClose: () => void;
}

export const ClassSheet = ({occurrence, onClose}: ClassSheetProps) => {
  const {code, credits, title, tone} = occurrence.course;

  return (
    <Sheet title={formatKind(occurrence)} onClose={onClose}>
      <CourseStripe tone={tone}>
        <CourseName title={title} code={code} credits={credits} />
      </CourseStripe>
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
      </RowGroup>
    </Sheet>
  );
};
