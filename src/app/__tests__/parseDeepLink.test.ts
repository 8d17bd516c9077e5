import fc from 'fast-check';

import {idSchema} from '@contract';

import {parseDeepLink} from '../navigation/parseDeepLink';

test('a ticket link opens that ticket', () => {
  expect(parseDeepLink('lanyard://tickets/abc123?source=mail')).toEqual({
    student: {name: 'TicketDetail', params: {ticketId: 'abc123'}},
  });
});

test('the scanner link has no route for a student', () => {
  expect(parseDeepLink('lanyard://scanner/')).toEqual({
    staff: {name: 'Scanner'},
  });
});

test.each([
  '',
  'lanyard://',
  'lanyard://constructor',
  'https://example.edu/id',
])('%j is not a deep link', url => {
  expect(parseDeepLink(url)).toBeNull();
});

test('a ticket id from any link satisfies the id rule', () => {
  fc.assert(
    fc.property(fc.string(), suffix => {
      const {ticketId} =
        parseDeepLink(`lanyard://tickets/${suffix}`)?.student.params ?? {};
      expect(idSchema.optional().safeParse(ticketId).success).toBe(true);
    }),
    {seed: 1},
  );
});
