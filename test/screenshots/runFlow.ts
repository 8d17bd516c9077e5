import assert from 'node:assert';

import type {Page} from 'playwright-core';

import {createTestCampus, type TestCampus} from '../support/backend';
import {waitFor, type PhoneOptions, type TestPage} from '../support/browser';

/** A Thursday in the middle of the spring semester. */
const START_TIME = '2027-04-01T10:05:00Z';

export interface FlowContext {
  campus: TestCampus;
  /** Pass these to `openPhone` or `openPage`. */
  phoneOptions: PhoneOptions;
  /** Waits for `expectedTexts`, then records the screen as `stateName`. */
  captureState: (
    testPage: TestPage,
    stateName: string,
    ...expectedTexts: (string | RegExp)[]
  ) => Promise<void>;
}

/** Drives the app through a series of states, and captures each. */
export type Flow = (context: FlowContext) => Promise<void>;

type StateHandler = (stateName: string, page: Page) => Promise<void>;

/** A sheet mounts below the viewport, and its texts count as visible there. */
const waitForSheetToOpen = (page: Page) =>
  waitFor(async () => {
    const bottomEdges = await page
      .getByRole('dialog')
      .locator('../..')
      .evaluateAll(scrollViews =>
        scrollViews.map(view => view.getBoundingClientRect().bottom),
      );
    const {height} = page.viewportSize();
    assert(
      bottomEdges.every(bottom => Math.abs(bottom - height) <= 1),
      `The sheet ends at ${bottomEdges}, and the viewport at ${height}`,
    );
  });

/** Runs `flow` on a new campus, and calls `onState` in each of its states. */
export const runFlow = async (
  flow: Flow,
  device: PhoneOptions,
  onState: StateHandler,
) => {
  const campus = await createTestCampus({now: START_TIME});
  try {
    await flow({
      campus,
      phoneOptions: {
        ...device,
        functionsPort: campus.functionsPort,
        now: START_TIME,
      },
      captureState: async ({page, expectText}, stateName, ...expectedTexts) => {
        await expectText(...expectedTexts);
        await page.evaluate(() => document.fonts.ready);
        await waitForSheetToOpen(page);
        await onState(stateName, page);
      },
    });
  } finally {
    await campus.close();
  }
};
