import {toSvg} from 'lean-qr/extras/svg';
import {correction, generate} from 'lean-qr/nano';

import type {PassDetails} from '../passView';
import type {Notice} from './notices';
import type {Countdown, PageContent} from './pageContent';

const ICON_PATHS: Record<Notice['tone'], string> = {
  neutral: 'M12 7v5l3 2',
  success: 'm8 12.5 3 3 5-6.5',
  warning: 'M12 7.5v5m0 4v.01',
  danger: 'm9 9 6 6m0-6-6 6',
};

let drawnToken: string | null = null;

const getElement = (id: string): Element => {
  const element = document.getElementById(id);
  if (!element) {
    throw new Error(`The document has no element with id "${id}"`);
  }
  return element;
};

const setVisibility = (id: string, isVisible: boolean): void => {
  getElement(id).toggleAttribute('hidden', !isVisible);
};

/** Skips unchanged text, which a screen reader would announce again. */
const setText = (id: string, text: string): void => {
  const element = getElement(id);
  if (element.textContent !== text) {
    element.textContent = text;
  }
};

const renderDetails = (details: PassDetails): void => {
  for (const [id, text] of Object.entries(details)) {
    setText(id, text ?? '');
  }
  setVisibility('guestRow', details.guestLabel !== null);
  setVisibility('doorsRow', details.doorsOpenTime !== null);
};

const renderQrCode = (token: string): void => {
  const target = getElement('qrCode');
  if (token !== drawnToken && target instanceof SVGElement) {
    const bitmap = generate(token, {minCorrectionLevel: correction.M});
    toSvg(bitmap, target, {on: 'black', off: 'white'});
    drawnToken = token;
  }
};

const renderCountdown = ({
  remainingSeconds,
  remainingFraction,
}: Countdown): void => {
  setText(
    'countdownText',
    remainingSeconds > 0
      ? `New code in ${remainingSeconds} s`
      : 'Getting a new code…',
  );
  getElement('ring').setAttribute('stroke-dasharray', `${remainingFraction} 1`);
};

const renderNotice = ({tone, title, message}: Notice): void => {
  getElement('notice').setAttribute('data-tone', tone);
  getElement('noticeIcon').setAttribute('d', ICON_PATHS[tone]);
  setText('noticeTitle', title);
  setText('noticeMessage', message);
};

export const renderPage = ({
  details,
  token,
  countdown,
  notice,
}: PageContent): void => {
  setVisibility('event', details !== null);
  setVisibility('details', details !== null);
  setVisibility('code', token !== null);
  setVisibility('hint', countdown !== null);
  setVisibility('countdown', countdown !== null);
  setVisibility('notice', notice !== null);

  if (details) {
    renderDetails(details);
  }
  if (token) {
    renderQrCode(token);
  }
  if (countdown) {
    renderCountdown(countdown);
  }
  if (notice) {
    renderNotice(notice);
  }
};
