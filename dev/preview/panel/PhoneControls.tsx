import { COIMBRA_COORDINATES } from '@farol/app/test/fakes/fakeLocation';
import type { Coordinates } from '@farol/core';
import { useState, type ReactElement } from 'react';
import {
  applyPhoneSettings,
  loadPhoneSettings,
  savePhoneSettings,
  type PermissionSetting,
  type PhoneSettings,
} from '../phoneSettings';
import { getPhoneServices } from './getPhoneServices';
import { Select } from './Select';

const PERMISSION_SETTINGS: PermissionSetting[] = [
  'granted',
  'ask',
  'denied',
  'blocked',
];
const POSITIONS: Record<string, Coordinates | null> = {
  Coimbra: COIMBRA_COORDINATES,
  Lisboa: { lat: 38.7223, lon: -9.1393 },
  Porto: { lat: 41.1579, lon: -8.6291 },
  Monchique: { lat: 37.3178, lon: -8.5553 },
  Funchal: { lat: 32.6669, lon: -16.9241 },
  'Ponta Delgada': { lat: 37.7462, lon: -25.6689 },
  Madrid: { lat: 40.4168, lon: -3.7038 },
  'No fix': null,
};

export function PhoneControls(): ReactElement {
  const [settings, setSettings] = useState(loadPhoneSettings);
  const positionNames = Object.keys(POSITIONS);

  function updateSettings(update: Partial<PhoneSettings>): void {
    const nextSettings = { ...settings, ...update };
    const services = getPhoneServices();
    setSettings(nextSettings);
    savePhoneSettings(nextSettings);
    if (services) {
      // On a phone these change outside the app, which then returns to the foreground.
      services.lifecycle.setForeground(false);
      applyPhoneSettings(services, nextSettings);
      setTimeout(() => services.lifecycle.setForeground(true));
    }
  }

  function reinstallApp(): void {
    localStorage.clear();
    savePhoneSettings(settings);
    window.location.reload();
  }

  return (
    <fieldset>
      <legend>Phone</legend>
      <Select
        label="Connection"
        value={settings.isOnline ? 'online' : 'offline'}
        options={['online', 'offline']}
        onChange={value => updateSettings({ isOnline: value === 'online' })}
      />
      <Select
        label="Position"
        value={positionNames.find(
          name => POSITIONS[name]?.lat === settings.coordinates?.lat,
        )}
        options={positionNames}
        onChange={name => updateSettings({ coordinates: POSITIONS[name] })}
      />
      <Select
        label="Location permission"
        value={settings.locationPermission}
        options={PERMISSION_SETTINGS}
        onChange={locationPermission => updateSettings({ locationPermission })}
      />
      <Select
        label="Notifications"
        value={settings.notificationPermission}
        options={PERMISSION_SETTINGS}
        onChange={notificationPermission =>
          updateSettings({ notificationPermission })
        }
      />
      <button onClick={reinstallApp}>Reinstall the app</button>
    </fieldset>
  );
}
