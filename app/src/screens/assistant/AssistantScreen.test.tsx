import {
  buildWarning,
  buildWarningCollection,
  TEST_TIME,
} from '@farol/core/test';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  createTestServices,
  flushUpdates,
  pressElement,
  renderApp,
  restartApp,
} from '../../../test/renderApp';

const RESPONSE = {
  answer: 'Rain until 18:00.',
  sourceIds: ['ipma'],
  fetchTimes: { ipma: TEST_TIME },
  emergency: false,
  refusalReason: null,
  topicIds: [],
};
const QUOTA_RESPONSE = {
  status: 429,
  body: { code: 'quota_exceeded' },
  headers: { 'retry-after': '60480' },
};
const STROKE_TEXT = "my father's mouth is drooping and he can't talk";

async function openAssistant(responseOverrides = {}) {
  const services = createTestServices();
  services.http.setResponse('POST /chat', {
    ...RESPONSE,
    ...responseOverrides,
  });
  await renderApp(services);
  await pressElement('Assistant');
  return services;
}

async function explainWarning() {
  const services = createTestServices();
  services.http.setResponse(
    'GET /warnings',
    buildWarningCollection({ items: [buildWarning()] }),
  );
  await renderApp(services);
  await pressElement(/^Orange warning/);
  await pressElement('Explain');
  return services;
}

function typeText(text) {
  return flushUpdates(() =>
    fireEvent.changeText(screen.getByLabelText('Your question'), text),
  );
}

async function sendText(text) {
  await typeText(text);
  await pressElement('Send');
}

function listRequestBodies(services) {
  return services.http.listRequests('POST /chat').map(request => request.body);
}

/** The header always has one. */
function countEmergencyButtons() {
  return screen.getAllByRole('button', { name: 'Call 112' }).length;
}

function suspendResponses(services) {
  services.http.setHandler('POST /chat', () => new Promise(() => {}));
}

test('acceptance 9: offline, a message becomes failed and Retry resends it', async () => {
  const services = await openAssistant();
  await flushUpdates(() => services.network.setOnline(false));
  await sendText('Any warnings?');
  expect(screen.getByText('Failed to send')).toBeOnTheScreen();

  await flushUpdates(() => services.network.setOnline(true));
  await pressElement('Retry');

  expect(screen.getByText(RESPONSE.answer)).toBeOnTheScreen();
  expect(screen.queryByText('Failed to send')).toBeNull();
});

test('a failure shows a toast', async () => {
  const services = await openAssistant();
  services.http.setResponse('POST /chat', '<html>');

  await sendText('Any warnings?');

  expect(screen.getByText(/^Your message was not answered/)).toBeOnTheScreen();
});

test('Retry reuses the message id', async () => {
  const services = await openAssistant();
  services.http.setResponse('POST /chat', {}, 504);
  await sendText('Any warnings?');

  await pressElement('Retry');

  const [firstBody, secondBody] = listRequestBodies(services);
  expect(secondBody.messageId).toBe(firstBody.messageId);
});

test('a message carries the language and the area', async () => {
  const services = await openAssistant();

  await sendText('  Any warnings?\n');

  expect(listRequestBodies(services)).toMatchObject([
    { text: 'Any warnings?', language: 'en', municipalityCode: '0603' },
  ]);
});

test('an answer has a source line', async () => {
  await openAssistant();

  await sendText('Any warnings?');

  expect(screen.getByText('IPMA · Official · 07:12')).toBeOnTheScreen();
});

test.each([
  ['while sending', suspendResponses],
  ['offline', services => services.network.setOnline(false)],
  [
    'over the quota',
    services => services.http.setHandler('POST /chat', () => QUOTA_RESPONSE),
  ],
])(
  'an emergency shows 112 and its topic %s',
  async (_description, applyCondition) => {
    const services = await openAssistant();
    await flushUpdates(() => applyCondition(services));

    await sendText(STROKE_TEXT);

    expect(countEmergencyButtons()).toBe(2);
    expect(screen.getByRole('button', { name: 'Stroke' })).toBeOnTheScreen();
  },
);

test("the server's emergency flag shows 112", async () => {
  await openAssistant({ emergency: true });

  await sendText('Any warnings?');

  expect(countEmergencyButtons()).toBe(2);
});

test('a topic link opens the topic', async () => {
  await openAssistant({ links: [{ type: 'topic', topicId: 'burns' }] });
  await sendText('How do I treat a burn?');

  await pressElement('Burns');

  expect(screen.getByRole('heading', { name: 'Burns' })).toBeOnTheScreen();
});

test('a refusal offers a call to the health line', async () => {
  const services = await openAssistant({ refusalReason: 'dosing' });
  await sendText('How much paracetamol?');

  await pressElement(/SNS 24/);

  expect(services.linking.dialledNumbers).toEqual(['808242424']);
});

test('over the quota the screen says when it resets', async () => {
  const services = await openAssistant();
  services.http.setHandler('POST /chat', () => QUOTA_RESPONSE);

  await sendText('Any warnings?');

  expect(
    screen.getByText(/^You can ask again from tomorrow 00:00/),
  ).toBeOnTheScreen();
});

test('a message of 501 characters cannot be sent', async () => {
  await openAssistant();

  await typeText('a'.repeat(501));

  expect(screen.getByText('501/500')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('an emergency that is too long to send still shows 112', async () => {
  await openAssistant();

  await typeText(STROKE_TEXT.padEnd(501, '!'));

  expect(countEmergencyButtons()).toBe(2);
});

test('unsent text survives leaving the screen', async () => {
  await openAssistant();
  await typeText('Is there');

  await pressElement('Back');
  await pressElement('Assistant');

  expect(screen.getByLabelText('Your question')).toHaveDisplayValue('Is there');
});

test('the history survives a restart', async () => {
  const services = await openAssistant();
  await sendText('Any warnings?');

  await restartApp(services);
  await pressElement('Assistant');

  expect(screen.getByText(RESPONSE.answer)).toBeOnTheScreen();
});

test('a message that a restart interrupted can be retried', async () => {
  const services = await openAssistant();
  suspendResponses(services);
  await sendText('Any warnings?');

  await restartApp(services);
  await pressElement('Assistant');

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('Explain attaches the warning to a suggested question', async () => {
  const services = await explainWarning();

  await pressElement('What does this mean?');

  expect(listRequestBodies(services)).toMatchObject([
    { attachedItemIds: ['warning-1'] },
  ]);
});

test('a removed attachment is not sent', async () => {
  const services = await explainWarning();

  await pressElement('Remove attachment: Orange warning – Rain');
  await sendText('Any warnings?');

  expect(listRequestBodies(services)).toMatchObject([{ attachedItemIds: [] }]);
});

test.each([
  [STROKE_TEXT, /^This may be an emergency/],
  ['dziadek zemdlał', 'If this is an emergency, call 112.'],
])('offline, "%s" gets the notice %s', async (text, expectedNotice) => {
  const services = await openAssistant();
  await flushUpdates(() => services.network.setOnline(false));

  await sendText(text);

  expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
});
