import { MUNICIPALITIES } from '@farol/core';
import {
  boundaryTopologySchema,
  type BoundaryTopology,
} from '@farol/core/boundaries';
import type { BoundaryFeature } from './parseBoundaryPage';
import { runMapshaper } from './runMapshaper';

/** Removes detail under 15 m, so that the pages read so far fit in a few megabytes. */
export async function simplifyFeatures(
  features: BoundaryFeature[],
): Promise<BoundaryFeature[]> {
  if (features.length === 0) {
    return [];
  }
  const output = await runMapshaper<{ features: BoundaryFeature[] }>(
    [
      '-i page.json',
      '-simplify dp interval=15 keep-shapes no-repair',
      '-o output.json format=geojson precision=0.00001',
    ],
    { 'page.json': { type: 'FeatureCollection', features } },
  );
  return output.features;
}

function assertAllMunicipalities(features: BoundaryFeature[]): void {
  const receivedCodes = new Set(
    features.map(({ properties }) => properties.dtmn),
  );
  const missingCodes = MUNICIPALITIES.map(({ code }) => code).filter(
    code => !receivedCodes.has(code),
  );
  if (missingCodes.length > 0) {
    const codeList = missingCodes.join(', ');
    throw new RangeError(
      `expected ${MUNICIPALITIES.length} municipalities, received ${receivedCodes.size}; missing codes: ${codeList}`,
    );
  }
}

/** Joins all municipalities into one topology, simplified to 100 m. */
export async function buildTopology(
  features: BoundaryFeature[],
): Promise<BoundaryTopology> {
  assertAllMunicipalities(features);
  const topology = await runMapshaper(
    [
      // Neighbours from different pages were simplified separately, which leaves gaps and overlaps.
      '-i municipalities.json snap',
      '-clean gap-fill-area=0.5km2',
      '-filter-islands min-area=0.05km2',
      '-simplify dp interval=100 keep-shapes',
      '-o output.json format=topojson id-field=dtmn drop-table quantization=100000',
    ],
    { 'municipalities.json': { type: 'FeatureCollection', features } },
  );
  return boundaryTopologySchema.parse(topology);
}
