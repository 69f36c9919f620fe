import type { Language, Localized } from '../languages';
import type { AlertLevel, Hazard } from './warning';

interface WarningLabels {
  hazardNames: Record<Hazard, string>;
  levelNames: Record<AlertLevel, string>;
  levelTitles: Record<AlertLevel, string>;
  levelMeanings: Record<AlertLevel, string>;
}

const LABELS: Localized<WarningLabels> = {
  pt: {
    hazardNames: {
      rain: 'Chuva',
      wind: 'Vento',
      heat: 'Calor',
      cold: 'Frio',
      fog: 'Nevoeiro',
      snow: 'Neve',
      coastal: 'Agitação marítima',
      thunderstorm: 'Trovoada',
      fire: 'Incêndio',
      flood: 'Cheias',
      earthquake: 'Sismo',
      other: 'Outro perigo',
    },
    levelNames: { yellow: 'Amarelo', orange: 'Laranja', red: 'Vermelho' },
    levelTitles: {
      yellow: 'Aviso amarelo',
      orange: 'Aviso laranja',
      red: 'Aviso vermelho',
    },
    levelMeanings: {
      yellow: 'Risco para atividades que dependem do estado do tempo.',
      orange: 'Risco moderado a elevado.',
      red: 'Risco extremo.',
    },
  },
  en: {
    hazardNames: {
      rain: 'Rain',
      wind: 'Wind',
      heat: 'Heat',
      cold: 'Cold',
      fog: 'Fog',
      snow: 'Snow',
      coastal: 'Rough sea',
      thunderstorm: 'Thunderstorm',
      fire: 'Wildfire',
      flood: 'Flood',
      earthquake: 'Earthquake',
      other: 'Other hazard',
    },
    levelNames: { yellow: 'Yellow', orange: 'Orange', red: 'Red' },
    levelTitles: {
      yellow: 'Yellow warning',
      orange: 'Orange warning',
      red: 'Red warning',
    },
    levelMeanings: {
      yellow: 'A risk for activities that depend on the weather.',
      orange: 'Moderate to high risk.',
      red: 'Extreme risk.',
    },
  },
  nl: {
    hazardNames: {
      rain: 'Regen',
      wind: 'Wind',
      heat: 'Hitte',
      cold: 'Kou',
      fog: 'Mist',
      snow: 'Sneeuw',
      coastal: 'Ruwe zee',
      thunderstorm: 'Onweer',
      fire: 'Natuurbrand',
      flood: 'Overstroming',
      earthquake: 'Aardbeving',
      other: 'Ander gevaar',
    },
    levelNames: { yellow: 'Geel', orange: 'Oranje', red: 'Rood' },
    levelTitles: {
      yellow: 'Code geel',
      orange: 'Code oranje',
      red: 'Code rood',
    },
    levelMeanings: {
      yellow: 'Risico voor activiteiten die van het weer afhangen.',
      orange: 'Matig tot hoog risico.',
      red: 'Extreem risico.',
    },
  },
  de: {
    hazardNames: {
      rain: 'Regen',
      wind: 'Wind',
      heat: 'Hitze',
      cold: 'Kälte',
      fog: 'Nebel',
      snow: 'Schnee',
      coastal: 'Hoher Seegang',
      thunderstorm: 'Gewitter',
      fire: 'Waldbrand',
      flood: 'Hochwasser',
      earthquake: 'Erdbeben',
      other: 'Andere Gefahr',
    },
    levelNames: { yellow: 'Gelb', orange: 'Orange', red: 'Rot' },
    levelTitles: {
      yellow: 'Warnstufe Gelb',
      orange: 'Warnstufe Orange',
      red: 'Warnstufe Rot',
    },
    levelMeanings: {
      yellow: 'Risiko für wetterabhängige Aktivitäten.',
      orange: 'Mäßiges bis hohes Risiko.',
      red: 'Extremes Risiko.',
    },
  },
  fr: {
    hazardNames: {
      rain: 'Pluie',
      wind: 'Vent',
      heat: 'Chaleur',
      cold: 'Froid',
      fog: 'Brouillard',
      snow: 'Neige',
      coastal: 'Forte houle',
      thunderstorm: 'Orages',
      fire: 'Feu de forêt',
      flood: 'Inondation',
      earthquake: 'Séisme',
      other: 'Autre danger',
    },
    levelNames: { yellow: 'Jaune', orange: 'Orange', red: 'Rouge' },
    levelTitles: {
      yellow: 'Vigilance jaune',
      orange: 'Vigilance orange',
      red: 'Vigilance rouge',
    },
    levelMeanings: {
      yellow: 'Risque pour les activités qui dépendent de la météo.',
      orange: 'Risque modéré à élevé.',
      red: 'Risque extrême.',
    },
  },
  es: {
    hazardNames: {
      rain: 'Lluvia',
      wind: 'Viento',
      heat: 'Calor',
      cold: 'Frío',
      fog: 'Niebla',
      snow: 'Nieve',
      coastal: 'Fuerte oleaje',
      thunderstorm: 'Tormentas',
      fire: 'Incendio forestal',
      flood: 'Inundación',
      earthquake: 'Terremoto',
      other: 'Otro peligro',
    },
    levelNames: { yellow: 'Amarillo', orange: 'Naranja', red: 'Rojo' },
    levelTitles: {
      yellow: 'Aviso amarillo',
      orange: 'Aviso naranja',
      red: 'Aviso rojo',
    },
    levelMeanings: {
      yellow: 'Riesgo para las actividades que dependen del tiempo.',
      orange: 'Riesgo de moderado a alto.',
      red: 'Riesgo extremo.',
    },
  },
};

export function getHazardName(hazard: Hazard, language: Language): string {
  return LABELS[language].hazardNames[hazard];
}

/** For example "Orange". */
export function getLevelName(level: AlertLevel, language: Language): string {
  return LABELS[language].levelNames[level];
}

/** For example "Orange warning". */
export function getLevelTitle(level: AlertLevel, language: Language): string {
  return LABELS[language].levelTitles[level];
}

/** IPMA's definition of the level, as a sentence. */
export function getLevelMeaning(level: AlertLevel, language: Language): string {
  return LABELS[language].levelMeanings[level];
}

/** For example "Orange warning – Rain". */
export function formatWarningTitle(
  { level, hazard }: { level: AlertLevel; hazard: Hazard },
  language: Language,
): string {
  const hazardName = getHazardName(hazard, language);
  return `${getLevelTitle(level, language)} – ${hazardName}`;
}
