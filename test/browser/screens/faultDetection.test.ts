import {openPage} from '../../support/browser';
import {findLayoutFaults} from '../../support/browser/findLayoutFaults';
import {findQrCodeFaults} from '../../support/browser/findQrCodeFaults';

const openMarkup = async (markup: string) => {
  const {page} = await openPage('about:blank');
  await page.setContent(markup);
  return page;
};

test.each([
  ['Clipped: Timetable', '<p style="width: 20px">Timetable</p>'],
  ['Overlapping: A', '<p>A</p><p style="margin-top: -30px">B</p>'],
  ['Small target: OK', '<button role="button">OK</button>'],
  ['Raw text: <div> </div>', '<div id="root"><div> </div></div>'],
])('findLayoutFaults reports "%s"', async (expectedFault, markup) => {
  const page = await openMarkup(markup);

  expect(await findLayoutFaults(page)).toContain(expectedFault);
});

test.each([
  ['QR code: only 50% is in view', -100],
  ['QR code: The image holds no readable QR code', 0],
])('findQrCodeFaults reports "%s"', async (expectedFault, top) => {
  const page = await openMarkup(
    `<div role="img" aria-label="QR code" style="position: fixed; top: ${top}px; width: 200px; height: 200px"></div>`,
  );

  expect(await findQrCodeFaults(page)).toEqual([expectedFault]);
});
