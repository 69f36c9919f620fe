import { setUpEnvironment } from '../../test/setUpEnvironment';
import { buildDgtFeature } from '../../test/wildfireWireFormats';
import {
  DGT_ISLANDS_BASE_URL,
  DGT_MAINLAND_URL,
} from '../feeds/dgt/boundariesFeed';

const environment = setUpEnvironment();

function ingestBody(body) {
  environment.provider.setResponse(DGT_MAINLAND_URL, body);
  environment.provider.setResponse(
    `${DGT_ISLANDS_BASE_URL}/caop_ram/wfs`,
    body,
  );
  environment.provider.setResponse(
    `${DGT_ISLANDS_BASE_URL}/caop_raa/wfs`,
    body,
  );
  return environment.ingestFeed('dgt-boundaries');
}

test('there is no topology before the first read', async () => {
  expect(await environment.getJson('/boundaries')).toMatchObject({
    topology: null,
    fetchedAt: null,
  });
});

test('a read with fewer than 308 municipalities fails', async () => {
  expect(await ingestBody({ features: [buildDgtFeature()] })).toEqual({
    status: 'failed',
    reason: expect.stringContaining('expected 308 municipalities, received 1'),
  });
});

test('a truncated page fails the read', async () => {
  expect(await ingestBody('{"features":[{"type":"Fea')).toEqual({
    status: 'failed',
    reason: expect.stringContaining('JSON'),
  });
});
