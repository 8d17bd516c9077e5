import {buildPass, buildTicket} from './builders';
import {countCheckedInGuests, listNamedPasses} from '../guestPasses';

const TICKET = buildTicket({
  passes: [
    buildPass({status: 'revoked'}),
    buildPass({status: 'checked_in', label: 'Gran'}),
    buildPass({status: 'unused'}),
  ],
});

test('lists revoked passes last', () => {
  expect(listNamedPasses(TICKET).map(pass => pass.status)).toEqual([
    'checked_in',
    'unused',
    'revoked',
  ]);
});

test('names a pass by its label, or else by its order of creation', () => {
  expect(listNamedPasses(TICKET).map(pass => pass.name)).toEqual([
    'Gran',
    'Guest 3',
    'Guest 1',
  ]);
});

test('counts only the guests who have checked in', () => {
  expect(countCheckedInGuests(TICKET)).toBe(1);
});
