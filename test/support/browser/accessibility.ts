import axe from 'axe-core';
import type {Page} from 'playwright-core';

/** Resolves with one line for each serious or critical axe violation. */
export const findAxeViolations = async (page: Page): Promise<string[]> => {
  if (!(await page.evaluate(() => 'axe' in window))) {
    // `evaluate` is exempt from the page's content security policy.
    await page.evaluate(axe.source);
  }
  const {violations} = await page.evaluate<axe.AxeResults>(
    `axe.run({iframes: false, resultTypes: ['violations']})`,
  );
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
    );
};
