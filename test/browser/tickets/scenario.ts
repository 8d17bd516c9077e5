import type {EventDocument} from '@functions/store';

import {addTicketHolder} from '../../support/backend';
import {createAutoClosedCampus} from '../../support/backend/createAutoClosedCampus';
import {openPhone, type Phone, type PhoneOptions} from '../../support/browser';

export const LABEL_FIELD = 'Guest label (optional)';

/** Adds a student with a ticket. By default its event is in progress and allows two guests. */
export const createScenario = async (
  eventOverrides?: Partial<EventDocument>,
) => {
  const campus = await createAutoClosedCampus({now: '2030-05-14T10:00:00Z'});
  const {student, ticket} = await addTicketHolder(campus, eventOverrides);

  const openLink = async (initialUrl: string, options?: PhoneOptions) => {
    const {functionsPort} = campus;
    const phone = await openPhone({functionsPort, initialUrl, ...options});
    await phone.signIn(student);
    return phone;
  };

  return {
    campus,
    student,
    ticket,
    openLink,
    openDetail: async (options?: PhoneOptions) => {
      const phone = await openLink(`lanyard://tickets/${ticket.id}`, options);
      await phone.expectText('Guest passes');
      return phone;
    },
    addPass: (label?: string) => campus.addPass(student, ticket, label),
    readPasses: async () => {
      const {tickets} = await student.call('getTickets', {});
      return tickets.flatMap(({passes}) => passes);
    },
  };
};

export const submitNewPass = async (phone: Phone, label = '') => {
  await phone.tap('Share pass');
  await phone.fill(LABEL_FIELD, label);
  await phone.tap('Create and share');
};

/** Resolves with the link that the system share sheet received. */
export const shareNewPass = async (phone: Phone, label?: string) => {
  await submitNewPass(phone, label);
  return phone.closeShareSheet();
};

export const revokePass = async (phone: Phone, passName: string) => {
  await phone.tap(`Revoke the pass for ${passName}`);
  await phone.tap('Revoke pass');
};
