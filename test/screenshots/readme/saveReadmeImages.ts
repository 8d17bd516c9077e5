import sharp from 'sharp';

import {captureDemoCampus} from './captureDemoCampus';
import {resolveProjectPath} from '../../../dev/paths';
import {runFlow} from '../runFlow';

const DEVICE = {viewport: {width: 390, height: 844}, deviceScaleFactor: 2};
const WIDTH = DEVICE.viewport.width * DEVICE.deviceScaleFactor;
const HEIGHT = DEVICE.viewport.height * DEVICE.deviceScaleFactor;
const GAP = 48;

const STATE_NAMES_BY_IMAGE = {
  student: ['home', 'id', 'ticket', 'schedule', 'courts'],
  gate: ['staff-home', 'granted', 'denied', 'pass', 'history-dark'],
};

const drawFrame = (attributes: string) =>
  Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
      <rect x="2" y="2" width="${WIDTH - 4}" height="${HEIGHT - 4}" rx="72" ${attributes}/>
    </svg>`,
  );

/** Pads a screenshot to the device's height, then rounds and outlines it. */
const frameScreenshot = async (png: Buffer) => {
  const {height} = await sharp(png).metadata();
  return sharp(png)
    .extend({top: HEIGHT - height, extendWith: 'copy'})
    .composite([
      {input: drawFrame('fill="black"'), blend: 'dest-in'},
      {input: drawFrame('fill="none" stroke="#9CA3AF" stroke-width="3"')},
    ])
    .toBuffer();
};

export const saveReadmeImages = async () => {
  const screenshots = new Map<string, Buffer>();
  await runFlow(captureDemoCampus, DEVICE, async (stateName, page) => {
    screenshots.set(stateName, await frameScreenshot(await page.screenshot()));
  });

  for (const [imageName, stateNames] of Object.entries(STATE_NAMES_BY_IMAGE)) {
    const outputPath = `docs/images/${imageName}.png`;
    const {size} = await sharp(
      stateNames.map(stateName => screenshots.get(stateName)),
      {join: {across: stateNames.length, shim: GAP, background: 'transparent'}},
    )
      .png({palette: true, dither: 0, effort: 10, compressionLevel: 9})
      .toFile(resolveProjectPath(outputPath));
    console.log(`${outputPath}: ${Math.round(size / 1000)} KB`);
  }
};
