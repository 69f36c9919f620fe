import type { Translation } from '../translation';

export const maps: Translation['maps'] = {
  title: 'Mapa de risco',
  unavailable: 'Mapa indisponível',
  showMap: 'Mostrar mapa',
  showList: 'Mostrar lista',
  nearArea: 'Perto de {{name}}',
  outsidePortugal: 'Fora de Portugal',
  showingArea: 'A mostrar {{name}}',
  myPosition: 'A minha posição',
  goToRegion: 'Ir para uma região',
  goToMyPosition: 'Ir para a minha posição',
  positionUnavailable:
    'A sua posição não está disponível. Confirme que a localização está ligada e que o Farol a pode usar.',
  picker: {
    instruction: 'Toque no mapa para escolher um ponto',
    chosenPoint: 'Ponto escolhido',
    confirm: 'Usar este ponto',
    chooseByName: 'Escolher pelo nome',
  },
  layer: {
    warnings: 'Avisos',
    fireRisks: 'Perigo de incêndio',
    incidents: 'Incêndios e cheias',
    hotspots: 'Pontos de calor',
    earthquakes: 'Sismos',
    boundaries: 'Limites dos concelhos',
  },
  missingLayers: 'Sem dados para mostrar: {{names}}',
  staleLayers: 'Pode estar desatualizado: {{names}}',
  legend: {
    title: 'Legenda e fontes',
    noData: 'Sem dados',
    noWarning: 'Nenhum',
    inactiveIncident: 'Em resolução, em conclusão ou registo antigo',
  },
  description: {
    warnings:
      'Avisos meteorológicos oficiais em vigor em algum momento do dia escolhido.',
    hotspots:
      'Calor detetado por satélite nas últimas 24 horas. Pode ser um incêndio, uma queima ou uma fábrica. Os satélites passam poucas vezes por dia e não detetam fogos sob as nuvens.',
    fireRisks:
      'A classe prevista para cada concelho do continente. Não é publicada para as ilhas.',
    incidents: 'Ocorrências da proteção civil, apenas no continente.',
    earthquakes:
      'Sentidos, ou de magnitude 3 ou mais, nos últimos 30 dias. É um registo, não um alerta precoce.',
  },
  list: {
    loading: 'A carregar…',
    none: 'Sem registos',
    unavailable: 'Dados indisponíveis',
  },
  earthquake: {
    magnitude: 'Magnitude {{magnitude}}',
    depth: '{{depth}} km de profundidade',
    felt: 'Sentido',
    feltWithIntensity: 'Sentido, intensidade {{intensity}}',
  },
};
