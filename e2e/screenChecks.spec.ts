import { expect, test } from '@playwright/test';
import {
  listAxeViolations,
  listSmallTouchTargets,
} from './support/accessibilityChecks';
import { listTextLayoutProblems } from './support/listTextLayoutProblems';

for (const [problem, style] of [
  ['truncated', 'overflow: hidden'],
  ['broken word', 'overflow-wrap: break-word'],
  ['overflowing', 'overflow: visible'],
]) {
  test(`listTextLayoutProblems reports "${problem}"`, async ({ page }) => {
    await page.setContent(`<p style="width: 30px; ${style}">Waldbrand</p>`);

    expect(await listTextLayoutProblems(page)).toEqual([
      `${problem}: Waldbrand`,
    ]);
  });
}

test('listSmallTouchTargets reports a button that is too low', async ({
  page,
}) => {
  await page.setContent(
    '<button style="width: 48px; height: 47px">OK</button>',
  );

  expect(await listSmallTouchTargets(page)).toEqual(['OK: 48 x 47']);
});

test('listAxeViolations measures contrast in the given colour scheme', async ({
  page,
}) => {
  await page.setContent(
    '<style>@media (prefers-color-scheme: dark) { p { color: #ccc } }</style><p>Rain</p>',
  );

  expect(await listAxeViolations(page, 'dark')).toContainEqual(
    expect.stringMatching(/^color-contrast/),
  );
});
