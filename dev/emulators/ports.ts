import {randomInt} from 'node:crypto';
import {once} from 'node:events';
import net from 'node:net';

import {HOST} from './settings';

const MIN_PORT = 20_000;
const MAX_PORT = 32_000;
const MAX_ATTEMPTS = 100;

const listenOnPort = async (port: number): Promise<net.Server> => {
  const server = net.createServer().listen(port, HOST);
  await once(server, 'listening');
  return server;
};

export const isPortFree = async (port: number): Promise<boolean> => {
  try {
    const server = await listenOnPort(port);
    await once(server.close(), 'close');
    return true;
  } catch {
    return false;
  }
};

const allocatedPorts = new Set<number>();

/**
 * An emulator binds its port seconds after it is chosen. Ports below the
 * system's ephemeral range are not given to other sockets in the meantime.
 */
export const findFreePort = async (): Promise<number> => {
  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
    const port = randomInt(MIN_PORT, MAX_PORT);
    if (!allocatedPorts.has(port) && (await isPortFree(port))) {
      allocatedPorts.add(port);
      return port;
    }
  }
  throw new Error(`No free port from ${MIN_PORT} to ${MAX_PORT} on ${HOST}.`);
};
