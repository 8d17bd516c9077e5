import {RefusalError} from '@/di';

import {createFakeServices} from '../../../../test/support/app/createFakeServices';
import {openAccountStorage} from '../../session/accountStorage';
import {createReplyCache} from '../replyCache';

const TICKETS_KEY = ['getTickets', {}];
const TICKETS_ENTRY = {
  name: 'getTickets',
  request: {},
  reply: {tickets: []},
  receivedAtMs: 1_000,
  isRestored: false,
};

let storage;

/** Runs `action` on a cache that is opened from `storage`, as one launch does. */
const runLaunch = async action => {
  const accountStorage = await openAccountStorage(storage, 'alice');
  const result = await action(createReplyCache(accountStorage));
  await accountStorage.close();
  return result;
};

const readTickets = () => runLaunch(cache => cache.getQueryData(TICKETS_KEY));

const failRefetch = error =>
  runLaunch(cache =>
    cache.prefetchQuery({
      queryKey: TICKETS_KEY,
      queryFn: () => Promise.reject(error),
    }),
  );

beforeEach(async () => {
  ({storage} = createFakeServices());
  await runLaunch(cache => cache.setQueryData(TICKETS_KEY, TICKETS_ENTRY));
});

test('restores a reply on the next launch', async () => {
  expect(await readTickets()).toEqual({...TICKETS_ENTRY, isRestored: true});
});

test('keeps a reply after a refetch gets no answer', async () => {
  await failRefetch(new Error('timeout'));
  expect(await readTickets()).toMatchObject({reply: {tickets: []}});
});

test('drops a reply after a refetch is refused', async () => {
  await failRefetch(new RefusalError('Only staff can do this'));
  expect(await readTickets()).toBeUndefined();
});

test.each([
  ['truncated JSON', '{"name":"getTick'],
  ['another shape', JSON.stringify({...TICKETS_ENTRY, reply: {tickets: 7}})],
])('treats %s as a cache miss', async (_description, json) => {
  storage.items.forEach((_value, key) => storage.items.set(key, json));
  expect(await readTickets()).toBeUndefined();
});

test('keeps only the 200 newest replies', async () => {
  await runLaunch(cache => {
    for (let index = 0; index < 200; index++) {
      const request = {courtId: `court${index}`, date: '2027-04-01'};
      cache.setQueryData(['getSlots', request], {
        name: 'getSlots',
        request,
        reply: {slots: []},
        receivedAtMs: index,
      });
    }
  });
  expect(await readTickets()).toBeDefined();
  expect(storage.items.size).toBe(200);
});
