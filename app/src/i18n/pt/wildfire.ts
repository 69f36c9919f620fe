import type { Translation } from '../translation';

export const wildfire: Translation['wildfire'] = {
  notPublished: 'Não publicado para esta região',
  age: {
    minutes: 'há {{value}} min',
    hours: 'há {{value}} h',
    days: 'há {{value}} dias',
  },
  fromPosition: '{{distance}} a {{direction}} de si',
  fromSeat: '{{distance}} a {{direction}} de {{name}}',
  risk: {
    title: 'Perigo de incêndio rural',
    loading: 'A verificar o perigo de incêndio…',
    classOfFive: 'Classe {{riskClass}} de 5',
    showRules: 'Ver o que é proibido',
    districtHighest: 'Classe mais alta do distrito',
    unavailable: 'Perigo de incêndio indisponível',
    unavailableHint:
      'Consulte ipma.pt antes de usar fogo ou máquinas ao ar livre.',
    notPublishedHint:
      'Os dados do IPMA cobrem apenas o continente. Ainda assim, o perigo aqui pode ser elevado.',
  },
  fires: {
    title: 'Incêndios por perto',
    loading: 'A verificar incêndios…',
    none: 'Sem incêndios registados',
    aroundPosition: 'Até {{radius}} km de si',
    aroundSeat: 'Até {{radius}} km de {{name}}',
    staleHint: 'Pode ter começado um incêndio entretanto.',
    changedHint: 'A situação pode ter mudado entretanto.',
    unavailable: 'Ocorrências de incêndio indisponíveis',
    unavailableHint:
      'Pode haver incêndios que o Farol não consegue mostrar. Se vir fumo ou chamas, ligue 112.',
    notPublishedHint:
      'A ANEPC só publica ocorrências do continente. Siga o serviço regional de proteção civil.',
  },
  incident: {
    title: 'Ocorrência',
    started: 'Começou {{age}}',
    personnelCount: 'Operacionais: {{value}}',
    stale: 'Registo antigo, pode ter terminado',
    distance: 'Distância',
    startTime: 'Início',
    response: 'Meios no terreno',
    personnel: 'Operacionais',
    vehicles: 'Veículos',
    aircraft: 'Meios aéreos',
    pointHint:
      'O ponto indica onde o incêndio foi comunicado. As chamas podem estar muito mais perto de si.',
    loading: 'A carregar a ocorrência…',
    notListed: 'Esta ocorrência já não consta da lista',
    notListedHint:
      'Isso não significa que a zona seja segura. Siga as indicações das autoridades.',
    unavailable: 'Não foi possível carregar esta ocorrência',
    unavailableHint: 'Pode continuar ativa. Se estiver em perigo, ligue 112.',
  },
  hotspots: {
    count_one: '{{count}} ponto de calor',
    count_other: '{{count}} pontos de calor',
    unconfirmed: 'Deteção por satélite não confirmada',
    nearest: 'Mais próximo: {{location}}',
    latest: 'Última deteção {{age}}',
  },
};
