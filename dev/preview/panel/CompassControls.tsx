import {
  MAGNETOMETER_STATES,
  type FakeHeading,
} from '@farol/app/test/fakes/fakeHeading';
import { useState, type ReactElement } from 'react';
import { getPhoneServices } from './getPhoneServices';
import { Select } from './Select';

type SensorSettings = Pick<FakeHeading, 'orientation' | 'magnetometerState'>;

interface AngleSliderProps {
  label: string;
  degrees: number;
  maxDegrees: number;
  onChange(degrees: number): void;
}

function AngleSlider({
  label,
  degrees,
  maxDegrees,
  onChange,
}: AngleSliderProps): ReactElement {
  return (
    <label>
      {label} {degrees}°
      <input
        type="range"
        max={maxDegrees}
        value={degrees}
        onChange={event => onChange(event.target.valueAsNumber)}
      />
    </label>
  );
}

export function CompassControls(): ReactElement {
  const [settings, setSettings] = useState<SensorSettings>({
    orientation: { heading: 0 },
    magnetometerState: 'calibrated',
  });
  const { orientation } = settings;

  function updateSettings(update: Partial<SensorSettings>): void {
    const nextSettings = { ...settings, ...update };
    const services = getPhoneServices();
    setSettings(nextSettings);
    if (services) {
      Object.assign(services.heading, nextSettings);
    }
  }

  return (
    <fieldset>
      <legend>Compass</legend>
      <AngleSlider
        label="Heading"
        degrees={orientation.heading}
        maxDegrees={359}
        onChange={heading =>
          updateSettings({ orientation: { ...orientation, heading } })
        }
      />
      <AngleSlider
        label="Tilt"
        degrees={orientation.pitch ?? 0}
        maxDegrees={85}
        onChange={pitch =>
          updateSettings({ orientation: { ...orientation, pitch } })
        }
      />
      <Select
        label="Magnetometer"
        value={settings.magnetometerState}
        options={MAGNETOMETER_STATES}
        onChange={magnetometerState => updateSettings({ magnetometerState })}
      />
    </fieldset>
  );
}
