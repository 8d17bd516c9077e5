import {openStudentApp} from '../academics/openStudentApp';

describe('Services', () => {
  test('opens the screen of each service', async () => {
    const app = await openStudentApp('services');

    for (const title of ['Academic', 'Schedule', 'Records', 'Courts']) {
      await app.tap(new RegExp(`^${title}`));
      await app.getByRole('heading', title).waitFor();
      await app.tap('Back');
    }
  });

  test("lists the portal before the university's other links", async () => {
    const app = await openStudentApp('services');
    await app.campus.addLink({
      label: 'Library',
      url: 'https://library.example.edu',
    });
    await app.campus.addLink({label: 'Student portal', sortIndex: 1});

    await app.tap('Refresh');
    await app.expectText('Library');

    expect(await app.getByRole('link').allInnerTexts()).toEqual([
      expect.stringContaining('Student portal'),
      expect.stringContaining('Library'),
    ]);
  });
});
