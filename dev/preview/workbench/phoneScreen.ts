import {DEMO_PASSWORD} from '../../campus/logins';

/** Navigators keep covered screens mounted, so test what is really on top. */
const isOnTop = (element: Element): boolean => {
  const {x, y, width, height} = element.getBoundingClientRect();
  return element.contains(
    element.ownerDocument.elementFromPoint(x + width / 2, y + height / 2),
  );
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
  const markup = new XMLSerializer().serializeToString(svg);
  return `data:image/svg+xml,${encodeURIComponent(markup)}`;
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
