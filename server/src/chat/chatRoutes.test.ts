import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@farol/core';
import { pino } from 'pino';
import { createFakeAssistantModel } from '../../test/fakeAssistantModel';
import { setUpEnvironment } from '../../test/setUpEnvironment';
import { storeFireRisks } from '../wildfire/fireRiskQueries';
import { purgeChatHistory } from './chatQueries';

const environment = setUpEnvironment();
const DEVICE_ID = randomUUID();

function postMessage(server, body = {}, deviceId = DEVICE_ID) {
  return server.inject({
    method: 'POST',
    url: '/chat',
    headers: { 'x-device-id': deviceId },
    body: {
      text: 'Which number do I call?',
      language: 'en',
      attachedItemIds: [],
      ...body,
    },
  });
}

function postMessages(server, messageCount) {
  return Promise.all(
    Array.from({ length: messageCount }, () => postMessage(server)),
  );
}

function listStoredMessages() {
  return environment.context.database
    .selectFrom('chatMessage')
    .select('text')
    .execute();
}

test('an answer uses the stored data of the given municipality', async () => {
  const fireRisk = {
    municipalityCode: '0603',
    date: '2026-11-21',
    riskClass: 5,
  } as const;
  await storeFireRisks(
    environment.context.database,
    [fireRisk],
    environment.clock.now(),
  );

  const response = await postMessage(await environment.createServer(), {
    text: 'fire risk today?',
    municipalityCode: '0603',
  });

  expect(response.json()).toMatchObject({
    answer: expect.stringContaining('Maximum (5/5)'),
    sourceIds: ['ipma'],
  });
});

test('an emergency has the flag and its topic', async () => {
  const response = await postMessage(await environment.createServer(), {
    text: 'he is not breathing',
  });

  expect(response.json()).toMatchObject({
    emergency: true,
    refusalReason: null,
    topicIds: ['cpr'],
  });
});

test('a follow-up question takes its subject from the stored history', async () => {
  const server = await environment.createServer();
  await postMessage(server, { text: 'fire risk today?' });

  const response = await postMessage(server, { text: 'and in Faro?' });

  expect(response.json().answer).toContain('wildfire risk for Faro');
});

describe('validation', () => {
  test.each([
    ['500 characters', 200, { text: 'a'.repeat(500) }],
    ['500 emoji', 200, { text: '🔥'.repeat(500) }],
    ['501 characters', 400, { text: 'a'.repeat(501) }],
    ['only white space', 400, { text: ' \n ' }],
    ['a null character', 400, { text: 'a\0' }],
    ['an unknown municipality', 400, { municipalityCode: '9999' }],
  ])(
    'a message with %s gets status %i',
    async (_description, expectedStatus, body) => {
      const response = await postMessage(
        await environment.createServer(),
        body,
      );

      expect(response.statusCode).toBe(expectedStatus);
    },
  );
});

describe('quota', () => {
  test('forty concurrent messages from one device give exactly 30 answers', async () => {
    const servers = [
      await environment.createServer(),
      await environment.createServer(),
    ];

    const responses = await Promise.all(
      servers.map(server => postMessages(server, 20)),
    );

    expect(
      responses
        .flat()
        .map(response => response.statusCode)
        .sort(),
    ).toEqual([...Array(30).fill(200), ...Array(10).fill(429)]);
  });

  test('Retry-After is the time to midnight in Lisbon', async () => {
    environment.clock.setTime('2026-07-01T22:00:00Z');
    const server = await environment.createServer();
    await postMessages(server, 30);

    expect((await postMessage(server)).headers['retry-after']).toBe('3600');
  });

  test('the quota resets at midnight in Lisbon', async () => {
    environment.clock.setTime('2026-07-01T22:59:00Z');
    const server = await environment.createServer();
    await postMessages(server, 30);

    environment.clock.setTime('2026-07-01T23:00:00Z');

    expect((await postMessage(server)).statusCode).toBe(200);
  });

  test('each device has its own quota', async () => {
    const server = await environment.createServer();
    await postMessages(server, 30);

    expect((await postMessage(server, {}, randomUUID())).statusCode).toBe(200);
  });

  test('a failed thirtieth message can be retried', async () => {
    const assistantModel = createFakeAssistantModel();
    const server = await environment.createServer({ assistantModel });
    const messageId = randomUUID();
    await postMessages(server, 29);
    assistantModel.error = new Error('model failed');
    const failure = await postMessage(server, { messageId });
    assistantModel.error = null;

    const retry = await postMessage(server, { messageId });

    expect([failure.statusCode, retry.statusCode]).toEqual([500, 200]);
  });

  test('a repeated messageId gets the stored answer without a second call to the model', async () => {
    const assistantModel = createFakeAssistantModel();
    const server = await environment.createServer({ assistantModel });
    const messageId = randomUUID();
    const firstResponse = await postMessage(server, { messageId });

    const secondResponse = await postMessage(server, { messageId });

    expect(secondResponse.json()).toEqual(firstResponse.json());
    expect(assistantModel.requests).toHaveLength(1);
  });
});

describe('privacy', () => {
  test('the purge deletes only messages older than 30 days', async () => {
    const server = await environment.createServer();
    await postMessage(server, { text: 'older' });
    environment.clock.advanceTime(2 * DAY_MS);
    await postMessage(server, { text: 'newer' });
    environment.clock.advanceTime(29 * DAY_MS);

    await purgeChatHistory(
      environment.context.database,
      environment.clock.now(),
    );

    expect(await listStoredMessages()).toEqual([{ text: 'newer' }]);
  });

  test("DELETE /device deletes only that device's history", async () => {
    const server = await environment.createServer();
    await postMessage(server);
    await postMessage(server, { text: 'other device' }, randomUUID());

    await server.inject({
      method: 'DELETE',
      url: '/device',
      headers: { 'x-device-id': DEVICE_ID },
    });

    expect(await listStoredMessages()).toEqual([{ text: 'other device' }]);
  });

  test('a discarded answer is logged without any message text', async () => {
    const logLines: string[] = [];
    const server = await environment.createServer({
      logger: pino({ level: 'trace' }, { write: line => logLines.push(line) }),
      assistantModel: createFakeAssistantModel({ text: 'confidential answer' }),
    });

    await postMessage(server, { text: 'which confidential number do I call?' });

    expect(logLines.join()).toContain('model answer discarded');
    expect(logLines.join()).not.toContain('confidential');
  });
});
