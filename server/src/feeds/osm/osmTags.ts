import { normalizeText } from '@farol/core';
import type { AedDetails, Connector } from '@farol/core/places';
import { groupConnectors, normalizePowerKw } from '../../places/chargerFields';
import type { OsmDatasetId } from './osmDatasets';

export type OsmTags = Record<string, string | undefined>;

export function hasTag(
  tags: OsmTags,
  key: string,
  ...values: string[]
): boolean {
  return values.includes(tags[key]?.toLowerCase() ?? '');
}

/** False for disused and private places, and for those that carry the tag but do not offer the service. */
export function isOpenToPublic(
  tags: OsmTags,
  datasetId: OsmDatasetId,
): boolean {
  if (
    hasTag(tags, 'disused', 'yes') ||
    hasTag(tags, 'abandoned', 'yes') ||
    hasTag(tags, 'opening_hours', 'closed', 'off') ||
    hasTag(tags, 'access', 'private', 'no')
  ) {
    return false;
  }
  const name = normalizeText(tags.name ?? '');
  switch (datasetId) {
    case 'hospital':
      return !name.includes('medicina legal');
    case 'pharmacy':
      // Licensed pharmacies are sometimes tagged dispensing=no, so the name "Farmácia" takes precedence.
      return (
        name.startsWith('farmacia') ||
        !(
          hasTag(tags, 'dispensing', 'no') || /ervanari|parafarmacia/.test(name)
        )
      );
    case 'ev':
      return !hasTag(tags, 'motorcar', 'no');
    default:
      return true;
  }
}

function parseAedAccess(tags: OsmTags): AedDetails['access'] {
  if (hasTag(tags, 'access', 'yes', 'public', 'permissive')) {
    return 'public';
  }
  return hasTag(tags, 'access', 'customers', 'permit')
    ? 'restricted'
    : undefined;
}

export function parseAedDetails(tags: OsmTags): AedDetails {
  return {
    access: parseAedAccess(tags),
    isIndoor: tags.indoor ? !hasTag(tags, 'indoor', 'no') : undefined,
    level: tags.level,
    location:
      tags['defibrillator:location'] ??
      tags['defibrillator:location:pt'] ??
      tags['defibrillator:location:en'] ??
      tags.description,
  };
}

const CONNECTOR_TYPES_BY_SOCKET: Record<string, Connector['type']> = {
  type2: 'type2',
  type2_cable: 'type2',
  type2_combo: 'ccs',
  chademo: 'chademo',
  type1: 'type1',
  tesla_destination: 'tesla',
  tesla_supercharger: 'tesla',
  tesla_supercharger_ccs: 'ccs',
  schuko: 'domestic',
};

/** Parses "22 kW", "7,4kW" or "3700 W". */
function parsePowerKw(output = ''): number | null {
  const [, amount = '', unit] =
    /^([\d.,]+) ?(k?w)?/.exec(output.toLowerCase()) ?? [];
  return normalizePowerKw(
    Number(amount.replace(',', '.')) / (unit === 'w' ? 1000 : 1),
  );
}

export function parseConnectors(tags: OsmTags): Connector[] {
  const connectors = Object.entries(CONNECTOR_TYPES_BY_SOCKET).map(
    ([socket, type]) => {
      const key = `socket:${socket}`;
      return {
        type,
        powerKw: parsePowerKw(tags[`${key}:output`]),
        count: hasTag(tags, key, 'yes') ? 1 : Number(tags[key]),
      };
    },
  );
  return groupConnectors(
    connectors.filter(({ count }) => Number.isSafeInteger(count) && count > 0),
  );
}
