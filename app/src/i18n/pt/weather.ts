import type { Translation } from '../translation';

export const weather: Translation['weather'] = {
  title: 'Tempo',
  loading: 'A carregar o tempo…',
  unavailable: 'Tempo atual indisponível',
  unavailableHint: 'O Farol não tem medições recentes de uma estação próxima.',
  wind: 'Vento {{speed}} km/h',
  humidity: 'Humidade {{percent}}%',
  station: 'Estação {{name}}, a {{distance}}, medição: {{time}}',
  forecastFor: 'Previsão: {{name}}',
  rainChance: '{{percent}}% prob. de chuva',
  condition: {
    clear: 'Céu limpo',
    partlyCloudy: 'Parcialmente nublado',
    cloudy: 'Nublado',
    lightRain: 'Chuva fraca',
    showers: 'Aguaceiros',
    rain: 'Chuva',
    heavyRain: 'Chuva forte',
    fog: 'Nevoeiro',
    snow: 'Neve',
    thunderstorm: 'Trovoada',
    hail: 'Granizo',
    frost: 'Geada',
    unknown: 'Sem descrição',
  },
};
