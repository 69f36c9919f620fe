import { screen } from '@testing-library/react-native';
import {
  HOSPITAL,
  openCompass,
  rotatePhone,
  selectHospital,
} from '../../../test/compassScenarios';
import {
  advanceTime,
  flushUpdates,
  pressElement,
} from '../../../test/renderApp';
import { CompassDial } from './CompassDial';

describe('heading', () => {
  test('the dial shows the degrees and the cardinal point in the app language', async () => {
    await openCompass({
      language: 'de',
      sensors: { orientation: { heading: 130 } },
    });

    expect(
      screen.getByRole('img', { name: 'Richtung: Südost, 130 Grad' }),
    ).toHaveTextContent(/130°Südost/);
  });

  test('without a position the declination is that of the current area', async () => {
    await openCompass({
      permission: 'denied',
      municipalityCode: '4203',
      sensors: {
        orientation: { heading: 90 },
        coordinates: { lat: 37.74, lon: -25.67 },
      },
    });

    expect(screen.getByText('90°')).toBeOnTheScreen();
  });

  test('a reading re-renders only the dial', async () => {
    const services = await openCompass();
    await selectHospital();
    const listElements = root => root.findAll(() => true);
    const previousProps = new Set(
      listElements(screen.UNSAFE_root).map(element => element.props),
    );

    await rotatePhone(services, 20);

    const countUpdatedElements = root =>
      listElements(root).filter(element => !previousProps.has(element.props))
        .length;
    expect(screen.getByText('20°')).toBeOnTheScreen();
    expect(countUpdatedElements(screen.UNSAFE_root)).toBe(
      countUpdatedElements(screen.UNSAFE_getByType(CompassDial)),
    );
  });

  test('an implausible field strength shows the calibration hint', async () => {
    await openCompass({ sensors: { magnetometerState: 'disturbed' } });

    await advanceTime(1000);

    expect(screen.getByText(/figure of eight/)).toBeOnTheScreen();
  });

  test('a phone without a magnetometer shows "Compass unavailable"', async () => {
    await openCompass({ sensors: { magnetometerState: 'absent' } });

    expect(
      screen.getByRole('heading', { name: 'Compass unavailable' }),
    ).toBeOnTheScreen();
  });

  test('the sensors stop when the user leaves the screen', async () => {
    const services = await openCompass();

    await pressElement('Back');

    expect(services.heading.watcherCount).toBe(0);
  });

  test('the sensors stop in the background', async () => {
    const services = await openCompass();

    await flushUpdates(() => services.lifecycle.setForeground(false));

    expect(services.heading.watcherCount).toBe(0);
  });
});

describe('destination', () => {
  test('a saved place is shown with its distance and bearing', async () => {
    await openCompass();

    await selectHospital();

    expect(
      screen.getByText('1.7 km in a straight line East, 90 degrees'),
    ).toBeOnTheScreen();
  });

  test.each([
    [20, 'Turn right'],
    [85, 'Straight ahead'],
    [170, 'Turn left'],
  ])('at %i° the instruction is "%s"', async (heading, expectedText) => {
    const services = await openCompass();
    await selectHospital();

    await rotatePhone(services, heading);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('reaching the destination replaces the turn instruction', async () => {
    const services = await openCompass();
    await selectHospital();

    await flushUpdates(() =>
      services.location.setCoordinates({
        lat: HOSPITAL.lat,
        lon: HOSPITAL.lon,
      }),
    );

    expect(screen.getByText('You are very close')).toBeOnTheScreen();
  });

  test('the distance and bearing are shown without a magnetometer', async () => {
    await openCompass({ sensors: { magnetometerState: 'absent' } });

    await selectHospital();

    expect(
      screen.getByText('1.7 km in a straight line East, 90 degrees'),
    ).toBeOnTheScreen();
  });

  test('the guidance starts once the user grants the location permission', async () => {
    await openCompass({ permission: 'denied' });
    await selectHospital();

    await pressElement('Use my location');

    expect(screen.getByText('Turn right')).toBeOnTheScreen();
  });

  test('a blocked location permission leads to the system settings', async () => {
    const services = await openCompass({ permission: 'blocked' });
    await selectHospital();

    await pressElement('Allow location in settings');

    expect(services.linking.systemSettingsOpenCount).toBe(1);
  });

  test('the destination can be removed', async () => {
    await openCompass();
    await selectHospital();

    await pressElement(/Change destination$/);
    await pressElement('Remove destination');

    expect(screen.queryByText('Hospital Geral')).toBeNull();
  });
});
