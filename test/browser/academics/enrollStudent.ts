import type {TermData} from './transcripts';
import type {TestCampus} from '../../support/backend';

const addTerm = async (campus: TestCampus, term: TermData) => {
  const semester = await campus.addSemester(term.semester);
  const courses = await Promise.all(
    (term.courses ?? []).map(async ({grade, ...course}) => ({
      ...(await campus.addCourse(semester, course)),
      grade,
    })),
  );
  return {semester, courses, standing: term.standing};
};

/** Stores the semesters and courses of `terms`, and enrolls `student` in them. */
export const enrollStudent = async (
  campus: TestCampus,
  student: {id: string},
  terms: TermData[],
) =>
  campus.addTranscript(
    student,
    await Promise.all(terms.map(term => addTerm(campus, term))),
  );
