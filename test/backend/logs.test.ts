import {
  CALLABLE_NAMES,
  createTestCampus,
  fetchPassView,
  prepareValidCalls,
} from '../support/backend';
import {startFunctionsProcess} from '../support/backend/functionsProcess';

let campus;
let functionsProcess;

beforeAll(async () => {
  campus = await createTestCampus({now: '2027-04-01T10:00:00Z'});
  functionsProcess = await startFunctionsProcess(campus);
});

afterAll(() => Promise.all([functionsProcess.kill(), campus.close()]));

test('successes, refusals and a crash log no token, secret or personal detail', async () => {
  const {student, officer, pass, requests, getCaller} =
    await prepareValidCalls(campus);
  const [, linkSecret] = pass.link.split('#');
  const callAsStudent = await functionsProcess.createCallAs(student);

  const passView = await fetchPassView(
    `${functionsProcess.url}/passPage#${linkSecret}`,
  );
  for (const name of CALLABLE_NAMES) {
    const call = await functionsProcess.createCallAs(getCaller(name));
    await call(name, requests[name]);
    await expect(call(name, [requests[name]])).rejects.toMatchObject({
      code: 'invalid-argument',
    });
  }
  await student.update({role: 'corrupt'});
  await expect(callAsStudent('getProfile')).rejects.toMatchObject({
    code: 'internal',
  });
  const output = await functionsProcess.kill();

  expect(output).toContain('Unhandled error');
  const sensitiveValues = [
    campus.signingSecret,
    linkSecret,
    passView.code.token,
    requests.verifyScan.token,
    await student.getIdToken(),
    pass.label,
    student.fullName,
    student.email,
    student.studentNumber,
    student.cardCode,
    officer.fullName,
    officer.email,
  ];
  expect(sensitiveValues.filter(value => output.includes(value))).toEqual([]);
});
