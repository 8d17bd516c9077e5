import {RefusalError} from '@/di';

import {createFakeServices} from '../../../../test/support/app/createFakeServices';
import {createApiClient} from '../apiClient';
import {ConnectionError, getErrorMessage} from '../errors';

const DENIED_VERDICT = {
  scanId: 'scan1',
  scannedAt: '2027-04-01T12:00:00.000Z',
  isManual: false,
  previousScan: null,
  result: 'denied',
  reason: 'Invalid code',
};

let services;
let callFunction;
let api;

const attemptScan = ({
  subjectId = 'ticket1',
  expiresAt = 100,
  ...request
} = {}) =>
  api
    .callFunction('verifyScan', {
      token: `v1.ticket.${subjectId}.${expiresAt}.signature`,
      gateId: 'gate1',
      ...request,
    })
    .catch(error => error);

const countDistinctRequestIds = () =>
  new Set(callFunction.mock.calls.map(([, request]) => request.requestId)).size;

beforeEach(() => {
  jest.useFakeTimers();
  services = createFakeServices();
  callFunction = services.functions.callFunction.mockRejectedValue(
    new Error('socket closed'),
  );
  api = createApiClient({...services, getNowMs: Date.now, onRefusal: () => {}});
});

afterEach(() => jest.useRealTimers());

test('sends nothing while offline', async () => {
  services.isOnline.setValue(false);
  expect(await attemptScan()).toBeInstanceOf(ConnectionError);
  expect(callFunction).not.toHaveBeenCalled();
});

test('times out after 8 seconds', async () => {
  callFunction.mockReturnValue(new Promise(() => {}));
  const result = attemptScan();
  jest.advanceTimersByTime(8_000);
  expect(await result).toBeInstanceOf(ConnectionError);
});

test('rejects a reply that does not match the contract', async () => {
  callFunction.mockResolvedValue({result: 'granted'});
  expect(await attemptScan()).toBeInstanceOf(ConnectionError);
});

test('shows the reason of a refusal unchanged', async () => {
  callFunction.mockRejectedValue(new RefusalError('Card suspended'));
  expect(getErrorMessage(await attemptScan())).toBe('Card suspended');
});

test('never shows the message of another error', async () => {
  expect(getErrorMessage(await attemptScan())).toBe(
    "Can't reach the server, try again",
  );
});

describe('requestId', () => {
  test('is reused for an unanswered subject whose token has rotated', async () => {
    await attemptScan({expiresAt: 100});
    await attemptScan({expiresAt: 130});
    expect(countDistinctRequestIds()).toBe(1);
  });

  test('is new for another subject', async () => {
    await attemptScan({subjectId: 'ticket1'});
    await attemptScan({subjectId: 'ticket2'});
    expect(countDistinctRequestIds()).toBe(2);
  });

  test('is new after an answer', async () => {
    callFunction.mockResolvedValue(DENIED_VERDICT);
    await attemptScan();
    await attemptScan();
    expect(countDistinctRequestIds()).toBe(2);
  });

  test('is new after two minutes', async () => {
    await attemptScan();
    jest.advanceTimersByTime(120_001);
    await attemptScan();
    expect(countDistinctRequestIds()).toBe(2);
  });

  test('is kept by an explicit retry, however late', async () => {
    const {requestId} = await attemptScan();
    jest.advanceTimersByTime(240_000);
    await attemptScan({requestId});
    expect(countDistinctRequestIds()).toBe(1);
  });
});
