import { buildSavedPlace } from '@farol/core/test';
import { COIMBRA_COORDINATES } from './fakes/fakeLocation';
import {
  advanceTime,
  createTestServices,
  flushUpdates,
  pressElement,
  renderApp,
  type TestServices,
} from './renderApp';

type CompassOptions = Parameters<typeof renderApp>[1] & {
  sensors?: Partial<TestServices['heading']>;
  permission?: TestServices['location']['permission'];
};

/** 1.7 km due east of the fake position. */
export const HOSPITAL = buildSavedPlace({
  name: 'Hospital Geral',
  lat: COIMBRA_COORDINATES.lat,
  lon: COIMBRA_COORDINATES.lon + 0.02,
});

export async function openCompass({
  sensors = {},
  permission = 'granted',
  ...appOptions
}: CompassOptions = {}): Promise<TestServices> {
  const services = createTestServices();
  Object.assign(services.heading, sensors);
  services.location.permission = permission;
  const { stores, i18n } = await renderApp(services, appOptions);
  await flushUpdates(() =>
    stores.savedPlaces.getState().addSavedPlace(HOSPITAL),
  );
  await pressElement(i18n.t('compass.title'));
  await advanceTime(200);
  return services;
}

export async function rotatePhone(
  services: TestServices,
  heading: number,
): Promise<void> {
  services.heading.orientation = { heading };
  await advanceTime(2000);
}

export async function selectHospital(): Promise<void> {
  await pressElement(/^Point to a place/);
  await pressElement('Hospital Geral', 'radio');
}
