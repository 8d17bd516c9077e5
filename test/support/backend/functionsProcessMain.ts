import {getFirestore} from 'firebase-admin/firestore';

import {createFunctions} from '@functions/createFunctions';
import {createStore} from '@functions/store';

import {createDependencies, initializeEmulatorApp} from './dependencies';
import {serveFunctions} from './serveFunctions';

process.once('message', async ({projectId, signingSecret, nowMs}) => {
  const store = createStore(
    getFirestore(initializeEmulatorApp(projectId, projectId)),
  );
  const dependencies = createDependencies({
    store,
    signingSecret,
    timeZone: 'UTC',
    getNowMs: () => nowMs,
  });
  const {url} = await serveFunctions(createFunctions(dependencies));
  process.send?.(url);
});
process.once('disconnect', () => process.exit());
