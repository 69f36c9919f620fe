import { sizes } from '@farol/app/src/theme/spacing';
import type { Page } from '@playwright/test';
import axe from 'axe-core';

declare global {
  interface Window {
    axe: typeof axe;
  }
}

const AXE_OPTIONS: axe.RunOptions = {
  resultTypes: ['violations'],
  rules: {
    // Landmarks exist only on web pages.
    region: { enabled: false },
    // A native scroll view needs no tab stop: screen readers and keyboards scroll it themselves.
    'scrollable-region-focusable': { enabled: false },
  },
};

const CONTROL_SELECTOR =
  'button, input, textarea, [role="button"], [role="checkbox"], [role="radio"], [role="switch"], [role="tab"]';

export async function listAxeViolations(
  page: Page,
  colorScheme: 'light' | 'dark',
): Promise<string[]> {
  await page.emulateMedia({ colorScheme });
  // The app learns of the scheme in the next frame, and renders it before the one after.
  await page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.addScriptTag({ content: axe.source });
  }
  const violations = await page.evaluate(
    async options => (await window.axe.run(options)).violations,
    AXE_OPTIONS,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ failureSummary, html }) => `${id}: ${failureSummary} ${html}`),
  );
}

export function listSmallTouchTargets(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(
            ({ offsetWidth, offsetHeight }) =>
              Math.min(offsetWidth, offsetHeight) < minSize,
          )
          .map(
            ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
              `${ariaLabel ?? textContent}: ${offsetWidth} x ${offsetHeight}`,
          ),
      sizes.touchTarget,
    );
}
