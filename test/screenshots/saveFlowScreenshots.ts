import path from 'node:path';

import {DEVICES} from './devices';
import {FLOWS} from './flows';
import {runFlow} from './runFlow';
import {saveContactSheet, type Screenshot} from './saveContactSheet';
import {setColorScheme} from './setColorScheme';
import {resolveProjectPath} from '../../dev/paths';
import {findLayoutFaults} from '../support/browser/findLayoutFaults';
import {findQrCodeFaults} from '../support/browser/findQrCodeFaults';

export const OUTPUT_DIRECTORY = resolveProjectPath('.cache/screenshots');
const COLOR_SCHEMES = ['light', 'dark'] as const;

/** Saves each state of a flow in both themes, and resolves with the faults in them. */
export const saveFlowScreenshots = async (
  flowName: string,
  deviceName: string,
): Promise<string[]> => {
  const screenshots: Record<string, Screenshot[]> = {light: [], dark: []};
  const faults: string[] = [];
  const getFlowPath = (colorScheme: string) =>
    path.join(OUTPUT_DIRECTORY, `${deviceName}-${colorScheme}`, flowName);

  await runFlow(FLOWS[flowName], DEVICES[deviceName], async (name, page) => {
    const stateFaults = await findLayoutFaults(page);
    for (const colorScheme of COLOR_SCHEMES) {
      await setColorScheme(page, colorScheme);
      const png = await page.screenshot({
        path: path.join(getFlowPath(colorScheme), `${name}.png`),
      });
      screenshots[colorScheme].push({name, png});
      stateFaults.push(...(await findQrCodeFaults(page)));
    }
    faults.push(...stateFaults.map(fault => `${name}: ${fault}`));
  });

  for (const colorScheme of COLOR_SCHEMES) {
    await saveContactSheet(
      screenshots[colorScheme],
      `${getFlowPath(colorScheme)}.png`,
    );
  }
  return [...new Set(faults)];
};
