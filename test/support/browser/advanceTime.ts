import type {Duration} from 'date-fns';
import {milliseconds} from 'date-fns/milliseconds';

import type {TestPage} from './openPage';
import type {TestCampus} from '../backend';

/** Advances the server's clock and the page's clocks together. */
export const advanceTime = async (
  campus: TestCampus,
  testPage: TestPage,
  duration: Duration,
) => {
  const durationMs = milliseconds(duration);
  campus.clock.advanceSeconds(durationMs / 1000);
  await testPage.fastForward(durationMs);
};
