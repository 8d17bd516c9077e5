import {enrollStudent} from './enrollStudent';
import {FALL_TERM, SPRING_TERM, type TermData} from './transcripts';
import {createAutoClosedCampus} from '../../support/backend/createAutoClosedCampus';
import {advanceTime, openPhone, type PhoneOptions} from '../../support/browser';

/** A Thursday, 25 minutes before that day's first class in `SPRING_TERM`. */
const DEFAULT_TIME = '2027-04-01T08:35:00Z';

interface StudentAppOptions extends PhoneOptions {
  now?: string;
  campusTimeZone?: string;
  fullName?: string;
  terms?: TermData[];
}

/** Signs in as a student who is enrolled in `terms`, on `lanyard://<path>`. */
export const openStudentApp = async (
  path: string,
  {
    now = DEFAULT_TIME,
    campusTimeZone,
    fullName = 'Maya Okafor',
    terms = [FALL_TERM, SPRING_TERM],
    ...phoneOptions
  }: StudentAppOptions = {},
) => {
  const campus = await createAutoClosedCampus({now, timeZone: campusTimeZone});
  const student = await campus.addStudent({fullName});
  const [phone] = await Promise.all([
    openPhone({
      functionsPort: campus.functionsPort,
      initialUrl: `lanyard://${path}`,
      now,
      ...phoneOptions,
    }),
    enrollStudent(campus, student, terms),
    campus.addPhoto(student),
  ]);
  // A slow set-up must not move the test into the next minute.
  campus.clock.setTime(now);
  await phone.signIn(student);
  await phone.getControl('Refresh').waitFor();

  const getByRole = (role, name?) =>
    phone.page.getByRole(role, {name, exact: true});

  return {
    ...phone,
    campus,
    student,
    getByRole,
    /** Waits for each of `texts` in the section that has the heading `title`. */
    expectSection: (title: string, ...texts: string[]) => {
      const section = getByRole('heading', title).locator('../..');
      return Promise.all(
        texts.map(text => section.getByText(text, {exact: true}).waitFor()),
      );
    },
    advanceMinutes: (minutes: number) => advanceTime(campus, phone, {minutes}),
  };
};
