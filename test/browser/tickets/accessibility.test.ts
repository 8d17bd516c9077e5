import {createScenario} from './scenario';
import {findLayoutFaults} from '../academics/findLayoutFaults';

const SMALL_VIEWPORT = {width: 320, height: 568};
const LONG_TITLE =
  'School of Engineering and Applied Sciences Commencement and Awards Ceremony 2030';

test.each(['light', 'dark'])(
  'the ticket screens pass axe in the %s theme',
  async colorScheme => {
    const {addPass, openLink} = await createScenario();
    await addPass('Gran');
    const phone = await openLink('lanyard://tickets', {colorScheme});
    await phone.expectText('Upcoming');
    expect(await phone.findAxeViolations()).toEqual([]);

    await phone.tap(/Graduation Ceremony/);
    await phone.readQrCode();
    expect(await phone.findAxeViolations()).toEqual([]);

    await phone.tap('Share pass');
    await phone.expectText('Create and share');
    expect(await phone.findAxeViolations()).toEqual([]);
  },
);

test.each([1, 2])(
  'the detail has no layout fault at 320 points and text scale %i',
  async textScale => {
    const {addPass, openDetail} = await createScenario({title: LONG_TITLE});
    await addPass('جدتي'.repeat(10));

    const phone = await openDetail({viewport: SMALL_VIEWPORT, textScale});
    await phone.expectText(/^New code/);

    expect(await findLayoutFaults(phone.page)).toEqual([]);
  },
);

test('the code decodes at 320×568 with 200% text and an 80-character title', async () => {
  const {ticket, openDetail} = await createScenario({title: LONG_TITLE});

  const phone = await openDetail({viewport: SMALL_VIEWPORT, textScale: 2});

  expect(await phone.readQrCode()).toContain(ticket.id);
});
