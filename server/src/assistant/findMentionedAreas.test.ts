import { findMentionedAreas } from './findMentionedAreas';

test.each([
  ['a name without accents', 'avisos em EVORA', ['Évora']],
  ['an exonym', 'Warnungen für Lissabon', ['Lisboa']],
  ['a short name', 'e em gaia?', ['Vila Nova de Gaia']],
  ['a name that contains another', 'wind on Porto Santo', ['Porto Santo']],
  ['a name that two municipalities share', 'rain in lagoa', ['Lagoa', 'Lagoa']],
  ['an everyday word after a preposition', 'avisos em tomar', ['Tomar']],
  ['an everyday word elsewhere', 'que cuidados devo tomar', []],
])('findMentionedAreas handles %s', (_description, text, expectedNames) => {
  expect(findMentionedAreas(text).map(area => area.name)).toEqual(
    expectedNames,
  );
});
