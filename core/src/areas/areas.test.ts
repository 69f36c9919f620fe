import { getDistrictArea, getMunicipalityArea } from './area';
import { DISTRICTS } from './districts';
import {
  getMunicipality,
  MUNICIPALITIES,
  municipalityCodeSchema,
} from './municipalities';
import { searchAreas } from './searchAreas';
import { WARNING_AREA_CODES } from './warningAreas';

test('there are 308 municipalities with distinct codes', () => {
  expect(new Set(MUNICIPALITIES.map(({ code }) => code)).size).toBe(308);
});

test('every warning area belongs to a municipality', () => {
  expect(
    new Set(MUNICIPALITIES.flatMap(({ warningAreaCodes }) => warningAreaCodes)),
  ).toEqual(new Set(WARNING_AREA_CODES));
});

test('each mainland district has the name of its capital', () => {
  expect(
    DISTRICTS.filter(
      ({ region, name, capitalCode }) =>
        region === 'mainland' && getMunicipality(capitalCode).name !== name,
    ),
  ).toEqual([]);
});

test('Machico has both coasts and the mountains', () => {
  expect(getMunicipalityArea('3104').warningAreaCodes).toEqual([
    'MCN',
    'MCS',
    'MRM',
  ]);
});

test('an Azores island has the Azores time zone', () => {
  expect(getDistrictArea('46')).toMatchObject({
    name: 'Pico',
    timeZone: 'Atlantic/Azores',
  });
});

test('an invalid municipality code gives a message with the value', () => {
  expect(
    municipalityCodeSchema.safeParse('188').error.issues[0].message,
  ).toContain('received "188"');
});

test.each([
  ['  EVORA ', 'Évora'],
  ['montemor o novo', 'Montemor-o-Novo'],
  ['gaia', 'Vila Nova de Gaia'],
  ['Lissabon', 'Lisboa'],
  ['fatima', 'Ourém'],
  ['Albufiera', 'Albufeira'],
])('searchAreas("%s") finds %s first', (query, expectedName) => {
  expect(searchAreas(query)[0].name).toBe(expectedName);
});

test('searchAreas returns both municipalities named Lagoa', () => {
  expect(
    searchAreas('lagoa')
      .slice(0, 2)
      .map(area => area.districtName),
  ).toEqual(['Faro', 'São Miguel']);
});
