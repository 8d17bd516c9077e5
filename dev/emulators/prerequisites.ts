import {spawnSync} from 'node:child_process';

import which from 'which';

export const checkPrerequisites = (): void => {
  // macOS has a `java` on PATH even when no JDK is installed, so run it.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error(
      'Java is not on PATH. The Firestore emulator needs Java 17 or later.',
    );
  }
  if (!which.sync('firebase', {nothrow: true})) {
    throw new Error(
      'The Firebase CLI is not on PATH. Run: npm install -g firebase-tools@14',
    );
  }
};
