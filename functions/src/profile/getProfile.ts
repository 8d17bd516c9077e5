import {getCampusToday, readAsCaller, type Handler} from '../callable';
import {isCardActive, readByIds, readQuery, sortByName} from '../store';
import {buildAcademics} from './academics';
import {getUtcOffsets} from '../time/utcOffsets';

export const getProfile: Handler<'getProfile'> = async context => {
  const {store, callerId, nowMs, timeZone} = context;
  const {caller, photo, transcript} = await readAsCaller(context, {
    photo: store.photos.doc(callerId),
    transcript: store.transcripts.doc(callerId),
  });

  const isStudent = caller.role === 'student';
  const courseIds = Object.values(transcript?.termsBySemesterId ?? {})
    .flatMap(term => term.enrollments)
    .map(enrollment => enrollment.courseId);
  const [links, gates, semesters, coursesById] = await Promise.all([
    readQuery(store.links.where('audience', 'in', [caller.role, 'all'])),
    isStudent ? [] : readQuery(store.gates),
    isStudent ? readQuery(store.semesters) : [],
    isStudent ? readByIds(store, store.courses, courseIds) : {},
  ]);

  return {
    user: {
      ...caller,
      photoUrl: photo?.url ?? '',
      isCardActive: isCardActive(caller),
    },
    ...buildAcademics(
      {transcript, semesters, coursesById},
      getCampusToday(context),
    ),
    quickLinks: links.sort((a, b) => a.sortIndex - b.sortIndex),
    gates: sortByName(gates),
    serverTime: new Date(nowMs).toISOString(),
    utcOffsets: getUtcOffsets(nowMs, timeZone),
  };
};
