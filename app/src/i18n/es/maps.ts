import type { Translation } from '../translation';

export const maps: Translation['maps'] = {
  title: 'Mapa de riesgos',
  unavailable: 'Mapa no disponible',
  showMap: 'Mostrar mapa',
  showList: 'Mostrar lista',
  nearArea: 'Cerca de {{name}}',
  outsidePortugal: 'Fuera de Portugal',
  showingArea: 'Se muestra {{name}}',
  myPosition: 'Mi posición',
  goToRegion: 'Ir a una región',
  goToMyPosition: 'Ir a mi posición',
  positionUnavailable:
    'Su posición no está disponible. Compruebe que la ubicación está activada y que Farol puede usarla.',
  picker: {
    instruction: 'Toque el mapa para elegir un punto',
    chosenPoint: 'Punto elegido',
    confirm: 'Usar este punto',
    chooseByName: 'Elegir por nombre',
  },
  layer: {
    warnings: 'Avisos',
    fireRisks: 'Riesgo de incendio',
    incidents: 'Incendios e inundaciones',
    hotspots: 'Puntos de calor',
    earthquakes: 'Terremotos',
    boundaries: 'Límites municipales',
  },
  missingLayers: 'Sin datos que mostrar: {{names}}',
  staleLayers: 'Puede estar desactualizado: {{names}}',
  legend: {
    title: 'Leyenda y fuentes',
    noData: 'Sin datos',
    noWarning: 'Ninguno',
    inactiveIncident: 'En vías de control, en fase final o registro antiguo',
  },
  description: {
    warnings:
      'Avisos meteorológicos oficiales vigentes en algún momento del día elegido.',
    hotspots:
      'Calor detectado por satélite en las últimas 24 horas. Puede ser un incendio, una quema controlada o una fábrica. Los satélites pasan pocas veces al día y no detectan fuegos bajo las nubes.',
    fireRisks:
      'El nivel previsto para cada municipio del continente. No se publica para las islas.',
    incidents: 'Comunicados por protección civil, solo en el continente.',
    earthquakes:
      'Sentidos, o de magnitud 3 o más, en los últimos 30 días. Es un registro, no una alerta temprana.',
  },
  list: {
    loading: 'Cargando…',
    none: 'Sin registros',
    unavailable: 'Datos no disponibles',
  },
  earthquake: {
    magnitude: 'Magnitud {{magnitude}}',
    depth: '{{depth}} km de profundidad',
    felt: 'Sentido',
    feltWithIntensity: 'Sentido, intensidad {{intensity}}',
  },
};
