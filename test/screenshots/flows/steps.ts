import {openOfficerPhone} from '../../browser/gate/officerPhone';
import {addStaffedGate, type TestCampus} from '../../support/backend';
import {
  openPhone,
  type Phone,
  type PhoneOptions,
  type TestPage,
} from '../../support/browser';

export const CONNECTION_MESSAGE = "Can't reach the server, try again";
export const OFFLINE_STATUS = /^Offline · last updated/;

export const openSignedInPhone = async (
  options: PhoneOptions,
  account: Parameters<Phone['signIn']>[0],
  initialUrl?: string,
) => {
  const phone = await openPhone({...options, initialUrl});
  await phone.signIn(account);
  return phone;
};

/** Signs in as a new officer, and opens the scanner at Gate 1. */
export const openScanner = async (
  campus: TestCampus,
  options: PhoneOptions,
) => {
  const {officer} = await addStaffedGate(campus);
  const phone = await openOfficerPhone(campus, {
    ...options,
    initialUrl: 'lanyard://scanner',
  });
  await phone.signIn(officer);
  await phone.tap('Gate 1');
  await phone.expectNoText('Where are you scanning?');
  return {phone, officer};
};

export const waitForSkeleton = ({page}: TestPage) =>
  page.getByRole('progressbar', {name: 'Loading'}).waitFor();

export const timeOutPendingCalls = (phone: Phone) => phone.fastForward(10_000);

export const scrollToEnd = ({page}: TestPage) =>
  page.evaluate(() => {
    const elements = document.elementsFromPoint(
      innerWidth / 2,
      innerHeight / 2,
    );
    const scrollView = elements.find(
      element => getComputedStyle(element).overflowY === 'auto',
    );
    const target = scrollView ?? document.documentElement;
    target.scrollTop = target.scrollHeight;
  });
