import type { Translation } from '../translation';

export const weather: Translation['weather'] = {
  title: 'El tiempo',
  loading: 'Cargando el tiempo…',
  unavailable: 'Tiempo actual no disponible',
  unavailableHint:
    'Farol no tiene mediciones recientes de una estación cercana.',
  wind: 'Viento {{speed}} km/h',
  humidity: 'Humedad {{percent}} %',
  station: 'Estación {{name}}, a {{distance}}, medición: {{time}}',
  forecastFor: 'Previsión para {{name}}',
  rainChance: '{{percent}} % prob. de lluvia',
  condition: {
    clear: 'Despejado',
    partlyCloudy: 'Parcialmente nuboso',
    cloudy: 'Nuboso',
    lightRain: 'Lluvia débil',
    showers: 'Chubascos',
    rain: 'Lluvia',
    heavyRain: 'Lluvia fuerte',
    fog: 'Niebla',
    snow: 'Nieve',
    thunderstorm: 'Tormentas',
    hail: 'Granizo',
    frost: 'Heladas',
    unknown: 'Sin descripción',
  },
};
