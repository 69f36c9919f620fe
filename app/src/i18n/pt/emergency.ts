import type { Translation } from '../translation';

export const emergency: Translation['emergency'] = {
  title: 'Emergência',
  callHint:
    'O 112 é gratuito, de dia e de noite, e não precisa de dados móveis.',
  firstAid: 'Primeiros socorros',
  firstAidHint: 'O que fazer até chegar ajuda',
  position: {
    title: 'A sua posição',
    latitude: 'Latitude',
    longitude: 'Longitude',
    municipality: 'Concelho',
    municipalityUnknown: 'Desconhecido. Dê as coordenadas ao operador.',
    accuracy: 'Precisão de {{distance}}',
    measuredNow: 'Agora mesmo',
    stale:
      'Esta posição não é atual. Se entretanto se deslocou, diga-o ao operador.',
    approximate:
      'Esta posição é apenas aproximada. Diga-o ao operador e descreva o que vê à sua volta.',
    update: 'Atualizar posição',
    locating: 'A procurar a sua posição…',
    noFix: 'Não foi possível obter a sua posição',
    notPermitted: 'O Farol não tem acesso à sua localização',
    describeInstead:
      'Diga ao operador a rua ou a estrada e qualquer ponto de referência que veja.',
    show: 'Mostrar a minha posição',
  },
  share: {
    position: 'Partilhar a minha posição',
    safe: 'Estou em segurança',
    hint: 'A mensagem vai para quem escolher. Não vai para o 112.',
    safeMessage: 'Estou em segurança ({{time}}).',
    positionHeading: 'A minha posição ({{time}}):',
  },
  operator: {
    title: 'O que o operador vai perguntar',
    location: 'Onde está exatamente? Indique pontos de referência.',
    phoneNumber: 'De que número está a ligar?',
    event: 'O que aconteceu?',
    casualties:
      'Quantas pessoas precisam de ajuda? Indique o sexo e a idade aparente.',
    symptoms: 'De que se queixam e o que observa?',
    dangers: 'Há outro perigo, como gás ou fogo?',
    stayOnLine:
      'Desligue só quando lhe disserem. Se ligou por engano, fique em linha e diga-o.',
  },
  phrases: {
    title: 'Frases úteis',
    hint: 'Se não conseguir falar, toque numa frase para alguém perto de si a ouvir.',
    position: 'As minhas coordenadas, algarismo a algarismo',
  },
  lines: {
    title: 'Outros números',
    purpose: {
      health: 'Aconselhamento de saúde, se não for uma emergência',
      poison: 'Centro de Informação Antivenenos',
      social:
        'Emergência social: sem-abrigo, violência doméstica, crianças em risco',
      burningPermit: 'Pedidos e dúvidas sobre queimas e queimadas',
    },
    unconfirmed: 'Esta linha pode já não estar ativa.',
    englishOption: 'Para inglês, marque 9.',
    footnote:
      'Se não conseguir ligar para um número, use um telefone português. Numa emergência, ligue 112.',
  },
  deaf: {
    title: 'Surdez ou dificuldade auditiva? Use a MAI112',
    message:
      'Esta aplicação oficial e gratuita contacta o 112 por texto, ou por vídeo em Língua Gestual Portuguesa. Precisa de internet.',
  },
};
