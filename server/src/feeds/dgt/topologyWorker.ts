import { parentPort } from 'node:worker_threads';
import { parseBoundaryPage, type BoundaryFeature } from './parseBoundaryPage';
import { buildTopology, simplifyFeatures } from './simplifyBoundaries';

export type TopologyWorkerRequest =
  | { type: 'addPage'; body: string }
  | { type: 'buildTopology' };

const simplifiedFeatures: BoundaryFeature[] = [];

async function addPage(body: string): Promise<string | null> {
  const { features, nextQuery } = parseBoundaryPage(body);
  simplifiedFeatures.push(...(await simplifyFeatures(features)));
  return nextQuery;
}

// A rejection ends the thread and reaches TopologyBuilder as an `error` event.
parentPort?.on('message', async (request: TopologyWorkerRequest) => {
  parentPort?.postMessage(
    request.type === 'addPage'
      ? await addPage(request.body)
      : await buildTopology(simplifiedFeatures),
  );
});
