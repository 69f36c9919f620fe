import type { Language, Localized } from '../languages';
import type { FireRiskClass } from './fireRisk';
import type { IncidentStatus } from './incident';

const FIRE_RISK_CLASS_NAMES: Localized<Record<FireRiskClass, string>> = {
  pt: {
    1: 'Reduzido',
    2: 'Moderado',
    3: 'Elevado',
    4: 'Muito elevado',
    5: 'Máximo',
  },
  en: { 1: 'Low', 2: 'Moderate', 3: 'High', 4: 'Very high', 5: 'Maximum' },
  nl: { 1: 'Laag', 2: 'Matig', 3: 'Hoog', 4: 'Zeer hoog', 5: 'Maximaal' },
  de: { 1: 'Gering', 2: 'Mäßig', 3: 'Hoch', 4: 'Sehr hoch', 5: 'Maximal' },
  fr: { 1: 'Faible', 2: 'Modéré', 3: 'Élevé', 4: 'Très élevé', 5: 'Maximal' },
  es: { 1: 'Bajo', 2: 'Moderado', 3: 'Alto', 4: 'Muy alto', 5: 'Máximo' },
};

const INCIDENT_STATUS_NAMES: Localized<Record<IncidentStatus, string>> = {
  pt: {
    dispatched: 'Em despacho',
    inProgress: 'Em curso',
    resolving: 'Em resolução',
    concluding: 'Em conclusão',
    unknown: 'Estado desconhecido',
  },
  en: {
    dispatched: 'Crews dispatched',
    inProgress: 'In progress',
    resolving: 'Being brought under control',
    concluding: 'In its final stage',
    unknown: 'Status unknown',
  },
  nl: {
    dispatched: 'Hulpdiensten uitgerukt',
    inProgress: 'Aan de gang',
    resolving: 'Wordt onder controle gebracht',
    concluding: 'In de eindfase',
    unknown: 'Status onbekend',
  },
  de: {
    dispatched: 'Einsatzkräfte alarmiert',
    inProgress: 'Im Gange',
    resolving: 'Wird unter Kontrolle gebracht',
    concluding: 'In der Endphase',
    unknown: 'Status unbekannt',
  },
  fr: {
    dispatched: 'Secours engagés',
    inProgress: 'En cours',
    resolving: 'En voie de maîtrise',
    concluding: 'En phase finale',
    unknown: 'État inconnu',
  },
  es: {
    dispatched: 'Medios movilizados',
    inProgress: 'En curso',
    resolving: 'En vías de control',
    concluding: 'En fase final',
    unknown: 'Estado desconocido',
  },
};

/** For example "Very high". */
export function getFireRiskClassName(
  riskClass: FireRiskClass,
  language: Language,
): string {
  return FIRE_RISK_CLASS_NAMES[language][riskClass];
}

/** For example "In progress". */
export function getIncidentStatusName(
  status: IncidentStatus,
  language: Language,
): string {
  return INCIDENT_STATUS_NAMES[language][status];
}
