import {tz} from '@date-fns/tz';
import {format} from 'date-fns/format';

import {hasEventEnded, LIMITS} from '@contract';

import type {PassCode, PassDetails, PassView} from './passView';
import type {PassSubject} from '../scans/types';
import {signToken} from '../tokens/signing';

interface ViewContext {
  nowMs: number;
  timeZone: string;
  signingSecret: string;
}

const DATE_FORMAT = 'EEEE d MMMM yyyy';
const TIME_FORMAT = 'HH:mm';
const DATE_TIME_FORMAT = "d MMMM 'at' HH:mm";

const describePass = (
  {pass, event, holder}: PassSubject,
  timeZone: string,
): PassDetails => {
  const options = {in: tz(timeZone)};
  const date = format(event.startsAt, DATE_FORMAT, options);
  const formatTime = (instant: string) => {
    const isOnStartDate = format(instant, DATE_FORMAT, options) === date;
    return format(
      instant,
      isOnStartDate ? TIME_FORMAT : DATE_TIME_FORMAT,
      options,
    );
  };
  return {
    eventTitle: event.title,
    venue: event.venue,
    month: format(event.startsAt, 'MMM', options),
    day: format(event.startsAt, 'd', options),
    date,
    time: `${formatTime(event.startsAt)} – ${formatTime(event.endsAt)}`,
    doorsOpenTime: event.doorsOpenAt && formatTime(event.doorsOpenAt),
    guestLabel: pass.label,
    hostName: holder.fullName,
  };
};

const issuePassCode = (
  passId: string,
  {nowMs, signingSecret}: ViewContext,
): PassCode => {
  const {token, expiresAt} = signToken(
    {subjectType: 'guest_pass', subjectId: passId},
    nowMs,
    signingSecret,
  );
  return {
    token,
    refreshInMs: LIMITS.tokenRefreshSeconds * 1000,
    expiresInMs: expiresAt * 1000 - nowMs,
  };
};

/** Ignores the host's card status, which is not the guest's to see. */
export const buildPassView = (
  subject: PassSubject | null,
  context: ViewContext,
): PassView => {
  if (!subject) {
    return {status: 'unknown', details: null};
  }
  const {pass, ticket, event} = subject;
  if (pass.isRevoked) {
    return {status: 'revoked', details: null};
  }

  const details = describePass(subject, context.timeZone);
  if (pass.checkIn) {
    const {scannedAt, gateName} = pass.checkIn;
    const time = format(scannedAt, DATE_TIME_FORMAT, {
      in: tz(context.timeZone),
    });
    return {
      status: 'checked_in',
      details,
      checkInSummary: `${time}, ${gateName}`,
    };
  }
  if (hasEventEnded(event, context.nowMs)) {
    return {status: 'ended', details};
  }
  if (ticket.isCancelled) {
    return {status: 'cancelled', details};
  }
  return {status: 'unused', details, code: issuePassCode(pass.id, context)};
};
