import type { Language } from '@farol/core';
import type { Controls } from '@farol/dev/controls';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import {
  createTranslator,
  type AppDriver,
  type LaunchOptions,
} from '../AppDriver';

export interface StepContext {
  app: AppDriver;
  page: Page;
  language: Language;
  t: TFunction;
}

/** A screen or a sheet in one state, and how to reach it from a launch in any language. */
export interface ScreenState {
  controls?: Partial<Controls>;
  launchOptions?: LaunchOptions;
  /** Resolves once the text that identifies the state is visible. */
  runSteps(context: StepContext): Promise<void>;
}

export async function openScreenState(
  { controls, launchOptions, runSteps }: ScreenState,
  { app, page, language }: Omit<StepContext, 't'>,
): Promise<void> {
  // A toast that is still sliding in would be measured off screen.
  await page.emulateMedia({ reducedMotion: 'reduce' });
  if (controls) {
    await app.setControls(controls);
  }
  await app.launch({ ...launchOptions, language });
  await runSteps({ app, page, language, t: await createTranslator(language) });
  await waitForStableRendering(page);
}

/** Waits for the fonts and for a sheet's fade, but not for a spinner. */
async function waitForStableRendering(page: Page): Promise<void> {
  await page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' &&
      document
        .getAnimations()
        .every(
          ({ effect, playState }) =>
            playState !== 'running' ||
            effect?.getTiming().iterations === Infinity,
        ),
  );
}
