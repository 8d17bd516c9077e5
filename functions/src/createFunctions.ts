import type {HttpsFunction} from 'firebase-functions/https';

import type {CallableName} from '@contract';

import {createCallable} from './callable';
import type {Dependencies} from './dependencies';
import {HANDLERS} from './handlers';
import {createPassPage} from './passPage/createPassPage';

/** Returns every Cloud Function, keyed by its deployed name. */
export const createFunctions = (
  dependencies: Dependencies,
): Record<string, HttpsFunction> => {
  const createEntry = <Name extends CallableName>(name: Name) =>
    [name, createCallable(dependencies, name, HANDLERS[name])] as const;
  const callableNames = Object.keys(HANDLERS) as CallableName[];

  return {
    ...Object.fromEntries(callableNames.map(createEntry)),
    passPage: createPassPage(dependencies),
  };
};
