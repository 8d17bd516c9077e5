import type {CampusCalendar} from '@/shared/time';
import {REFUSALS} from '@contract';

import {describePreviousScan} from './describePreviousScan';
import {getGrantName, SUBJECT_LABELS} from './describeScan';
import {joinTexts} from './joinTexts';
import type {Grant, ScanOutcome} from './scanOutcome';

export const OFFICER_SUSPENDED_MESSAGE =
  'Your own card is suspended, so you cannot scan.';

const ID_LABELS = {student: 'Student ID', staff: 'Staff ID'};

const UNDONE_HEADLINES = {
  user: 'The entry is taken back',
  ticket: 'The ticket is valid again',
  guest_pass: 'The pass is valid again',
};

export interface OutcomeText {
  title: string;
  headline: string;
  detail?: string | null;
  warning?: string | null;
}

const getGrantHeadline = ({subjectType, card, isManual}: Grant) =>
  joinTexts([
    subjectType === 'user' ? ID_LABELS[card.role] : SUBJECT_LABELS[subjectType],
    isManual && 'Manual',
  ]);

export const describeOutcome = (
  outcome: ScanOutcome,
  calendar: CampusCalendar,
): OutcomeText => {
  switch (outcome.result) {
    case 'granted':
      return {
        title: 'Granted',
        headline: getGrantHeadline(outcome),
        detail: outcome.eventTitle,
        warning: describePreviousScan(outcome, calendar),
      };
    case 'denied':
      return {
        title: 'Denied',
        headline: outcome.reason,
        warning: describePreviousScan(outcome, calendar),
      };
    case 'noConnection':
      return {
        title: 'No result',
        headline: 'No connection – cannot verify',
        detail: 'Trying again is safe. It never uses a ticket twice.',
      };
    case 'refused':
      return {
        title: 'No result',
        headline: outcome.reason,
        // The same words deny a holder, so this says whose card is meant.
        detail:
          outcome.reason === REFUSALS.cardSuspended
            ? OFFICER_SUSPENDED_MESSAGE
            : null,
      };
    case 'undone':
      return {title: 'Undone', headline: UNDONE_HEADLINES[outcome.subjectType]};
  }
};

/** The whole result as one announcement for screen readers, verdict first. */
export const getAnnouncement = (
  outcome: ScanOutcome,
  {title, headline, detail, warning}: OutcomeText,
): string =>
  joinTexts(
    [
      title,
      headline,
      outcome.result === 'granted' && getGrantName(outcome),
      detail,
      warning,
    ],
    '. ',
  );
