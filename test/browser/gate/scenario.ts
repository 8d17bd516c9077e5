import {openOfficerPhone} from './officerPhone';
import type {TestCampusOptions} from '../../support/backend';
import {createAutoClosedCampus} from '../../support/backend/createAutoClosedCampus';
import type {PhoneOptions} from '../../support/browser';

/** Far from midnight, so that no test sees the day change by accident. */
const DEFAULT_TIME = '2030-05-14T10:00:00Z';

export const GREEN = 'rgb(21, 128, 61)';
export const RED = 'rgb(185, 28, 28)';
export const SLATE = 'rgb(51, 65, 85)';

/** Creates a campus with an officer, two gates, and a student who has a ticket. */
export const createScenario = async (options?: TestCampusOptions) => {
  const campus = await createAutoClosedCampus({now: DEFAULT_TIME, ...options});
  const [officer, student, gate, otherGate, event] = await Promise.all([
    campus.addStaff(),
    campus.addStudent({studentNumber: '20301234', cardCode: 'C-7741'}),
    campus.addGate({name: 'Gate 1'}),
    campus.addGate({name: 'Gate 2'}),
    campus.addEvent(),
  ]);
  const [ticket, photo] = await Promise.all([
    campus.addTicket(student, event),
    campus.addPhoto(student),
  ]);

  const openHome = async (phoneOptions?: PhoneOptions) => {
    const phone = await openOfficerPhone(campus, phoneOptions);
    await phone.signIn(officer);
    await phone.expectText("Today's scans");
    return phone;
  };

  const openScanner = async (phoneOptions?: PhoneOptions) => {
    const phone = await openHome(phoneOptions);
    await phone.tap('Scan');
    await phone.tap('Gate 1');
    await phone.expectNoText('Where are you scanning?');
    return phone;
  };

  /** Records a scan by the officer without going through the app. */
  const recordScan = (token: string, gateId = gate.id) =>
    officer.call('verifyScan', {token, gateId});

  const recordInvalidScans = async (scanCount: number) => {
    for (let index = 0; index < scanCount; index++) {
      await recordScan('not a token');
    }
  };

  const readScans = async () =>
    (await campus.store.scans.orderBy('scannedAt').get()).docs.map(scan =>
      scan.data(),
    );

  return {
    campus,
    officer,
    student,
    photo,
    gate,
    otherGate,
    event,
    ticket,
    openHome,
    openScanner,
    recordScan,
    recordInvalidScans,
    readScans,
  };
};
