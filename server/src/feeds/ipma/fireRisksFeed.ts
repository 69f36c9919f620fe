import { HOUR_MS, MINUTE_MS } from '@farol/core';
import {
  deletePastFireRisks,
  storeFireRisks,
} from '../../wildfire/fireRiskQueries';
import type { FireRiskContent } from '../../wildfire/wildfireTables';
import type { Feed } from '../feed';
import { MEBIBYTE } from '../providerClient';
import { readDocument } from '../readDocument';
import { readIndependentFiles } from '../readIndependentFiles';
import { parseFireRisks } from './parseFireRisks';

export const IPMA_FIRE_RISK_BASE_URL =
  'https://api.ipma.pt/open-data/forecast/meteorology/rcm';

/** Today's file is stored last, so that it prevails when two files have the same date. */
const FILE_NAMES = ['rcm-d2.json', 'rcm-d1.json', 'rcm-d0.json'];

export const ipmaFireRisksFeed: Feed<FireRiskContent[][]> = {
  id: 'ipma-fire-risks',
  intervalMs: HOUR_MS,
  timeoutMs: MINUTE_MS,
  readData: context =>
    readIndependentFiles(FILE_NAMES, async fileName =>
      parseFireRisks(
        await readDocument(context, {
          url: `${IPMA_FIRE_RISK_BASE_URL}/${fileName}`,
          maxByteCount: MEBIBYTE,
        }),
      ),
    ),
  async storeData({ transaction, now }, files) {
    await deletePastFireRisks(transaction, now);
    for (const fireRisks of files) {
      await storeFireRisks(transaction, fireRisks, now);
    }
  },
};
