import { LANGUAGES } from '@farol/core';
import { buildIncident, buildWarning } from '@farol/core/test';
import {
  renderWarningTexts,
  renderWildfireTexts,
  renderWithdrawalTexts,
} from './renderTexts';

test('a warning states its level, hazard, area, dated times and source', () => {
  expect(renderWarningTexts(buildWarning()).en).toEqual({
    title: 'Orange warning – Rain',
    body: expect.stringMatching(
      /^Coimbra · Sat,? 21 Nov 06:00–18:00 \(Lisbon time\)\. Moderate to high risk\. Source: IPMA$/,
    ),
  });
});

test('a warning for the Azores gives local times', () => {
  expect(
    renderWarningTexts(buildWarning({ areaCode: 'AOR' })).pt.body,
  ).toContain('05:00–17:00 (hora dos Açores)');
});

test('a wildfire states its location, start and source, and no colour', () => {
  expect(renderWildfireTexts(buildIncident()).en).toEqual({
    title: 'Wildfire – Ceira, Coimbra',
    body: expect.stringMatching(
      /^Active fire .* 21 Nov 06:30 \(Lisbon time\)\. .* Source: ANEPC$/,
    ),
  });
});

test.each(LANGUAGES)(
  'a withdrawal notice in %s does not say "safe"',
  language => {
    const { title, body } = renderWithdrawalTexts(buildWarning())[language];

    expect(`${title} ${body}`).not.toMatch(
      /safe|segur|veilig|sicher|entwarnung|sécurité|sûr|salvo/i,
    );
  },
);
