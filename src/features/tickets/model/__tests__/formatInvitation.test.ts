import {createCampusCalendar} from '@/shared/time';

import {buildEvent} from './builders';
import {formatInvitation} from '../formatInvitation';

test('writes the invitation with the full date in campus time', () => {
  const honolulu = createCampusCalendar([
    {startsAt: '2020-01-01T00:00:00.000Z', offsetMinutes: -600},
  ]);
  const event = buildEvent({startsAt: '2027-06-01T04:00:00Z'});

  expect(formatInvitation(event, honolulu)).toContain(
    'Graduation Ceremony\nMonday 31 May 2027, 18:00\nGreat Hall',
  );
});
