import type {Locator, Page} from 'playwright-core';

const MIN_TARGET_SIZE = 44;
/** Allows for subpixel rounding. */
const TOLERANCE = 1;
const ACTIVE = ':visible:not([aria-hidden="true"], [aria-hidden="true"] *)';
const CONTROLS =
  ':is(input, [role="button"], [role="link"], [role="radio"], [role="tab"])';
/** react-native-web gives every `Text` a `dir` attribute. */
const OUTSIDE_TEXT_COMPONENT = '#root :not([dir], [dir] *, svg *)';

const measureControls = (layer: Locator) =>
  layer.locator(CONTROLS + ACTIVE).evaluateAll(controls =>
    controls.map(control => ({
      name: control.ariaLabel ?? control.textContent,
      box: control.getBoundingClientRect().toJSON(),
    })),
  );

const measureTexts = (layer: Locator) =>
  layer
    .locator(`:text-matches(".")${ACTIVE}`)
    .evaluateAll((texts, controls) => {
      const scrollViews = [...document.querySelectorAll('div')].filter(
        element => getComputedStyle(element).overflow.includes('auto'),
      );
      return texts.map(text => {
        const scrollViewIndex = scrollViews.findLastIndex(scrollView =>
          scrollView.contains(text),
        );
        const containers = [
          text.closest(controls) ?? text.parentElement,
          scrollViews[scrollViewIndex]?.firstElementChild ?? document.body,
        ];
        return {
          name: text.textContent,
          box: text.getBoundingClientRect().toJSON(),
          containerBoxes: containers.map(container =>
            container.getBoundingClientRect().toJSON(),
          ),
          hiddenWidth: text.scrollWidth - text.clientWidth,
          scrollViewIndex,
        };
      });
    }, CONTROLS);

/** A browser renders a string that is a child of a `View`, and a phone does not. */
const listRawTextParents = (page: Page) =>
  page.evaluate(
    selector =>
      [...document.querySelectorAll(selector)]
        .filter(({childNodes}) =>
          [...childNodes].some(node => node.nodeType === Node.TEXT_NODE),
        )
        .map(({outerHTML}) => outerHTML.slice(0, 200)),
    OUTSIDE_TEXT_COMPONENT,
  );

const getIntersection = (a, b) => ({
  width: Math.min(a.right, b.right) - Math.max(a.left, b.left),
  height: Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top),
});

const getShortSide = ({width, height}) => Math.min(width, height);

const isInside = (box, containerBox) => {
  const {width, height} = getIntersection(box, containerBox);
  return Math.max(box.width - width, box.height - height) <= TOLERANCE;
};

const isClipped = ({box, containerBoxes, hiddenWidth}) =>
  hiddenWidth > TOLERANCE ||
  !containerBoxes.every(containerBox => isInside(box, containerBox));

/** Content scrolls behind headers and footers, so only texts that scroll together count. */
const areOverlapping = (a, b) =>
  a !== b &&
  a.scrollViewIndex === b.scrollViewIndex &&
  getShortSide(getIntersection(a.box, b.box)) > TOLERANCE;

/**
 * Resolves with one line for each clipped, overlapping or raw text and each
 * small control. While a sheet is open, only the sheet is measured.
 */
export const findLayoutFaults = async (page: Page): Promise<string[]> => {
  const topLayer = page.locator('body, [role="dialog"]').last();
  const texts = await measureTexts(topLayer);
  const controls = await measureControls(topLayer);
  const rawTextParents = await listRawTextParents(page);
  return [
    ...texts.filter(isClipped).map(({name}) => `Clipped: ${name}`),
    ...texts
      .filter(text => texts.some(other => areOverlapping(text, other)))
      .map(({name}) => `Overlapping: ${name}`),
    ...controls
      .filter(({box}) => Math.round(getShortSide(box)) < MIN_TARGET_SIZE)
      .map(({name}) => `Small target: ${name}`),
    ...rawTextParents.map(html => `Raw text: ${html}`),
  ];
};
