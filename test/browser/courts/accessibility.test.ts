import {createScenario} from './scenario';
import {findLayoutFaults} from '../academics/findLayoutFaults';

const openCourtsWithEverySlotState = async phoneOptions => {
  const {campus, addBooking, openCourts} = await createScenario();
  await addBooking(12);
  await addBooking(13, await campus.addStudent());
  return openCourts(phoneOptions);
};

test.each(['light', 'dark'])(
  'Courts passes axe in the %s theme',
  async colorScheme => {
    const phone = await openCourtsWithEverySlotState({colorScheme});
    expect(await phone.findAxeViolations()).toEqual([]);

    await phone.tap('14:00, free');
    await phone.expectText('Confirm booking');
    expect(await phone.findAxeViolations()).toEqual([]);
  },
);

test.each([1, 1.3, 2])(
  'Courts has no layout fault at 320 points and text scale %d',
  async textScale => {
    const phone = await openCourtsWithEverySlotState({
      viewport: {width: 320, height: 568},
      textScale,
    });

    expect(await findLayoutFaults(phone.page)).toEqual([]);
  },
);
