import {openStudentApp} from './openStudentApp';

const CACHED_TEXTS_BY_PATH = {
  home: 'Distributed Systems',
  services: 'Campus links',
  academic: 'CS 412 · 4 credits',
  schedule: 'Mon 08:00–09:20',
  records: 'Compilers',
};

test('shows each screen from the cache after a cold start offline', async () => {
  const app = await openStudentApp('home');
  await app.waitUntilStored('getProfile');

  await app.restartApp({isOnline: false});
  await app.expectText('Maya Okafor');

  for (const [path, cachedText] of Object.entries(CACHED_TEXTS_BY_PATH)) {
    await app.openDeepLink(`lanyard://${path}`);
    await app.expectText(cachedText, 'Offline · last updated 08:35');
  }
});
