import {LIMITS, REFUSALS} from '@contract';
import {deriveOfficerDayId} from '@functions/store';

import {createScenario} from './scenario';

const openManualEntry = async () => {
  const scenario = await createScenario();
  const phone = await scenario.openScanner();
  await phone.tap('Manual entry');
  return {...scenario, phone};
};

test('admits an ID by student number, and marks the scan as manual', async () => {
  const {phone} = await openManualEntry();
  await phone.lookUpPerson('20301234');
  await phone.page.getByAltText('Photo of Maya Okafor').waitFor();

  await phone.tap('Admit with ID');

  await phone.expectText('Granted', 'Student ID · Manual');
  await phone.tap('Done');
  await phone.openDeepLink('lanyard://home');
  await phone.expectText('Granted · ID · Manual');
});

test('admits a ticket by card code', async () => {
  const {phone} = await openManualEntry();
  await phone.lookUpPerson('C-7741');

  await phone.tap('Admit with ticket for Graduation Ceremony');

  await phone.expectText('Granted', 'Ticket · Manual', 'Graduation Ceremony');
});

test('does not offer a ticket that it has admitted', async () => {
  const {phone} = await openManualEntry();
  await phone.lookUpPerson('C-7741');
  await phone.tap(/^Admit with ticket/);
  await phone.tap('Done');

  await phone.lookUpPerson('C-7741');

  await phone.expectText(/^Ticket already used · 10:\d\d$/);
  await phone.expectNoText('Admit with ticket');
});

test('Try again after a dropped reply admits the ticket once', async () => {
  const {phone, readScans} = await openManualEntry();
  await phone.lookUpPerson('20301234');
  await phone.dropNextReply('admitManually');
  await phone.tap(/^Admit with ticket/);
  await phone.expectText('No connection – cannot verify');

  await phone.tap('Try again');

  await phone.expectText('Granted');
  expect(await readScans()).toMatchObject([{result: 'granted'}]);
});

test('a suspended card cannot be admitted', async () => {
  const {phone, student} = await openManualEntry();
  await student.update({isSuspended: true});

  await phone.lookUpPerson('20301234');

  await phone.expectText('Card suspended');
  expect(await phone.getControl('Admit with ID').isDisabled()).toBe(true);
  expect(await phone.getControl(/^Admit with ticket/).isDisabled()).toBe(true);
});

test('part of a number finds no one, and stays in the field', async () => {
  const {phone} = await openManualEntry();

  await phone.lookUpPerson('2030');

  await phone.expectText(REFUSALS.personNotFound);
  expect(await phone.page.getByRole('textbox').inputValue()).toBe('2030');
});

test('a blank number costs no lookup', async () => {
  const {phone} = await openManualEntry();

  await phone.lookUpPerson('  ');

  await phone.expectText('Enter a student number or card code');
  expect(phone.listCalls('lookUpPerson')).toEqual([]);
});

test('an offline lookup fails and is not queued', async () => {
  const {phone} = await openManualEntry();
  await phone.setOnline(false);

  await phone.lookUpPerson('20301234');
  await phone.expectText("Can't reach the server, try again");
  await phone.setOnline(true);
  await phone.fastForward(10_000);

  expect(phone.listCalls('lookUpPerson')).toEqual([]);
});

test('a lookup past the daily limit is refused with the reason', async () => {
  const {campus, officer, phone} = await openManualEntry();
  await campus.store.manualChecks
    .doc(deriveOfficerDayId(officer.id, campus.getDate()))
    .set({
      lookupCount: LIMITS.maxManualActionsPerDay,
      admissionCount: 0,
      personIds: [],
    });

  await phone.lookUpPerson('20301234');

  await phone.expectText(REFUSALS.manualLimitReached);
});

test('a person who was looked up is not stored on the phone', async () => {
  const {phone} = await openManualEntry();

  await phone.lookUpPerson('20301234');
  await phone.tap('Look up someone else');

  expect(JSON.stringify(await phone.readStorage())).not.toContain(
    'Maya Okafor',
  );
});
