import {
  DISTRICTS,
  getDistrictArea,
  getMunicipalityArea,
  MUNICIPALITIES,
  normalizeText,
  type Area,
} from '@farol/core';

const MAX_AREA_COUNT = 3;

/** Exonyms, short names and regions. The Azores have one island for each of their three warning areas. */
const ALIASES: [names: string, areas: Area[]][] = [
  ['lisbon lissabon lisbonne', [getMunicipalityArea('1106')]],
  ['oporto', [getMunicipalityArea('1312')]],
  ['braganza bragance', [getMunicipalityArea('0402')]],
  ['coimbre', [getMunicipalityArea('0603')]],
  ['gaia', [getMunicipalityArea('1317')]],
  ['figueira', [getMunicipalityArea('0605')]],
  ['viana', [getMunicipalityArea('1609')]],
  ['algarve', [getDistrictArea('08')]],
  ['madere', [getDistrictArea('31')]],
  ['acores azores azoren', ['42', '43', '48'].map(getDistrictArea)],
];

/** Names that are also everyday words, such as "tomar" (to take) and "avis" (notice). */
const AMBIGUOUS_NAMES = new Set(
  'avis barrancos batalha chaves corvo espinho figueira flores fronteira guarda horta lagoa madeira mira moita mora nordeste paredes pico redondo terceira tomar vagos velas'.split(
    ' ',
  ),
);
const LOCATIVE_PATTERN =
  / (em|en|in|near|for|about|voor|naar|bij|bei|fur|nach|auf|pour) $/;

const NAMED_AREAS = [
  ...MUNICIPALITIES.map(({ code }) => getMunicipalityArea(code)),
  ...DISTRICTS.filter(
    district => !MUNICIPALITIES.some(({ name }) => name === district.name),
  ).map(({ code }) => getDistrictArea(code)),
]
  .map(area => ({ name: normalizeText(area.name), area }))
  .concat(
    ALIASES.flatMap(([names, areas]) =>
      names.split(' ').flatMap(name => areas.map(area => ({ name, area }))),
    ),
  );

/** Returns every area that `text` names. "Lagoa" and "Calheta" each name two. */
export function findMentionedAreas(text: string): Area[] {
  const normalizedText = ` ${normalizeText(text)} `;
  const capitalizedWords =
    text.match(/(?<=\p{L} )\p{Lu}\p{Ll}+/gu)?.map(normalizeText) ?? [];
  const mentions = NAMED_AREAS.filter(({ name }) => {
    const index = normalizedText.indexOf(` ${name} `);
    return (
      index >= 0 &&
      (!AMBIGUOUS_NAMES.has(name) ||
        capitalizedWords.includes(name) ||
        LOCATIVE_PATTERN.test(normalizedText.slice(0, index + 1)))
    );
  });
  // "Porto Santo" does not also mention Porto.
  return mentions
    .filter(
      ({ name }) =>
        !mentions.some(
          other =>
            other.name !== name && ` ${other.name} `.includes(` ${name} `),
        ),
    )
    .map(({ area }) => area)
    .slice(0, MAX_AREA_COUNT);
}
