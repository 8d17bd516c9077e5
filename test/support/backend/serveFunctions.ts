import {once} from 'node:events';
import type {AddressInfo} from 'node:net';

import {http} from '@google-cloud/functions-framework';
import {getTestServer} from '@google-cloud/functions-framework/testing';
import type {HttpsFunction, Request} from 'firebase-functions/https';

import {campusConfig} from '@campus';

import {HOST, PROJECT_ID} from '../../../dev/emulators/settings';

/** The path prefix under which the Functions emulator serves functions. */
export const FUNCTIONS_PATH = `/${PROJECT_ID}/${campusConfig.firebase.region}`;

/** Serves `functions` from this process, on a free loopback port. */
export const serveFunctions = async (
  functions: Record<string, HttpsFunction>,
) => {
  const pendingCalls = new Set<unknown>();
  http('router', async (request, response) => {
    const target = functions[request.path.replace(`${FUNCTIONS_PATH}/`, '')];
    const call = target
      ? target(request as Request, response)
      : response.sendStatus(404);
    // The promise of a preflight never settles if its connection drops.
    if (request.method === 'POST') {
      pendingCalls.add(call);
    }
    await call;
    pendingCalls.delete(call);
  });
  const server = getTestServer('router');
  // On a loaded machine the default of 5 s races with a client reusing the connection.
  server.keepAliveTimeout = 0;
  await once(server.listen(0, HOST), 'listening');

  const {port} = server.address() as AddressInfo;
  return {
    port,
    url: `http://${HOST}:${port}${FUNCTIONS_PATH}`,
    close: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
      // A handler outlives its connection, and still needs its database.
      await Promise.allSettled(pendingCalls);
    },
  };
};
