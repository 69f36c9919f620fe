import type { Translation } from '../translation';

export const saved: Translation['saved'] = {
  watchedAreas: 'Zonas acompanhadas',
  emptyTitle: 'Ainda não acompanha nenhuma zona',
  emptyMessage:
    'Acompanhe uma zona para receber notificações de avisos e incêndios.',
  watchArea: 'Acompanhar {{name}}',
  offerMessage: 'Alertas de avisos e incêndios.',
  positionNote:
    'Para os alertas de incêndio, envia a sua posição uma vez, arredondada a cerca de 500 m.',
  chooseAnotherArea: 'Escolher outra zona',
  addArea: 'Adicionar zona',
  addResult: {
    added: 'Passou a acompanhar {{name}}',
    duplicate: 'Já acompanha {{name}}',
    limitReached:
      'Pode acompanhar até {{maxCount}} zonas. Elimine uma para adicionar {{name}}.',
  },
  deleteArea: 'Eliminar esta zona',
  deleted: 'Zona eliminada: {{name}}',
  notSynchronized: 'Por sincronizar',
  pendingChanges:
    'As alterações estão guardadas neste telemóvel. Aplicam-se aos alertas quando o Farol contactar o servidor.',
  notify: 'Receber notificações',
  notificationsOff: 'Desligado',
  preferences: 'Nome e alertas',
  editArea: 'Editar {{name}}',
  moreWarnings: 'mais {{warningCount}}',
  name: 'Nome',
  rename: 'Mudar o nome',
  nameHint: 'Por exemplo, Casa ou Trabalho',
  invalidName: 'Escreva um nome com 1 a {{maxLength}} caracteres.',
  minLevel: {
    yellow: 'Amarelo, laranja e vermelho',
    orange: 'Laranja e vermelho',
    red: 'Só vermelho',
  },
  levelsOffInSettings:
    'Desligado para todas as zonas nas Definições: {{levelNames}}',
  fire: {
    title: 'Incêndios',
    wholeMunicipality: 'Incêndios em todo o concelho',
    wholeDistrict: 'Incêndios em todo o distrito',
    radius: 'Incêndios até {{radiusKm}} km',
    off: 'Sem alertas de incêndio',
    footnote:
      'Incêndios ativos comunicados pela Proteção Civil (ANEPC). Estes alertas chegam também nas horas de silêncio.',
    notPublished:
      'Os incêndios não são publicados para esta região, por isso o Farol não os pode notificar.',
    point: 'Medido a partir de',
    pointDescription: 'Um ponto a {{distance}} do centro ({{name}})',
    choosePoint: 'Ponto para alertas de incêndio',
    pointNote:
      'Escolha o ponto a partir do qual medir, como a sua casa. É arredondado a cerca de 500 m antes de ser enviado ao servidor do Farol e não acompanha as suas deslocações.',
    chooseOnMap: 'Escolher no mapa',
    pointFailure: {
      denied:
        'O Farol não tem acesso à sua localização. Escolha o ponto no mapa.',
      imprecise:
        'Não foi possível obter a sua posição exata. Escolha o ponto no mapa.',
      outsideArea:
        'Esse ponto fica demasiado longe desta zona ({{name}}). Escolha outro no mapa.',
    },
  },
};
