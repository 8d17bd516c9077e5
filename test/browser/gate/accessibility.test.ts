import {createShift} from './shift';

test.each(['light', 'dark'] as const)(
  "the officer's screens have no serious axe violation in the %s theme",
  async colorScheme => {
    const {campus, student, openScanner} = await createShift();
    const phone = await openScanner({colorScheme});
    const expectAccessibleScreen = async (text: string) => {
      await phone.expectText(text);
      expect(await phone.findAxeViolations()).toEqual([]);
    };

    await expectAccessibleScreen('Point at an ID, ticket or pass');
    await phone.scanCode('not a token');
    await expectAccessibleScreen('Denied');
    await phone.tap('Scan next');
    await phone.scanCode(campus.signToken('user', student));
    await expectAccessibleScreen('Granted');
    await phone.tap('Scan next');

    await phone.tap('Manual entry');
    await phone.lookUpPerson('20301234');
    await expectAccessibleScreen('Tickets for today');

    await phone.openDeepLink('lanyard://home');
    await expectAccessibleScreen('Unknown code');
    await phone.tap('See all scans');
    await phone.tap(/^Maya Okafor/);
    await expectAccessibleScreen('Log entry');
  },
);
