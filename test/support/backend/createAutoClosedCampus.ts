import {createTestCampus, type TestCampus} from './index';

const openCampuses: TestCampus[] = [];

afterEach(() =>
  Promise.all(openCampuses.splice(0).map(campus => campus.close())),
);

/** Creates a campus that closes after the current test. Only for Jest. */
export const createAutoClosedCampus: typeof createTestCampus =
  async options => {
    const campus = await createTestCampus(options);
    openCampuses.push(campus);
    return campus;
  };
