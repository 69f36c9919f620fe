import { getTranslation } from '../src/i18n/translation';
import { pressElement, renderApp, type TestServices } from './renderApp';

/** Launches the app and opens the First aid tab. */
export async function openFirstAid(
  services: TestServices,
  options: Parameters<typeof renderApp>[1] = {},
): Promise<void> {
  await renderApp(services, options);
  await pressElement(
    getTranslation(options.language ?? 'en').tabs.FirstAid,
    'tab',
  );
}
