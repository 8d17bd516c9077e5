import '../support/backend/functionsEnvironment';

import {Argument, Option, program} from 'commander';

import {DEVICES} from './devices';
import {FLOWS} from './flows';
import {saveReadmeImages} from './readme/saveReadmeImages';
import {OUTPUT_DIRECTORY, saveFlowScreenshots} from './saveFlowScreenshots';
import {
  closeBrowser,
  closePages,
  takePageErrors,
} from '../support/browser/chromium';
import setUpPreview from '../support/jest/setUpPreview';
import tearDown from '../support/jest/tearDown';

interface Options {
  devices: string[];
  readme?: boolean;
}

const reportFaults = (source: string, faults: string[]) => {
  for (const fault of faults) {
    console.error(`  ${source}: ${fault}`);
    process.exitCode = 1;
  }
};

const saveScreenshots = async (flowNames: string[], deviceNames: string[]) => {
  for (const flowName of flowNames) {
    console.log(flowName);
    await Promise.all(
      deviceNames.map(async deviceName => {
        const faults = await saveFlowScreenshots(flowName, deviceName).catch(
          error => [error.stack],
        );
        reportFaults(deviceName, faults);
      }),
    );
    await closePages();
    reportFaults('page error', takePageErrors());
  }
  console.log(`The screenshots are in ${OUTPUT_DIRECTORY}`);
};

const runCommand = async (flowNames: string[], {devices, readme}: Options) => {
  try {
    await setUpPreview();
    await (readme ? saveReadmeImages() : saveScreenshots(flowNames, devices));
  } finally {
    await closeBrowser();
    await tearDown();
  }
};

program
  .name('npm run screenshots --')
  .description('Saves every screen in each of its states, light and dark.')
  .addArgument(
    new Argument('[flows...]', 'the flows to run')
      .choices(Object.keys(FLOWS))
      .default(Object.keys(FLOWS), 'all'),
  )
  .addOption(
    new Option('--devices <names...>', 'the devices to run them on')
      .choices(Object.keys(DEVICES))
      .default(Object.keys(DEVICES), 'all'),
  )
  .option('--readme', 'regenerate docs/images from the demo campus instead')
  .action(runCommand)
  .parseAsync();
