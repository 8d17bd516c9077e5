import {once} from 'node:events';

import {createServer} from 'vite';

import {DEMO_LOGINS, DEMO_PASSWORD} from './campus/logins';
import {isPortFree} from './emulators/ports';
import {checkPrerequisites} from './emulators/prerequisites';
import {DEV_PORTS, HOST} from './emulators/settings';
import {startDemoBackend} from './emulators/startDemoBackend';
import {watchFunctions} from './emulators/watchFunctions';
import {resolveProjectPath} from './paths';

const checkPorts = async () => {
  for (const [name, port] of Object.entries(DEV_PORTS)) {
    if (!(await isPortFree(port))) {
      throw new Error(
        `Port ${port} (${name}) is in use. Stop the program that listens on it, and try again.`,
      );
    }
  }
};

const startPreview = async () => {
  const server = await createServer({
    configFile: resolveProjectPath('vite.config.mts'),
    server: {host: HOST, port: DEV_PORTS.preview, strictPort: true},
  });
  return server.listen();
};

/** The listener stays, because npm repeats the signal that the terminal sent. */
const createInterruptSignal = (): AbortSignal => {
  const controller = new AbortController();
  controller.signal.onabort = () => console.log('\nStopping the emulators…');
  process.on('SIGINT', () => controller.abort());
  return controller.signal;
};

const printSummary = (logPath: string) => {
  const logins = Object.values(DEMO_LOGINS);
  const emailWidth = Math.max(...logins.map(({email}) => email.length));
  const loginLines = logins.map(
    ({email, description}) => `  ${email.padEnd(emailWidth)}  ${description}`,
  );
  console.log(`
Lanyard is ready at http://${HOST}:${DEV_PORTS.preview} (${process.uptime().toFixed(1)} s)

Logins, all with the password ${DEMO_PASSWORD}
${loginLines.join('\n')}

Function logs: ${logPath}
Press Ctrl-C to stop.`);
};

const runUntilStopped = async () => {
  checkPrerequisites();
  await checkPorts();

  console.log('Starting the emulators and loading the demo campus…');
  const interrupt = createInterruptSignal();
  const [emulators, preview] = await Promise.all([
    startDemoBackend(DEV_PORTS),
    startPreview(),
  ]);

  if (!interrupt.aborted) {
    watchFunctions(preview.watcher);
    printSummary(emulators.logPath);
    await Promise.race([once(interrupt, 'abort'), emulators.exited]);
  }
  await Promise.all([emulators.stop(), preview.close()]);
};

runUntilStopped().then(
  () => process.exit(0),
  (error: Error) => {
    console.error(error.message);
    process.exit(1);
  },
);
