import type { Translation } from '../translation';

export const weather: Translation['weather'] = {
  title: 'Wetter',
  loading: 'Wetter wird geladen…',
  unavailable: 'Aktuelles Wetter nicht verfügbar',
  unavailableHint:
    'Farol hat keinen aktuellen Messwert einer Station in der Nähe.',
  wind: 'Wind {{speed}} km/h',
  humidity: 'Luftfeuchte {{percent}} %',
  station: 'Station {{name}}, {{distance}} entfernt, gemessen {{time}}',
  forecastFor: 'Vorhersage für {{name}}',
  rainChance: 'Regenrisiko {{percent}} %',
  condition: {
    clear: 'Klar',
    partlyCloudy: 'Teils bewölkt',
    cloudy: 'Bewölkt',
    lightRain: 'Leichter Regen',
    showers: 'Schauer',
    rain: 'Regen',
    heavyRain: 'Starkregen',
    fog: 'Nebel',
    snow: 'Schnee',
    thunderstorm: 'Gewitter',
    hail: 'Hagel',
    frost: 'Frost',
    unknown: 'Keine Angabe',
  },
};
