import { json } from 'node:stream/consumers';
import { startStubProvider } from '../../test/stubProvider';
import { createChatCompletionsModel } from './chatCompletionsModel';

// The stub serves this address on loopback.
const ENDPOINT_URL = 'https://model.test/v1/chat/completions';

let stub;
beforeEach(async () => {
  stub = await startStubProvider();
});
afterEach(() => stub.close());

function generateAnswer({ path = '/v1', timeoutMs = 20_000 } = {}) {
  const model = createChatCompletionsModel({
    url: `${stub.mirrorUrl}/model.test${path}`,
    modelName: 'local',
    timeoutMs,
  });
  return model.generateAnswer({
    question: 'Any warnings?',
    language: 'de',
    passages: [
      { id: 'warnings:Coimbra', text: 'Regen bis 18:00.', sourceIds: ['ipma'] },
    ],
  });
}

function buildCompletion(content, finishReason = 'stop') {
  return {
    choices: [
      { message: { role: 'assistant', content }, finish_reason: finishReason },
    ],
  };
}

test('the request carries the language and the passages apart from the question', async () => {
  let requestBody;
  stub.setHandler(ENDPOINT_URL, async (request, response) => {
    requestBody = await json(request);
    response.end(JSON.stringify(buildCompletion('Regen.')));
  });

  await generateAnswer();

  expect(requestBody).toMatchObject({
    model: 'local',
    messages: [
      {
        role: 'system',
        content: expect.stringMatching(/Deutsch.*Regen bis 18:00/s),
      },
      { role: 'user', content: 'Any warnings?' },
    ],
  });
});

test('citation markers become passage ids', async () => {
  stub.setResponse(
    ENDPOINT_URL,
    buildCompletion('Es regnet [warnings:Coimbra].'),
  );

  expect(await generateAnswer()).toEqual({
    text: 'Es regnet.',
    passageIds: ['warnings:Coimbra'],
  });
});

test('url may be the endpoint itself', async () => {
  stub.setResponse(ENDPOINT_URL, buildCompletion('Regen.'));

  expect((await generateAnswer({ path: '/v1/chat/completions' })).text).toBe(
    'Regen.',
  );
});

test('a truncated completion is discarded', async () => {
  stub.setResponse(ENDPOINT_URL, buildCompletion('Zuerst', 'length'));

  expect((await generateAnswer()).text).toBe('');
});

test('an error response is reported without its body', async () => {
  stub.setResponse(ENDPOINT_URL, 'cannot answer "Any warnings?"', 500);

  await expect(generateAnswer()).rejects.toMatchObject({
    statusCode: 502,
    message:
      'the model server responded with status 500 and no valid completion',
  });
});

test('a server that never responds causes a timeout', async () => {
  stub.setHandler(ENDPOINT_URL, () => {});

  await expect(generateAnswer({ timeoutMs: 20 })).rejects.toMatchObject({
    statusCode: 504,
  });
});
