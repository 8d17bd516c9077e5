import {Badge, Notice, RowGroup, Section} from '@/shared/design-system';
import type {RecordEntry} from '@contract';

import {GradeRow} from './GradeRow';
import {formatGpa} from '../model/formatGpa';

interface TermRecordProps {
  record: RecordEntry;
}

export const TermRecord = ({
  record: {semesterName, termGpa, grades},
}: TermRecordProps) => (
  <Section
    title={semesterName}
    trailing={
      termGpa === null ? (
        <Badge label="No term GPA" tone="gray" />
      ) : (
        <Badge label={`Term GPA ${formatGpa(termGpa)}`} />
      )
    }>
    {grades.length > 0 ? (
      <RowGroup>
        {grades.map(courseGrade => (
          <GradeRow key={courseGrade.courseId} courseGrade={courseGrade} />
        ))}
      </RowGroup>
    ) : (
      <Notice
        kind="info"
        message="No course grades are on file for this term."
      />
    )}
  </Section>
);
