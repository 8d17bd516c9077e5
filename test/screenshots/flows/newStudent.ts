import {openSignedInPhone, scrollToEnd} from './steps';
import type {Flow} from '../runFlow';

const EMPTY_TEXTS_BY_PATH = {
  id: /^New code in/,
  tickets: 'No tickets yet.',
  academic: 'No courses yet.',
  schedule: 'No classes this week.',
  records: 'No records yet.',
  courts: 'No courts yet.',
};

export const captureNewStudentStates: Flow = async ({
  campus,
  phoneOptions,
  captureState,
}) => {
  const phone = await openSignedInPhone(
    phoneOptions,
    await campus.addStudent(),
  );
  await captureState(phone, 'home-empty', 'No upcoming tickets');
  await scrollToEnd(phone);
  await captureState(phone, 'home-empty-end');

  for (const [path, emptyText] of Object.entries(EMPTY_TEXTS_BY_PATH)) {
    await phone.openDeepLink(`lanyard://${path}`);
    await captureState(phone, `${path}-empty`, emptyText);
  }
};
