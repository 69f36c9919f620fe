import {
  listAxeViolations,
  listSmallTouchTargets,
} from './support/accessibilityChecks';
import { openScreenState, SCREEN_STATES } from './support/catalogue';
import { expect, sharedPageTest as test } from './support/fixtures';
import { listTextLayoutProblems } from './support/listTextLayoutProblems';

test.describe.configure({ mode: 'parallel' });

// Reaching a state takes longer than checking it, so the checks share one visit.
// French has the longest sentences, and German the longest words.
for (const [name, state] of Object.entries(SCREEN_STATES)) {
  test(`${name}: accessible in French`, async ({ app, page }) => {
    await openScreenState(state, { app, page, language: 'fr' });

    expect(await listTextLayoutProblems(page), 'text layout').toEqual([]);
    expect(await listSmallTouchTargets(page), 'touch targets').toEqual([]);
    // A trial click fails if anything covers the button.
    await page
      .locator('body, [aria-modal]')
      .last()
      .getByRole('button', { name: 'Appeler le 112', exact: true })
      .first()
      .click({ trial: true });
    expect(await listAxeViolations(page, 'light'), 'light theme').toEqual([]);
    expect(await listAxeViolations(page, 'dark'), 'dark theme').toEqual([]);
  });

  test(`${name}: text fits in German`, async ({ app, page }) => {
    await openScreenState(state, { app, page, language: 'de' });

    expect(await listTextLayoutProblems(page)).toEqual([]);
  });
}
