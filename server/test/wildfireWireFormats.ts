import { getLocalDateTime, getMunicipality } from '@farol/core';
import type { IncidentStatus } from '@farol/core/wildfire';
import type { EarthquakeContent } from '../src/earthquakes/earthquakeQueries';
import type {
  HotspotContent,
  IncidentContent,
} from '../src/wildfire/wildfireTables';

const ANEPC_STATUS_NAMES: Record<IncidentStatus, string> = {
  dispatched: 'Em Despacho',
  inProgress: 'Em Curso',
  resolving: 'Em Resolução',
  concluding: 'Em Conclusão',
  unknown: '---',
};

export const FIRMS_HEADER =
  'latitude,longitude,bright_ti4,scan,track,acq_date,acq_time,satellite,confidence,version,bright_ti5,frp,daynight';

/** ANEPC's `DataDosDados`: Lisbon clock time, encoded as if it were UTC. */
export function toAnepcSnapshotTime(snapshotTime: Date): number {
  const { date, time } = getLocalDateTime(snapshotTime, 'Europe/Lisbon');
  return Date.parse(`${date}T${time}Z`);
}

export function toAnepcRow(incident: IncidentContent, snapshotTime: Date) {
  const { municipalityCode } = incident;
  return {
    Numero: incident.id.replace('anepc-', ''),
    CodNatureza: incident.hazard === 'fire' ? 3103 : 3315,
    EstadoAgrupado: ANEPC_STATUS_NAMES[incident.status],
    DataOcorrencia: Date.parse(incident.startedAt),
    DataDosDados: toAnepcSnapshotTime(snapshotTime),
    Latitude: incident.lat,
    Longitude: incident.lon,
    DICO: 188,
    DICOFRE: municipalityCode && `${municipalityCode}01`,
    Concelho: municipalityCode && getMunicipality(municipalityCode).name,
    Freguesia: incident.parishName,
    Localidade: 'Rua de Exemplo',
    Endereco: 'Rua de Exemplo, 12',
    Operacionais: incident.personnelCount,
    MeiosTerrestres: incident.vehicleCount,
    MeiosAereos: incident.aircraftCount,
  };
}

export function toAnepcPage(rows: unknown[], hasNextPage = false) {
  return {
    features: rows.map(attributes => ({ attributes })),
    ...(hasNextPage && { exceededTransferLimit: true }),
  };
}

export function toFirmsFile(
  hotspots: Omit<HotspotContent, 'id'>[],
  satellite = 'N20',
) {
  const lines = hotspots.map(({ lat, lon, detectedAt, confidence }) => {
    const date = detectedAt.slice(0, 10);
    const time = detectedAt.slice(11, 16).replace(':', '');
    const position = `${lat.toFixed(5)},${lon.toFixed(5)}`;
    return `${position},331.2,0.39,0.36,${date},${time},${satellite},${confidence},2.0NRT,295.1,4.2,D`;
  });
  return `${[FIRMS_HEADER, ...lines].join('\n')}\n`;
}

export function toIpmaFireRiskFile(
  date: string,
  classesByMunicipalityCode: Record<string, unknown>,
) {
  const entries = Object.entries(classesByMunicipalityCode).map(
    ([dico, rcm]) => [dico, { data: { rcm }, dico }],
  );
  return {
    dataPrev: date,
    fileDate: `${date} 00:05:02`,
    local: Object.fromEntries(entries),
  };
}

export function toIpmaEarthquakeFile(
  earthquakes: Omit<EarthquakeContent, 'id'>[],
) {
  return {
    owner: 'IPMA',
    data: earthquakes.map(earthquake => ({
      sismoId: '',
      time: earthquake.occurredAt.slice(0, 19),
      lat: earthquake.lat.toFixed(4),
      lon: earthquake.lon.toFixed(4),
      magnitud: (earthquake.magnitude ?? -99).toFixed(1),
      depth: earthquake.depthKm,
      obsRegion: earthquake.regionName,
      sensed: earthquake.wasFelt || null,
      degree: earthquake.intensity,
    })),
  };
}

/** A triangle for Coimbra that starts and ends at `firstPosition`. */
export function buildDgtFeature(firstPosition: unknown = [-8.4, 40.2]) {
  const ring = [firstPosition, [-8.3, 40.2], [-8.3, 40.3], firstPosition];
  return {
    type: 'Feature',
    properties: { dtmn: '0603' },
    geometry: { type: 'MultiPolygon', coordinates: [[ring]] },
  };
}
