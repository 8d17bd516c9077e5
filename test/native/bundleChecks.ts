import assert from 'node:assert/strict';

import type {Bundle} from './releaseBundle';
import {demoCampusConfig} from '../../dev/campus/config';
import {DEMO_LOGINS, DEMO_PASSWORD} from '../../dev/campus/logins';

const FORBIDDEN_SOURCE_PATTERN =
  /^(admin|dev|functions|test)\/|\/__tests__\/|node_modules\/(firebase-admin|react-native-web)\//;

const FORBIDDEN_STRINGS = [
  ...Object.values(DEMO_LOGINS).map(({email}) => email),
  DEMO_PASSWORD,
  demoCampusConfig.firebase.projectId,
  'TOKEN_SIGNING_SECRET',
  'BEGIN PRIVATE KEY',
];

/** Reanimated alone has several hundred. */
const MIN_WORKLET_COUNT = 300;

export const checkOnlyAppCode = ({code, sourcePaths}: Bundle): void => {
  assert(
    sourcePaths.includes('App.tsx'),
    'The source map does not list App.tsx',
  );
  for (const sourcePath of sourcePaths) {
    assert(
      !FORBIDDEN_SOURCE_PATTERN.test(sourcePath),
      `The bundle includes ${sourcePath}`,
    );
  }
  for (const text of FORBIDDEN_STRINGS) {
    assert(!code.includes(text), `The bundle contains "${text}"`);
  }
};

/** With two builds of @firebase/app, Auth registers in one and is missing from the other. */
export const checkFirebaseBuilds = ({sourcePaths}: Bundle): void => {
  const appBuilds = sourcePaths.filter(source =>
    source.includes('@firebase/app/dist/'),
  );
  assert.equal(
    appBuilds.length,
    1,
    `Expected one @firebase/app build, found [${appBuilds}]`,
  );
  assert(
    sourcePaths.some(source => source.includes('@firebase/auth/dist/rn/')),
    'The bundle lacks the React Native build of @firebase/auth',
  );
};

/** Returns the number of compiled worklets. */
export const checkWorklets = ({code}: Bundle): number => {
  const workletCount = code.match(/\.__workletHash = /g)?.length ?? 0;
  assert(
    workletCount >= MIN_WORKLET_COUNT,
    `Expected at least ${MIN_WORKLET_COUNT} compiled worklets, found ${workletCount}`,
  );
  return workletCount;
};
