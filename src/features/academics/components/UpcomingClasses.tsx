import {Row, RowGroup, Section} from '@/shared/design-system';
import {useCurrentMinuteMs} from '@/shared/hooks';
import {useAppNavigation} from '@/shared/navigation';

import {ClassCard} from './ClassCard';
import {useTimetable} from '../hooks/useTimetable';
import {
  listCurrentClasses,
  listNextClasses,
  type ClassOccurrence,
} from '../model/timetable';

/** The class in progress, if there is one, and the next class. */
export const UpcomingClasses = () => {
  const navigation = useAppNavigation();
  const timetable = useTimetable();
  const nowMs = useCurrentMinuteMs();
  const currentClasses = listCurrentClasses(timetable, nowMs);
  const nextClasses = listNextClasses(timetable, nowMs);

  const renderClass = (occurrence: ClassOccurrence) => (
    <ClassCard
      key={occurrence.id}
      occurrence={occurrence}
      onPress={({date}) => navigation.navigate('Schedule', {date})}
    />
  );

  return (
    <>
      {currentClasses.length > 0 && (
        <Section title="In class">{currentClasses.map(renderClass)}</Section>
      )}
      <Section title={nextClasses.length > 1 ? 'Next classes' : 'Next class'}>
        {nextClasses.map(renderClass)}
        {nextClasses.length === 0 && (
          <RowGroup>
            <Row
              title="No upcoming classes"
              subtitle="Open your schedule"
              icon="cafe-outline"
              tone="gray"
              onPress={() => navigation.navigate('Schedule')}
            />
          </RowGroup>
        )}
      </Section>
    </>
  );
};
