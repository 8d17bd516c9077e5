/**
 * @jest-environment ./test/native/support/environment.js
 */
import {inMemoryPersistence} from 'firebase/auth';

import {filledCampusConfig} from '../../../test/native/support/campusConfig';
import {connectFirebase} from '../firebase/connectFirebase';

test("keeps the campus's region, which the emulator's URLs contain", () => {
  const {functions} = connectFirebase(
    filledCampusConfig.firebase,
    inMemoryPersistence,
  );

  expect(functions.region).toBe('europe-west1');
});
