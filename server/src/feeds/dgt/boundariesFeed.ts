import { DAY_MS, MINUTE_MS, MUNICIPALITIES } from '@farol/core';
import type { BoundaryTopology } from '@farol/core/boundaries';
import { replaceTopology } from '../../boundaries/boundaryQueries';
import type { Feed, FeedReadContext, ParsedFeed } from '../feed';
import { MEBIBYTE } from '../providerClient';
import { readDocument } from '../readDocument';
import { TopologyBuilder } from './TopologyBuilder';

export const DGT_MAINLAND_URL =
  'https://ogcapi.dgterritorio.gov.pt/collections/municipios/items';
export const DGT_ISLANDS_BASE_URL =
  'https://geo2.dgterritorio.gov.pt/geoserver';

/** A municipality has about 0.7 MB, and simplifying a page takes over ten times its size in memory. */
const FIRST_PAGE_QUERY = 'f=json&limit=5&offset=0';

export const DGT_ISLAND_URLS = [
  ['caop_ram', 'ram_municipios'],
  ['caop_raa', 'raa_cen_ori_municipios'],
  ['caop_raa', 'raa_oci_municipios'],
].map(
  ([workspace, layer]) =>
    `${DGT_ISLANDS_BASE_URL}/${workspace}/wfs?service=WFS&version=2.0.0&request=GetFeature&typeNames=${workspace}:${layer}&outputFormat=application/json&srsName=EPSG:4326`,
);

function readPage(context: FeedReadContext, url: string): Promise<string> {
  return readDocument(context, { url, maxByteCount: 128 * MEBIBYTE });
}

async function addMainlandPages(
  context: FeedReadContext,
  builder: TopologyBuilder,
): Promise<void> {
  let query: string | null = FIRST_PAGE_QUERY;
  for (let pageCount = 0; query !== null; pageCount++) {
    if (pageCount > MUNICIPALITIES.length) {
      throw new RangeError(
        `a next link is still present after ${pageCount} pages`,
      );
    }
    query = await builder.addPage(
      await readPage(context, `${DGT_MAINLAND_URL}?${query}`),
    );
  }
}

async function readBoundaries(
  context: FeedReadContext,
): Promise<ParsedFeed<BoundaryTopology>> {
  const builder = new TopologyBuilder(context.signal);
  try {
    // The small island layers come first, so that their failure does not waste the mainland's download.
    for (const url of DGT_ISLAND_URLS) {
      await builder.addPage(await readPage(context, url));
    }
    await addMainlandPages(context, builder);
    return { data: await builder.buildTopology(), invalidItems: [] };
  } finally {
    await builder.close();
  }
}

export const dgtBoundariesFeed: Feed<BoundaryTopology> = {
  id: 'dgt-boundaries',
  intervalMs: 30 * DAY_MS,
  timeoutMs: 30 * MINUTE_MS,
  readData: readBoundaries,
  storeData: ({ transaction }, topology) =>
    replaceTopology(transaction, topology),
};
