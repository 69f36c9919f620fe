import { getMunicipalityArea, type Language } from '@farol/core';
import {
  buildWarningCollection,
  createFakeClock,
  type FakeClock,
} from '@farol/core/test';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../src/App';
import { loadRuntime, type Runtime } from '../src/runtime/runtime';
import { createFakeServices, type FakeServices } from './fakeServices';

export type TestServices = FakeServices<FakeClock>;

const RENDER_PASS_COUNT = 4;
const RENDER_PASS_DURATION_MS = 10;

/** Fake services at `TEST_TIME`, with a server that has no warnings. */
export function createTestServices(): TestServices {
  const services = createFakeServices(createFakeClock());
  services.http.setResponse('GET /warnings', buildWarningCollection());
  return services;
}

export function advanceTime(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `action`, then lets the fakes' promises and the resulting renders complete. */
export async function flushUpdates(action?: () => unknown): Promise<void> {
  await act(async () => {
    await action?.();
  });
  for (let passIndex = 0; passIndex < RENDER_PASS_COUNT; passIndex++) {
    await advanceTime(RENDER_PASS_DURATION_MS);
  }
}

/** Launches the app on whatever `services.storage` holds: a fresh install if it is empty. */
export async function launchApp(services: TestServices): Promise<Runtime> {
  const runtime = await loadRuntime(services);
  render(<App services={services} />);
  await flushUpdates();
  return runtime;
}

interface AppOptions {
  language?: Language;
  /** Defaults to Coimbra. */
  municipalityCode?: string;
}

/** Launches the app on Home, with onboarding complete. */
export async function renderApp(
  services: TestServices,
  { language = 'en', municipalityCode = '0603' }: AppOptions = {},
): Promise<Runtime> {
  const { stores } = await loadRuntime(services);
  stores.settings
    .getState()
    .updateSettings({ language, isOnboardingComplete: true });
  stores.currentArea
    .getState()
    .setCurrentArea(getMunicipalityArea(municipalityCode), 'manual');
  return launchApp(services);
}

/** Discards everything in memory and launches the app again on the same storage. */
export async function restartApp(services: TestServices): Promise<Runtime> {
  await flushUpdates();
  screen.unmount();
  return launchApp({ ...services });
}

export async function pressElement(
  name: string | RegExp,
  role = 'button',
): Promise<void> {
  const element = await screen.findByRole(role, { name });
  await flushUpdates(() => {
    fireEvent.press(element);
  });
}
