import {Command} from 'commander';

import {runOnProject, type AdminContext} from '../context';

export interface ProjectOptions {
  project: string;
}

export const createProjectCommand = (name: string): Command =>
  new Command(name).requiredOption('--project <id>', 'the Firebase project');

const describeServices = (): string => {
  const firestoreHost = process.env.FIRESTORE_EMULATOR_HOST;
  const authHost = process.env.FIREBASE_AUTH_EMULATOR_HOST;
  if (firestoreHost && authHost) {
    return `emulators at ${firestoreHost} and ${authHost}`;
  }
  // With only one of them set, a run meant for the emulators would change live accounts or live data.
  if (firestoreHost || authHost) {
    throw new Error(
      'Set both FIRESTORE_EMULATOR_HOST and FIREBASE_AUTH_EMULATOR_HOST, or neither',
    );
  }
  return 'live';
};

/** Names the project on stderr, which keeps stdout for the result, then runs `action`. */
export const runProjectAction = (
  {project}: ProjectOptions,
  action: (context: AdminContext) => Promise<void>,
): Promise<void> => {
  console.error(`Project: ${project} (${describeServices()})`);
  return runOnProject(project, action);
};
