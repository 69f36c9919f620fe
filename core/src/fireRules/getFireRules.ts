import type { Language, Localized } from '../languages';
import type { Attribution } from '../references';
import type { FireRiskClass } from '../wildfire';
import { de } from './content/de';
import { en } from './content/en';
import { es } from './content/es';
import type { FireRuleTexts } from './content/fireRuleTexts';
import { fr } from './content/fr';
import { nl } from './content/nl';
import { pt } from './content/pt';
import { BASE_RULES, RESTRICTED_CLASS_RULES } from './content/ruleDefinitions';
import type { FireRules } from './fireRule';

/** The law's only threshold. */
export const MIN_RESTRICTED_CLASS: FireRiskClass = 4;

const ATTRIBUTION: Attribution = {
  sourceIds: ['dre'],
  references: [
    {
      publisher: 'Governo de Portugal',
      title: 'Decreto-Lei n.º 82/2021, versão consolidada',
      year: 2026,
      type: 'official',
      url: 'https://data.dre.pt/eli/dec-lei/82/2021/p/cons/20260505/pt/html',
    },
  ],
  reviewedAt: '2027-01-08',
};

// With Metro's inline requires, the functions keep the other languages unloaded.
const TEXT_LOADERS: Localized<() => FireRuleTexts> = {
  pt: () => pt,
  en: () => en,
  nl: () => nl,
  de: () => de,
  fr: () => fr,
  es: () => es,
};

/** Summarises what Decreto-Lei 82/2021 forbids at `riskClass`. The law covers the mainland only. */
export function getFireRules(
  riskClass: FireRiskClass,
  language: Language,
): FireRules {
  const texts = TEXT_LOADERS[language]();
  const isRestrictedClass = riskClass >= MIN_RESTRICTED_CLASS;
  const definitions = isRestrictedClass ? RESTRICTED_CLASS_RULES : BASE_RULES;
  return {
    isRestrictedClass,
    rules: definitions.map(definition => ({
      ...definition,
      activity: texts.activities[definition.activityId],
      text: texts.rules[definition.id],
    })),
    caveat: texts.caveat,
    ...ATTRIBUTION,
  };
}
