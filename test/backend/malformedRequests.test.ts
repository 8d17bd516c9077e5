import fc from 'fast-check';

import {CALLABLES, LIMITS} from '@contract';

import {
  CALLABLE_NAMES,
  createTestCampus,
  expectRefusal,
  prepareValidCalls,
} from '../support/backend';

const FIELDS = CALLABLE_NAMES.flatMap(name =>
  Object.keys(CALLABLES[name].request.shape).map(field => [name, field]),
);
const ID_FIELDS = FIELDS.filter(([, field]) => field.endsWith('Id'));

let campus;
let validCalls;

beforeAll(async () => {
  campus = await createTestCampus({now: '2027-04-01T10:00:00Z'});
  validCalls = await prepareValidCalls(campus);
});

afterAll(() => campus.close());

const callWithField = (name, field, value) =>
  validCalls.call(name, {...validCalls.requests[name], [field]: value});

const expectFieldRefusals = async (name, field, values) => {
  for (const value of values) {
    await expectRefusal(
      callWithField(name, field, value),
      'invalid-argument',
      expect.stringContaining(field),
    );
  }
};

test.each(CALLABLE_NAMES)(
  '%s refuses a request that is not an object',
  async name => {
    for (const request of ['text', 7, []]) {
      await expectRefusal(
        validCalls.call(name, request),
        'invalid-argument',
        expect.stringContaining('expected object'),
      );
    }
  },
);

test.each(FIELDS)('%s refuses a %s of the wrong type', (name, field) =>
  expectFieldRefusals(name, field, [true, 1.5, {id: 'a'}, ['a']]),
);

test.each(ID_FIELDS)('%s refuses a %s outside the id rule', (name, field) =>
  expectFieldRefusals(name, field, [
    '',
    'a/b',
    '..',
    'a b',
    'é',
    'a\n',
    'a'.repeat(65),
  ]),
);

test.each([
  ['verifyScan', 'token', ['a'.repeat(LIMITS.maxScannedTextLength + 1), null]],
  ['verifyScan', 'gateId', ['__name__', null]],
  ['createGuestPass', 'label', ['a'.repeat(41), '\uD83D']],
  ['lookUpPerson', 'query', ['', '  ', 'a'.repeat(65), '\uD83D']],
  [
    'listScans',
    'cursor',
    ['a'.repeat(129), 'a/b', '2027-04-01T10:00:00.000Z/..'],
  ],
  ['listScans', 'filter', ['granted']],
  ['admitManually', 'subjectType', ['guest_pass']],
  ['getSlots', 'date', ['2027-02-30', '01/04/2027']],
  ['bookSlot', 'startHour', [-1, 24, '10']],
])('%s refuses a %s outside its range', expectFieldRefusals);

test('no value in any field causes an internal error', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...FIELDS),
      fc.oneof(
        fc.jsonValue({maxDepth: 2}),
        fc.string({unit: 'binary'}),
        fc.stringMatching(/^[\w-]{1,8}$/),
      ),
      async ([name, field], value) => {
        const outcome = await callWithField(name, field, value).catch(
          error => error,
        );

        expect(outcome.code).not.toBe('internal');
      },
    ),
    {seed: 1, numRuns: 150},
  ));
