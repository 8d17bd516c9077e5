import type {FrameLocator, Page} from 'playwright-core';

/** A string matches the whole text, and a regular expression any part of it. */
type TextMatch = string | RegExp;

const CONTROL_ROLES = [
  'button',
  'checkbox',
  'link',
  'radio',
  'switch',
  'tab',
] as const;

/** Queries and actions on what a user sees in a page or a frame. */
export const createScreen = (root: Page | FrameLocator) => {
  // The tab navigator keeps inactive screens laid out behind the active one.
  const activeElements = root.locator(':not([aria-hidden="true"] *)');

  const getByText = (text: TextMatch) =>
    root
      .getByText(text, {exact: true})
      .and(activeElements)
      .filter({visible: true});

  const getControl = (name: TextMatch) =>
    CONTROL_ROLES.map(role => root.getByRole(role, {name, exact: true})).reduce(
      (controls, control) => controls.or(control),
    );

  const readText = () => root.locator('body').innerText();

  const addScreenText = async (error: Error): Promise<never> => {
    throw new Error(`${error.message}\nThe page's text:\n${await readText()}`);
  };

  const waitForTexts = async (
    texts: TextMatch[],
    state: 'visible' | 'hidden',
  ) => {
    for (const text of texts) {
      await getByText(text).first().waitFor({state}).catch(addScreenText);
    }
  };

  const tap = (name: TextMatch) =>
    getControl(name).click().catch(addScreenText);

  const fill = (label: TextMatch, value: string) =>
    root
      .getByLabel(label, {exact: true})
      .and(root.locator('input, textarea'))
      .fill(value)
      .catch(addScreenText);

  return {
    getByText,
    getControl,
    readText,
    tap,
    fill,
    expectText: (...texts: TextMatch[]) => waitForTexts(texts, 'visible'),
    expectNoText: (...texts: TextMatch[]) => waitForTexts(texts, 'hidden'),
    /** Waits for number tiles. Each name has the form "GPA: 3.50". */
    expectFigures: (...names: string[]) =>
      Promise.all(
        names.map(name =>
          root.getByRole('group', {name, exact: true}).waitFor(),
        ),
      ),
  };
};
