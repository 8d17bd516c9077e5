import {findLayoutFaults} from './findLayoutFaults';
import {openStudentApp} from './openStudentApp';
import {CROWDED_TERMS, LONG_COURSE_TITLE} from './transcripts';
import {waitFor} from '../../support/browser';

const openCrowdedApp = options =>
  openStudentApp('home', {
    now: '2027-04-01T10:20:00Z',
    fullName: 'Maximiliana Alexandrina Featherstonehaugh-Wolfeschlegelstein',
    terms: CROWDED_TERMS,
    viewport: {width: 320, height: 568},
    ...options,
  });

const SCREENS = [
  {path: 'home', expectedText: 'No upcoming tickets'},
  {path: 'services', expectedText: 'Campus links'},
  {path: 'academic', expectedText: 'Credits this semester'},
  {path: 'records', expectedText: 'GPA by term'},
  {path: 'schedule', expectedText: '29 Mar – 4 Apr'},
];

const checkEachScreen = async (app, checkScreen) => {
  for (const {path, expectedText} of SCREENS) {
    await app.openDeepLink(`lanyard://${path}`);
    await app.expectText(expectedText);
    await checkScreen();
  }
  await app.tap('Day');
  await app.expectText(/^Now · /);
  await checkScreen();
};

describe('with 12 courses, 12 terms and an 80-character title at 320 points', () => {
  it.each([1, 2])(
    'has no layout fault at a text scale of %i',
    async textScale => {
      const app = await openCrowdedApp({textScale});

      await checkEachScreen(app, () =>
        waitFor(async () =>
          expect(await findLayoutFaults(app.page)).toEqual([]),
        ),
      );
    },
  );

  it.each(['light', 'dark'])(
    'passes axe in the %s theme',
    async colorScheme => {
      const app = await openCrowdedApp({colorScheme});

      await checkEachScreen(app, async () =>
        expect(await app.findAxeViolations()).toEqual([]),
      );
    },
  );

  it("passes axe with a class's sheet open", async () => {
    const app = await openCrowdedApp({initialUrl: 'lanyard://schedule'});

    await app.tap(/^MATH 200/);
    await app.expectSection('Tutorial', LONG_COURSE_TITLE);

    expect(await app.findAxeViolations()).toEqual([]);
  });
});
