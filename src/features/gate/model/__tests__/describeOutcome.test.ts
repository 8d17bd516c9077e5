import {buildDenial, buildGrant, calendar} from './builders';
import {describeOutcome, getAnnouncement} from '../describeOutcome';

test.each([
  ['Granted. Student ID. Maya Okafor', buildGrant()],
  [
    'Granted. Ticket · Manual. Maya Okafor. Graduation',
    buildGrant({
      subjectType: 'ticket',
      eventTitle: 'Graduation',
      isManual: true,
    }),
  ],
  [
    'Granted. Guest. Gran. Graduation',
    buildGrant({
      subjectType: 'guest_pass',
      eventTitle: 'Graduation',
      guestLabel: 'Gran',
    }),
  ],
  [
    'Granted. Student ID. Maya Okafor. Also scanned 20 s ago at Gate 2',
    buildGrant({
      previousScan: {scannedAt: '2027-04-01T11:59:40Z', gateName: 'Gate 2'},
    }),
  ],
  ['Denied. Card suspended', buildDenial({reason: 'Card suspended'})],
  [
    'No result. Card suspended. Your own card is suspended, so you cannot scan.',
    {result: 'refused', reason: 'Card suspended'},
  ],
  [
    'Undone. The pass is valid again',
    {result: 'undone', subjectType: 'guest_pass'},
  ],
])('announces "%s"', (expected, outcome) => {
  expect(getAnnouncement(outcome, describeOutcome(outcome, calendar))).toBe(
    expected,
  );
});
