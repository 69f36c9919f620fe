import type { ReactElement } from 'react';
import { usePhoneServices } from './usePhoneServices';

/** Shows the latest call to each fake that has no visible effect in a browser. */
export function DeviceOutput(): ReactElement {
  const services = usePhoneServices();
  const outputs = {
    Dialled: services?.linking.dialledNumbers.at(-1),
    Opened: services?.linking.openedUrls.at(-1),
    Directions: services?.linking.destinations.at(-1)?.name,
    Shared: services?.linking.sharedTexts.at(-1),
    Spoken: services?.speech.utterances.at(-1)?.text,
  };
  return (
    <fieldset>
      <legend>Device output</legend>
      {Object.entries(outputs).map(([name, value = '–']) => (
        <p key={name}>
          {name}: {value}
        </p>
      ))}
    </fieldset>
  );
}
