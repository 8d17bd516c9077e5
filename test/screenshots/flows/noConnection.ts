import {timeOutPendingCalls, waitForSkeleton} from './steps';
import {openPhone} from '../../support/browser';
import type {Flow} from '../runFlow';

const SCREENS = [
  {name: 'tickets', path: 'tickets', errorText: "Couldn't load your tickets"},
  {name: 'ticket', path: 'tickets/any', errorText: "Couldn't load this ticket"},
  {name: 'courts', path: 'courts', errorText: "Couldn't load the courts"},
];

/** The network stops answering once the profile has loaded, so nothing else is cached. */
export const captureNoConnectionStates: Flow = async ({
  campus,
  phoneOptions,
  captureState,
}) => {
  const phone = await openPhone(phoneOptions);
  await phone.holdNextReply('getTickets');
  await phone.signIn(await campus.addStudent());
  await phone.expectText('Next ticket');
  await phone.hangNetwork();

  for (const {name, path, errorText} of SCREENS) {
    await phone.openDeepLink(`lanyard://${path}`);
    await waitForSkeleton(phone);
    await captureState(phone, `${name}-loading`);
    await timeOutPendingCalls(phone);
    await captureState(phone, `${name}-error`, errorText);
  }

  await phone.openDeepLink('lanyard://id');
  await captureState(phone, 'id-loading', 'Getting a code…');
  await timeOutPendingCalls(phone);
  await captureState(phone, 'id-error', 'Connect to get a code');
};
