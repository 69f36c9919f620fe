import type { Translation } from '../translation';

export const wildfire: Translation['wildfire'] = {
  notPublished: 'No se publica para esta región',
  age: {
    minutes: 'hace {{value}} min',
    hours: 'hace {{value}} h',
    days: 'hace {{value}} días',
  },
  fromPosition: '{{distance}} al {{direction}} de usted',
  fromSeat: '{{distance}} al {{direction}} de {{name}}',
  risk: {
    title: 'Riesgo de incendio forestal',
    loading: 'Comprobando el riesgo de incendio…',
    classOfFive: 'Nivel {{riskClass}} de 5',
    showRules: 'Ver qué está prohibido',
    districtHighest: 'Nivel más alto del distrito',
    unavailable: 'Riesgo de incendio no disponible',
    unavailableHint:
      'Consulte ipma.pt antes de usar fuego o maquinaria al aire libre.',
    notPublishedHint:
      'Los datos del IPMA solo cubren el continente. Aun así, el riesgo aquí puede ser alto.',
  },
  fires: {
    title: 'Incendios cercanos',
    loading: 'Comprobando incendios…',
    none: 'No se han comunicado incendios',
    aroundPosition: 'A menos de {{radius}} km de usted',
    aroundSeat: 'A menos de {{radius}} km de {{name}}',
    staleHint: 'Puede haberse iniciado un incendio desde entonces.',
    changedHint: 'La situación puede haber cambiado desde entonces.',
    unavailable: 'Datos de incendios no disponibles',
    unavailableHint:
      'Puede haber incendios que Farol no puede mostrar. Si ve humo o llamas, llame al 112.',
    notPublishedHint:
      'La ANEPC solo informa del continente. Siga al servicio regional de protección civil.',
  },
  incident: {
    title: 'Incidente',
    started: 'Comenzó {{age}}',
    personnelCount: 'Efectivos: {{value}}',
    stale: 'Registro antiguo, puede haber terminado',
    distance: 'Distancia',
    startTime: 'Inicio',
    response: 'Medios desplegados',
    personnel: 'Efectivos',
    vehicles: 'Vehículos',
    aircraft: 'Medios aéreos',
    pointHint:
      'El punto indica dónde se comunicó el incendio. Las llamas pueden estar mucho más cerca de usted.',
    loading: 'Cargando el incidente…',
    notListed: 'Este incidente ya no figura en la lista',
    notListedHint:
      'Eso no significa que la zona sea segura. Siga las instrucciones de las autoridades.',
    unavailable: 'No se ha podido cargar este incidente',
    unavailableHint: 'Puede seguir activo. Si está en peligro, llame al 112.',
  },
  hotspots: {
    count_one: '{{count}} punto de calor',
    count_other: '{{count}} puntos de calor',
    unconfirmed: 'Detección por satélite sin confirmar',
    nearest: 'Más cercano: {{location}}',
    latest: 'Última detección {{age}}',
  },
};
