import {GrpcStatus} from 'firebase-admin/firestore';

import {REFUSALS} from '@contract';

import {retryOnConflict} from '../retryOnConflict';

jest.mock('firebase-functions/logger');

const createError = code => Object.assign(new Error(`Status ${code}`), {code});

test.each(['ALREADY_EXISTS', 'FAILED_PRECONDITION', 'ABORTED'])(
  'runs the operation again after %s',
  async status => {
    const operation = jest
      .fn()
      .mockRejectedValueOnce(createError(GrpcStatus[status]))
      .mockResolvedValue('committed');

    expect(await retryOnConflict(operation)).toBe('committed');
  },
);

test('does not retry an error after which the commit may have succeeded', async () => {
  const error = createError(GrpcStatus.DEADLINE_EXCEEDED);
  const operation = jest.fn().mockRejectedValue(error);

  await expect(retryOnConflict(operation)).rejects.toBe(error);
  expect(operation).toHaveBeenCalledTimes(1);
});

test('refuses after eight conflicts', async () => {
  const operation = jest
    .fn()
    .mockRejectedValue(createError(GrpcStatus.ABORTED));

  await expect(retryOnConflict(operation)).rejects.toMatchObject({
    code: 'aborted',
    message: REFUSALS.serverBusy,
  });
  expect(operation).toHaveBeenCalledTimes(8);
});
