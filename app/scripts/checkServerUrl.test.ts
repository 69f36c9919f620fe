import { spawnSync } from 'node:child_process';

function runCheck(serverUrl) {
  return spawnSync(process.execPath, [require.resolve('./checkServerUrl.js')], {
    env: { FAROL_SERVER_URL: serverUrl },
    encoding: 'utf8',
  });
}

test('an https address passes', () => {
  expect(runCheck('https://farol.example').status).toBe(0);
});

test.each([undefined, 'farol.example', 'http://farol.example', 'https://'])(
  'the address %s fails with a message that names the variable',
  serverUrl => {
    expect(runCheck(serverUrl)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('requires FAROL_SERVER_URL'),
    });
  },
);
