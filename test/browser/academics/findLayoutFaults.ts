import type {Page} from 'playwright-core';

const MIN_TARGET_SIZE = 44;
/** Allows for subpixel rounding. */
const TOLERANCE = 1;
const ACTIVE = ':visible:not([aria-hidden="true"], [aria-hidden="true"] *)';
const CONTROLS = ':is([role="button"], [role="link"], [role="radio"])';

/** Every `Text` has this attribute. Content scrolls behind the tab bar's labels. */
const TEXTS = '[dir="auto"]:not([role="tab"] *)';

const measureControls = (page: Page) =>
  page.locator(CONTROLS + ACTIVE).evaluateAll(controls =>
    controls.map(control => ({
      name: control.ariaLabel ?? control.textContent,
      box: control.getBoundingClientRect().toJSON(),
    })),
  );

const measureTexts = (page: Page) =>
  page.locator(TEXTS + ACTIVE).evaluateAll(
    (texts, controlSelector) =>
      texts.map(text => ({
        name: text.textContent,
        box: text.getBoundingClientRect().toJSON(),
        containerBox: (text.closest(controlSelector) ?? text.parentElement)
          .getBoundingClientRect()
          .toJSON(),
        hiddenLength: Math.max(
          text.scrollWidth - text.clientWidth,
          text.scrollHeight - text.clientHeight,
        ),
      })),
    CONTROLS,
  );

const getIntersection = (a, b) => ({
  width: Math.min(a.right, b.right) - Math.max(a.left, b.left),
  height: Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top),
});

const getShortSide = ({width, height}) => Math.min(width, height);

const isClipped = ({box, containerBox, hiddenLength}) => {
  const {width, height} = getIntersection(box, containerBox);
  return (
    Math.max(hiddenLength, box.width - width, box.height - height) > TOLERANCE
  );
};

const areOverlapping = (a, b) =>
  a !== b && getShortSide(getIntersection(a.box, b.box)) > TOLERANCE;

/** Resolves with one line for each clipped or overlapping text and each small control. */
export const findLayoutFaults = async (page: Page): Promise<string[]> => {
  const texts = await measureTexts(page);
  const controls = await measureControls(page);
  if (texts.length === 0 || controls.length === 0) {
    throw new Error('The selectors matched no text or no control');
  }
  return [
    ...texts.filter(isClipped).map(({name}) => `Clipped: ${name}`),
    ...texts
      .filter(text => texts.some(other => areOverlapping(text, other)))
      .map(({name}) => `Overlapping: ${name}`),
    ...controls
      .filter(({box}) => Math.round(getShortSide(box)) < MIN_TARGET_SIZE)
      .map(({name}) => `Small target: ${name}`),
  ];
};
