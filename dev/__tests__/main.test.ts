import {spawnSync} from 'node:child_process';
import {once} from 'node:events';
import net from 'node:net';

import {DEV_PORTS, HOST} from '../emulators/settings';
import {resolveProjectPath} from '../paths';

const runDevScript = (environment = {}) =>
  spawnSync(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: resolveProjectPath(),
    env: {...process.env, NODE_NO_WARNINGS: '1', ...environment},
    encoding: 'utf8',
    timeout: 60_000,
  });

test('a missing prerequisite is reported in one line', () => {
  const {status, stderr} = runDevScript({PATH: __dirname});

  expect(stderr).toMatch(/^Java is not on PATH\..*\n$/);
  expect(status).toBe(1);
});

test('a busy port is reported in one line', async () => {
  const server = net.createServer().listen(DEV_PORTS.auth, HOST);
  // Listening fails if `npm run dev` is running, and the port is busy either way.
  await Promise.allSettled([once(server, 'listening')]);

  const {status, stderr} = runDevScript();
  server.close();

  expect(stderr).toMatch(/^Port 9099 \(auth\) is in use\..*\n$/);
  expect(status).toBe(1);
});
