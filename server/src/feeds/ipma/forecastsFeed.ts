import { getMunicipality, MINUTE_MS } from '@farol/core';
import {
  upsertWeatherItems,
  type ForecastContent,
} from '../../weather/weatherQueries';
import type { Feed, FeedReadContext, ParsedFeed } from '../feed';
import { MEBIBYTE } from '../providerClient';
import { readDocument } from '../readDocument';
import { readIndependentFiles } from '../readIndependentFiles';
import { parseForecast } from './parseForecast';

export const IPMA_FORECAST_BASE_URL =
  'https://api.ipma.pt/open-data/forecast/meteorology/cities/daily';

/** The municipal seats that have a forecast file. An id is a region digit, the municipality code and "00". */
const LOCATION_IDS = [
  1010500, 1020500, 1030300, 1030800, 1040200, 1050200, 1060300, 1070500,
  1080500, 1080800, 1081100, 1090700, 1100900, 1110600, 1121400, 1131200,
  1141600, 1151200, 1151300, 1160900, 1171400, 1182300, 2310300, 2320100,
  3410100, 3420300, 3430100, 3440100, 3450200, 3460200, 3470100, 3480200,
  3490100,
].map(String);

async function readForecast(
  context: FeedReadContext,
  id: string,
): Promise<ParsedFeed<ForecastContent>> {
  const body = await readDocument(context, {
    url: `${IPMA_FORECAST_BASE_URL}/${id}.json`,
    maxByteCount: MEBIBYTE,
  });
  const { data: days, invalidItems } = parseForecast(body);
  const { name, lat, lon } = getMunicipality(id.slice(1, 5));
  return { data: { type: 'forecast', id, name, lat, lon, days }, invalidItems };
}

export const ipmaForecastsFeed: Feed<ForecastContent[]> = {
  id: 'ipma-forecasts',
  intervalMs: 30 * MINUTE_MS,
  timeoutMs: MINUTE_MS,
  readData: context =>
    readIndependentFiles(LOCATION_IDS, id => readForecast(context, id)),
  storeData: ({ transaction, now }, forecasts) =>
    upsertWeatherItems(transaction, forecasts, now),
};
