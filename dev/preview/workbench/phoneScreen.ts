import {DEMO_PASSWORD} from '../../campus/logins';

const QUIET_ZONE_WIDTH = 24;

/** Navigators keep covered screens mounted, so test what is really on top. */
const isOnTop = (element: Element): boolean => {
  const {x, y, width, height} = element.getBoundingClientRect();
  return element.contains(
    element.ownerDocument.elementFromPoint(x + width / 2, y + height / 2),
  );
};

const addQuietZone = (svg: SVGElement): string => {
  const size = svg.clientWidth + 2 * QUIET_ZONE_WIDTH;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">
      <rect width="100%" height="100%" fill="white" />
      <g transform="translate(${QUIET_ZONE_WIDTH} ${QUIET_ZONE_WIDTH})">
        ${new XMLSerializer().serializeToString(svg)}
      </g>
    </svg>`;
};

/** Returns an image URL of the QR code that `iframe` shows, if it shows one. */
export const captureQrCode = (
  iframe: HTMLIFrameElement | null,
): string | null => {
  const views =
    iframe?.contentDocument?.querySelectorAll('[data-testid="qr-code"]') ?? [];
  const svg = [...views].find(isOnTop)?.querySelector('svg');
  if (!svg) {
    return null;
  }
  return `data:image/svg+xml,${encodeURIComponent(addQuietZone(svg))}`;
};

const findInput = (iframe: HTMLIFrameElement | null, label: string) =>
  iframe?.contentDocument?.querySelector<HTMLInputElement>(
    `input[aria-label="${label}"]`,
  );

const typeText = (input: HTMLInputElement, text: string) => {
  // React ignores a change that is made through the `value` property.
  Reflect.set(Object.getPrototypeOf(input), 'value', text, input);
  input.dispatchEvent(new Event('input', {bubbles: true}));
};

/** Submits the Sign-in form in `iframe`. Returns false if it is not open. */
export const submitSignInForm = (
  iframe: HTMLIFrameElement | null,
  email: string,
): boolean => {
  const emailInput = findInput(iframe, 'University email');
  const passwordInput = findInput(iframe, 'Password');
  if (!emailInput || !passwordInput) {
    return false;
  }
  typeText(emailInput, email);
  typeText(passwordInput, DEMO_PASSWORD);
  passwordInput.dispatchEvent(
    new KeyboardEvent('keydown', {key: 'Enter', bubbles: true}),
  );
  return true;
};
