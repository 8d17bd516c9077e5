import {demoCampusConfig} from '../../../dev/campus/config';
import {openPhone} from '../../support/browser';

let phone;

beforeEach(async () => {
  phone = await openPhone();
  await phone.tap('Continue as guest');
  await phone.expectText('Campus links');
});

test('Guest Home shows the public links and no protected tab', async () => {
  await phone.expectText('University website', 'University portal', 'Support');
  expect(await phone.getControl(/^(ID|Tickets)$/).count()).toBe(0);
});

test('a public link opens in the system browser', async () => {
  await phone.tap('University portal');
  const {openedUrls} = await phone.getDeviceState();
  expect(openedUrls).toEqual([demoCampusConfig.publicLinks.portal]);
});

test('guest mode makes no request to Firebase', async () => {
  await phone.fastForward(120_000);
  expect(phone.listRequestUrls()).toEqual([]);
});
