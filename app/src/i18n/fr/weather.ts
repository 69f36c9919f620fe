import type { Translation } from '../translation';

export const weather: Translation['weather'] = {
  title: 'Météo',
  loading: 'Chargement de la météo…',
  unavailable: 'Météo actuelle indisponible',
  unavailableHint: 'Farol n’a pas de relevé récent d’une station proche.',
  wind: 'Vent {{speed}} km/h',
  humidity: 'Humidité {{percent}} %',
  station: 'Station {{name}}, à {{distance}}, relevé : {{time}}',
  forecastFor: 'Prévisions pour {{name}}',
  rainChance: 'risque de pluie {{percent}} %',
  condition: {
    clear: 'Ciel dégagé',
    partlyCloudy: 'Éclaircies',
    cloudy: 'Nuageux',
    lightRain: 'Pluie faible',
    showers: 'Averses',
    rain: 'Pluie',
    heavyRain: 'Forte pluie',
    fog: 'Brouillard',
    snow: 'Neige',
    thunderstorm: 'Orages',
    hail: 'Grêle',
    frost: 'Gelée',
    unknown: 'Sans description',
  },
};
