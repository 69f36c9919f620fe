import type { Translation } from '../translation';

export const notifications: Translation['notifications'] = {
  channels: {
    yellow: 'Avisos amarelos',
    orange: 'Avisos laranja',
    red: 'Avisos vermelhos e incêndios',
    withdrawal: 'Avisos retirados',
    connection: 'Ligação em segundo plano',
  },
  service: {
    title: 'O Farol está ativo em segundo plano',
    body: 'Assim, os alertas podem chegar com a aplicação fechada.',
    switch: 'Manter a ligação',
    switchHint:
      'Para alertas rápidos com o Farol fechado. Mostra uma notificação permanente.',
  },
  closedApp: {
    title: 'Com o Farol fechado',
    ios: 'No iPhone, os alertas chegam tarde ou não chegam. Abra o Farol sempre que possa haver perigo.',
    serviceOff:
      'Os alertas podem atrasar-se de 15 minutos a várias horas. Ative «Manter a ligação» nas Definições.',
  },
  battery: {
    title: 'A poupança de bateria pode atrasar os alertas',
    hint: 'Desative a otimização da bateria para o Farol',
  },
  levels: {
    title: 'Níveis a notificar',
    footnote: 'Aplica-se a todas as zonas acompanhadas.',
  },
  quietHours: {
    title: 'Horas de silêncio',
    hint: 'Só avisos vermelhos e incêndios',
    footnote:
      'Pela hora deste telemóvel. Os outros avisos chegam no fim das horas de silêncio, se ainda forem válidos.',
    startTime: 'Início',
    endTime: 'Fim',
    nextDay: '{{time}} do dia seguinte',
    hour: 'Hora',
    minute: 'Minuto',
    sameTime: 'O início e o fim têm de ser diferentes.',
  },
  status: {
    title: 'Estado dos alertas',
    permission: 'Permissão',
    allowed: 'Concedida',
    notAllowed: 'Não concedida',
    registration: 'Registo',
    registered: 'Este telemóvel está registado',
    notRegistered: 'Ainda não registado',
    lastContact: 'Último contacto com o servidor',
    connected: 'Ligado agora',
    never: 'Ainda nenhum',
  },
  test: {
    send: 'Enviar notificação de teste',
    sent: 'Teste enviado. Deve chegar dentro de segundos.',
    failed:
      'Não foi possível enviar o teste. Verifique a ligação e tente de novo daqui a um minuto.',
  },
  problemTitle: 'Não é possível receber alertas',
  partialProblemTitle: 'Não é possível receber alguns alertas',
  problem: {
    permissionMissing: 'Toque para permitir notificações.',
    areasMuted: 'As notificações estão desligadas em todas as suas zonas.',
    offline: 'Este telemóvel não tem ligação.',
    serverFailure: 'Sem contacto com o servidor. Toque para tentar de novo.',
    channelBlocked: 'Há um nível bloqueado nas definições do telemóvel.',
    levelsOff:
      'Os níveis usados pelas suas zonas estão desligados nas Definições.',
    noAreas: 'Não acompanha nenhuma zona.',
  },
  reset: {
    title: 'Repor identificador',
    hint: 'Apaga os seus dados do servidor',
    confirmation:
      'Isto apaga as zonas acompanhadas, a conversa e tudo o que o servidor guarda com o identificador atual. Os alertas param até voltar a acompanhar uma zona. Os locais guardados e as definições mantêm-se.',
    confirm: 'Repor',
    done: 'Tem um novo identificador',
    deletionPending:
      'Os dados antigos serão apagados quando o Farol contactar o servidor',
  },
  appVersion: 'Versão da aplicação',
  device: 'Dispositivo',
  receivedAt: 'Notificação recebida: {{time}}',
  privacy: {
    title: 'Privacidade',
    hint: 'O que o Farol guarda e envia',
    identifier: {
      title: 'Sem conta',
      text: 'O Farol nunca pede o seu nome, e-mail ou número de telefone. Dá a este telemóvel um identificador aleatório e associa-lhe os seus dados. Não tem publicidade nem recolhe estatísticas de utilização.',
    },
    position: {
      title: 'A sua posição',
      text: 'A sua posição em tempo real fica neste telemóvel, a menos que a partilhe. Se definir um ponto para alertas de incêndio, este é arredondado a cerca de 500 m e enviado ao servidor do Farol. Não acompanha as suas deslocações.',
    },
    server: {
      title: 'O que o servidor guarda',
      text: 'As zonas que acompanha, os locais guardados e as suas notas, o idioma, o fuso horário, as definições de alertas e as notificações que lhe foram enviadas. Como qualquer servidor, vê o seu endereço de Internet quando a aplicação se liga.',
    },
    assistant: {
      title: 'O assistente',
      text: 'As suas perguntas seguem para o servidor do Farol com o seu concelho e ficam lá guardadas com as respostas durante 30 dias. O servidor pode passá-las a um modelo de linguagem escolhido por quem o gere. Não inclua nomes nem outros dados pessoais.',
    },
    thirdParties: {
      title: 'Outras empresas',
      text: 'Os mapas são da Google, que vê a zona que consulta e dados técnicos deste telemóvel. As direções abrem na sua aplicação de mapas, que recebe o destino. As notificações vêm diretamente do servidor do Farol, sem serviços de outras empresas.',
    },
    deletion: {
      title: 'Apagar os seus dados',
      text: '«Repor identificador», nas Definições, apaga tudo o que o servidor guarda com o seu identificador. Os locais guardados e as definições passam para o novo, por isso elimine antes os locais que quiser remover. Ao fim de um ano sem contacto, o servidor apaga os seus dados.',
    },
  },
  detailsUnavailable: 'Não foi possível carregar os detalhes',
  detailsUnavailableHint:
    'A situação pode ter mudado desde esta notificação. Siga as indicações das autoridades.',
};
