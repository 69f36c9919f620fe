import { distance as getEditDistance } from 'fastest-levenshtein';
import { normalizeText } from '../text/normalizeText';
import { getDistrictArea, getMunicipalityArea, type Area } from './area';
import { DISTRICTS } from './districts';
import { MUNICIPALITIES } from './municipalities';

/** Exonyms, regions and well-known localities, by municipality or district code. */
const AREA_ALIASES: Record<string, string[]> = {
  '02': ['Alentejo'],
  '07': ['Alentejo'],
  '08': ['Algarve'],
  '11': ['Lisbon', 'Lissabon', 'Lisbonne'],
  '12': ['Alentejo'],
  '13': ['Oporto'],
  '31': ['Madère'],
  '0310': ['Gerês'],
  '0806': ['Carvoeiro'],
  '0808': ['Vilamoura', 'Quarteira', 'Almancil'],
  '0811': ['Alvor', 'Praia da Rocha'],
  '0815': ['Sagres'],
  '0816': ['Monte Gordo'],
  '1105': ['Estoril', 'Carcavelos'],
  '1106': ['Lisbon', 'Lissabon', 'Lisbonne'],
  '1109': ['Ericeira'],
  '1312': ['Oporto'],
  '1421': ['Fátima'],
  '1503': ['Costa da Caparica'],
};

const AZORES_ALIASES = ['Açores', 'Azores', 'Azoren'];
const MIN_FUZZY_QUERY_LENGTH = 4;

interface SearchEntry {
  area: Area;
  normalizedNames: string[];
}

let searchEntries: SearchEntry[] | undefined;

function createSearchEntries(): SearchEntry[] {
  const areas = [
    ...MUNICIPALITIES.map(({ code }) => getMunicipalityArea(code)),
    ...DISTRICTS.map(({ code }) => getDistrictArea(code)),
  ];
  return areas.map(area => {
    const isAzoresIsland =
      area.region === 'azores' && area.municipalityCode === null;
    const aliases = isAzoresIsland
      ? AZORES_ALIASES
      : AREA_ALIASES[area.municipalityCode ?? area.districtCode] ?? [];
    return {
      area,
      normalizedNames: [area.name, ...aliases].map(normalizeText),
    };
  });
}

/** Higher is better; 0 is no match. */
function scoreName(name: string, query: string): number {
  if (name === query) {
    return 4;
  }
  if (name.startsWith(query)) {
    return 3;
  }
  if (query.split(' ').every(term => ` ${name}`.includes(` ${term}`))) {
    return 2;
  }
  return query.length >= MIN_FUZZY_QUERY_LENGTH &&
    getEditDistance(name, query) <= (query.length > 6 ? 2 : 1)
    ? 1
    : 0;
}

/** Finds municipalities and districts, best match first. Ignores case and accents, and tolerates a typing error. */
export function searchAreas(query: string): Area[] {
  const normalizedQuery = normalizeText(query);
  if (normalizedQuery === '') {
    return [];
  }
  searchEntries ??= createSearchEntries();
  return searchEntries
    .map(({ area, normalizedNames }) => ({
      area,
      score: Math.max(
        ...normalizedNames.map(name => scoreName(name, normalizedQuery)),
      ),
    }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score)
    .map(({ area }) => area);
}
