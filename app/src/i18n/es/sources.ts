import type { Translation } from '../translation';

export const sources: Translation['sources'] = {
  title: 'Fuentes',
  introduction:
    'Cada información de Farol indica una de estas fuentes. Ninguna gestiona ni respalda Farol.',
  meteoAlarmNotice: 'Nota de MeteoAlarm',
  meteoAlarmDelay:
    'Los avisos pueden llegar a Farol con retraso. Los más recientes están en www.meteoalarm.org.',
  usage: {
    ipma: 'Avisos, tiempo, riesgo de incendio y terremotos',
    meteoalarm: 'Difunde los avisos del IPMA, con texto en inglés',
    anepc: 'Incidentes y consejos de autoprotección',
    icnf: 'Peligro de incendio y permisos de quema',
    inem: 'Primeros auxilios y llamadas de emergencia',
    sns: 'Consejos de salud y servicios de urgencias',
    dgs: 'Consejos sobre calor, humo y monóxido de carbono',
    amn: 'Seguridad en el mar y en la costa',
    dgt: 'Límites municipales, simplificados (CC BY 4.0)',
    mobie: 'Puntos de recarga',
    dre: 'La ley de incendios rurales',
    firms: 'Calor detectado por satélite',
    nhs: 'Primeros auxilios',
    osm: 'Lugares cercanos y posición de las localidades (ODbL)',
    ifrc: 'Directrices de primeros auxilios',
  },
};
