import { buildFireRisk, TEST_TIME } from '@farol/core/test';
import { screen, within } from '@testing-library/react-native';
import {
  createTestServices,
  pressElement,
  renderApp,
} from '../../../test/renderApp';

async function openFireRules(riskClass) {
  const services = createTestServices();
  services.http.setResponse('GET /fire-risks', {
    items: [buildFireRisk({ riskClass })],
    fetchedAt: TEST_TIME,
  });
  await renderApp(services);
  await pressElement(/Class \d of 5/);
  return services;
}

test('the screen names the class, its day and its date', async () => {
  await openFireRules(5);

  expect(screen.getByText('Maximum')).toBeOnTheScreen();
  expect(screen.getByText('Today · Wildfire risk')).toBeOnTheScreen();
  expect(screen.getByText('21 November 2026')).toBeOnTheScreen();
});

test('at class 4 brush cutters are banned, with the article', async () => {
  await openFireRules(4);

  const card = within(screen.getByLabelText(/^Brush cutters/));

  expect(card.getByText('Banned')).toBeOnTheScreen();
  expect(card.getByText('Article 69')).toBeOnTheScreen();
});

test('a screen reader says the restriction after the activity', async () => {
  await openFireRules(4);

  expect(
    screen.getByLabelText(/^Brush cutters[^:]*: Banned\./),
  ).toBeOnTheScreen();
});

test('at class 1 the stricter rules are listed as ones that can be imposed', async () => {
  await openFireRules(1);

  expect(screen.getByText(/can also impose these rules/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Barbecues/)).toBeOnTheScreen();
});

test.each([1, 5])(
  'class %i warns of orders that Farol does not receive',
  async riskClass => {
    await openFireRules(riskClass);

    expect(
      screen.getByText(/Farol does not receive those orders/),
    ).toBeOnTheScreen();
  },
);

test('the reference opens the official text of the law', async () => {
  const services = await openFireRules(4);

  await pressElement(/Decreto-Lei/);

  expect(services.linking.openedUrls).toEqual([
    expect.stringContaining('data.dre.pt/eli/dec-lei/82/2021'),
  ]);
});
