import axios from 'axios';
import { useEffect, useState, type ReactElement } from 'react';
import {
  DEFAULT_CONTROLS,
  faultSchema,
  pushFaultSchema,
  scenarioSchema,
  type Controls,
} from '../../controls';
import { API_URL } from '../apiUrl';
import { Select } from './Select';

const controlClient = axios.create({ baseURL: `${API_URL}/dev` });

export function ServerControls(): ReactElement {
  const [controls, setControls] = useState(DEFAULT_CONTROLS);
  useEffect(() => {
    controlClient
      .get<Controls>('/controls')
      .then(response => setControls(response.data));
  }, []);

  function updateControls(update: Partial<Controls>): void {
    setControls({ ...controls, ...update });
    controlClient.patch('/controls', update);
  }

  return (
    <fieldset>
      <legend>Server</legend>
      <Select
        label="Scenario"
        value={controls.scenario}
        options={scenarioSchema.options}
        onChange={scenario => updateControls({ scenario })}
      />
      <Select
        label="Provider fault"
        value={controls.providerFault}
        options={faultSchema.options}
        onChange={providerFault => updateControls({ providerFault })}
      />
      <Select
        label="API fault"
        value={controls.apiFault}
        options={faultSchema.options}
        onChange={apiFault => updateControls({ apiFault })}
      />
      <Select
        label="Push fault"
        value={controls.pushFault}
        options={pushFaultSchema.options}
        onChange={pushFault => updateControls({ pushFault })}
      />
      <button
        onClick={() =>
          controlClient.post('/warnings', {
            areaCode: 'CBR',
            hazard: 'wind',
            level: 'red',
          })
        }
      >
        Publish a red wind warning for Coimbra
      </button>
    </fieldset>
  );
}
