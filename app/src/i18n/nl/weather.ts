import type { Translation } from '../translation';

export const weather: Translation['weather'] = {
  title: 'Weer',
  loading: 'Het weer ophalen…',
  unavailable: 'Actueel weer niet beschikbaar',
  unavailableHint:
    'Farol heeft geen recente meting van een station in de buurt.',
  wind: 'Wind {{speed}} km/u',
  humidity: 'Vochtigheid {{percent}}%',
  station: 'Station {{name}}, op {{distance}}, gemeten {{time}}',
  forecastFor: 'Verwachting voor {{name}}',
  rainChance: '{{percent}}% kans op regen',
  condition: {
    clear: 'Onbewolkt',
    partlyCloudy: 'Half bewolkt',
    cloudy: 'Bewolkt',
    lightRain: 'Lichte regen',
    showers: 'Buien',
    rain: 'Regen',
    heavyRain: 'Zware regen',
    fog: 'Mist',
    snow: 'Sneeuw',
    thunderstorm: 'Onweer',
    hail: 'Hagel',
    frost: 'Vorst',
    unknown: 'Geen omschrijving',
  },
};
