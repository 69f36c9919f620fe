import { DAY_MS, MINUTE_MS } from '@farol/core';
import {
  replacePlaceDataset,
  updatePlaceDataset,
} from '../../places/placeQueries';
import type { PlaceRecord } from '../../places/placeRecord';
import type { Feed } from '../feed';
import { MEBIBYTE } from '../providerClient';
import { parseChargers } from './parseChargers';

export const MOBIE_CHARGERS_URL =
  'https://ev-nap.mobie.pt/integration/nap/evChargingInfra';

export const mobieChargersFeed: Feed<PlaceRecord[]> = {
  id: 'mobie-chargers',
  intervalMs: DAY_MS,
  // The document has about 200 MB, and its first byte takes about a minute.
  timeoutMs: 10 * MINUTE_MS,
  async readData({ providerClient, signal, validators }) {
    const response = await providerClient.sendRequest({
      url: MOBIE_CHARGERS_URL,
      maxByteCount: 1024 * MEBIBYTE,
      signal,
      validators,
    });
    return response.isNotModified
      ? 'notModified'
      : {
          ...(await parseChargers(response.body)),
          validators: response.validators,
        };
  },
  storeData: ({ transaction, now }, records) =>
    replacePlaceDataset(
      transaction,
      'mobie',
      { records, openingCalendar: null },
      now,
    ),
  confirmData: ({ transaction, now }) =>
    updatePlaceDataset(transaction, 'mobie', { fetchedAt: now }),
};
