import {
  addTicketHolder,
  createTestCampus,
  fetchPassView,
  measureDatabaseUsage,
} from '../support/backend';

let campus;
let student;
let pass;

beforeAll(async () => {
  campus = await createTestCampus();
});

beforeEach(async () => {
  const holder = await addTicketHolder(campus);
  student = holder.student;
  pass = await campus.addPass(student, holder.ticket, 'Grandma Rose');
});

afterAll(() => campus.close());

test('the page is under 30 KB', async () => {
  const page = await (await fetch(pass.link)).text();

  expect(page).toContain('<title>Guest pass</title>');
  expect(Buffer.byteLength(page)).toBeLessThan(30_000);
});

test.each(['GET', 'POST'])(
  'a %s response forbids caching, referrers and indexing',
  async method => {
    const {headers} = await fetch(pass.link, {method});

    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
      'x-robots-tag': 'noindex',
    });
  },
);

test('the content security policy allows no other origin and no unhashed code', async () => {
  const policy = (await fetch(pass.link)).headers.get(
    'content-security-policy',
  );

  expect(policy).toMatch(/^default-src 'none'; script-src 'sha256-[^']+';/);
  expect(policy).not.toMatch(/unsafe-|https?:|\*/);
});

test('other methods are refused', async () => {
  expect((await fetch(pass.link, {method: 'DELETE'})).status).toBe(405);
});

test('opening the link five times leaves the pass unused', async () => {
  const usage = await measureDatabaseUsage(async () => {
    for (let count = 0; count < 5; count += 1) {
      await fetch(pass.link);
      await fetchPassView(pass.link);
    }
  });

  expect(usage.writeCount).toBe(0);
  expect((await fetchPassView(pass.link)).status).toBe('unused');
});

test('no part of the QR code works as a link secret', async () => {
  const {token} = (await fetchPassView(pass.link)).code;

  for (const candidate of [
    token,
    ...token.split('.'),
    pass.id.padEnd(32, '0'),
    '',
  ]) {
    expect(
      await fetchPassView(`${campus.functionsUrl}/passPage#${candidate}`),
    ).toEqual({status: 'unknown', details: null});
  }
});

test("the view holds the host's name and nothing else about the host", async () => {
  const view = JSON.stringify(await fetchPassView(pass.link));

  expect(view).toContain(student.fullName);
  for (const detail of [
    student.id,
    student.email,
    student.studentNumber,
    student.cardCode,
    'data:image',
  ]) {
    expect(view).not.toContain(detail);
  }
});

test('a revoked link shows no code and no details', async () => {
  await student.call('revokeGuestPass', {passId: pass.id});

  expect(await fetchPassView(pass.link)).toEqual({
    status: 'revoked',
    details: null,
  });
});
