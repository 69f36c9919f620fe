import type { Translation } from '../translation';

export const fireRules: Translation['fireRules'] = {
  title: 'Feuerregeln',
  currentRules: 'Regeln bei dieser Gefahrenstufe',
  stricterRules: 'Bei sehr hoher und maximaler Gefahr',
  stricterRulesHint:
    'Die Behörden können diese Regeln auch bei jeder niedrigeren Stufe verhängen.',
  restriction: {
    banned: 'Verboten',
    permitRequired: 'Genehmigung nötig',
    restricted: 'Eingeschränkt',
  },
  article: 'Artikel {{article}}',
  scope:
    'Eine Zusammenfassung des Decreto-Lei 82/2021, das für das portugiesische Festland gilt. „Ländliche Flächen“ sind Wald, Buschland und Agrarland.',
  openGuide: 'Was bei einem Waldbrand zu tun ist',
};
