import type { Translation } from '../translation';

export const fireRules: Translation['fireRules'] = {
  title: 'Regels voor vuur',
  currentRules: 'Regels bij dit gevarenniveau',
  stricterRules: 'Bij zeer hoog en maximaal gevaar',
  stricterRulesHint:
    'De autoriteiten kunnen deze regels ook bij elk lager niveau opleggen.',
  restriction: {
    banned: 'Verboden',
    permitRequired: 'Vergunning vereist',
    restricted: 'Beperkt',
  },
  article: 'Artikel {{article}}',
  scope:
    'Een samenvatting van Decreto-Lei 82/2021, dat geldt voor het Portugese vasteland. ‘Buitengebied’ betekent bos, struikgewas en landbouwgrond.',
  openGuide: 'Wat u doet bij een natuurbrand',
};
