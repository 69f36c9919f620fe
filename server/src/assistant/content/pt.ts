import type { AnswerTexts } from './en';

export const pt: AnswerTexts = {
  emergency:
    'Isto pode ser uma emergência. Ligue já 112. Diga onde está e o que aconteceu, e não desligue.',
  possibleEmergency:
    'Não consigo avaliar a gravidade. Se alguém puder estar em perigo, muito doente ou gravemente ferido, ligue já 112. Diga onde está e o que aconteceu.',
  crisisSupport: healthLine =>
    `Não tem de enfrentar isto sem ajuda. Se puder, fique com alguém. O ${healthLine} também dá apoio psicológico, de dia e de noite.`,
  diagnosisRefusal:
    'Não posso dizer a que se deve um sintoma ou uma lesão. Isso cabe a um profissional de saúde.',
  dosingRefusal:
    'Não posso aconselhar sobre medicamentos ou doses. Pergunte a um farmacêutico ou a um médico.',
  healthLine: healthLines =>
    `Para aconselhamento de saúde, ligue para ${healthLines}.`,
  emergencyNumber:
    'Se alguém estiver em perigo, gravemente doente ou ferido, ligue 112.',
  poisonCentre: phoneLine =>
    `Para intoxicações, mordeduras e picadas, ligue para o ${phoneLine}.`,
  noGrounds: 'Não tenho fonte para isso e não vou adivinhar.',
  capabilities:
    'Pode perguntar-me sobre avisos meteorológicos, incêndios próximos, risco de incêndio e regras, o que fazer perante um perigo, primeiros socorros ou para que número ligar. Se alguém estiver em perigo, ligue 112.',
  noAssurance: 'Não posso dar garantias. Isto é o que dizem as fontes.',
  reminder: 'Siga sempre as indicações das autoridades.',
  areaUnknown:
    'Não sei a que zona se refere. Indique um concelho na sua pergunta.',
  dateUnsupported:
    'Não consigo consultar uma data, apenas hoje, amanhã ou um dia da semana. Esta resposta pode referir-se a outro dia.',
  itemMissing:
    'A informação anexada já não consta da lista. Pode haver outros avisos em vigor.',
  originalLanguage: text => `Idioma original: «${text}»`,
  outdated: 'Esta informação pode estar desatualizada.',
  levelsHeading: 'Níveis de aviso:',
  tsunamiWarnings:
    'O Farol não recebe alertas de tsunami, por isso não sei se há algum. Consulte ipma.pt e siga as sirenes e as mensagens oficiais.',
  warningsHeading: areaName => `Avisos para ${areaName}:`,
  warningActive: endTime => `Em vigor até ${endTime}.`,
  warningUpcoming: timeRange => `Previsto para ${timeRange}.`,
  noWarnings: areaName =>
    `Até agora não foi emitido nenhum aviso para ${areaName}. Isso pode mudar.`,
  warningsUncertain: areaName =>
    `Não tenho uma lista completa e atual dos avisos para ${areaName}. Consulte ipma.pt.`,
  forecast: (locationName, day, temperatures) =>
    `Previsão para ${locationName}, ${day}: ${temperatures}.`,
  forecastUnavailable: (areaName, day) =>
    `Não tenho a previsão para ${areaName} (${day}).`,
  rainProbability: percentage => `Probabilidade de chuva: ${percentage}.`,
  firesHeading: areaName => `Incêndios registados na zona de ${areaName}:`,
  moreFires: count => `E mais ${count}.`,
  incidentStart: startTime => `Alerta: ${startTime}.`,
  incidentUncertain:
    'Esta informação não está atualizada e a situação pode ter mudado.',
  noFires: (areaName, radius) =>
    `Não há incêndios registados em ${areaName} nem a menos de ${radius} do centro. Um incêndio recente pode ainda não constar.`,
  firesUncertain: areaName =>
    `Não tenho uma lista atual dos incêndios para ${areaName}.`,
  firesNotPublished: areaName =>
    `As ocorrências de incêndio não são publicadas para ${areaName}.`,
  hotspots: detectionTime =>
    `Um satélite detetou calor nas proximidades, a última vez ${detectionTime}. Não é um incêndio confirmado.`,
  reportFire: 'Se vir fumo ou chamas, afaste-se e ligue 112.',
  fireRisk: (areaName, day, className) =>
    `Risco de incêndio em ${areaName}, ${day}: ${className}.`,
  districtFireRisk: 'É a classe mais alta do distrito.',
  fireRiskUnavailable: (areaName, day) =>
    `Não tenho o risco de incêndio para ${areaName} (${day}).`,
  fireRiskNotPublished: areaName =>
    `O risco de incêndio não é publicado para ${areaName}. Pergunte à câmara municipal antes de fazer fogo ou usar máquinas.`,
  fireRulesHeading: 'A lei com este risco:',
  strictFireRulesHeading: 'A lei com risco muito elevado e máximo:',
  earthquakesHeading: 'Últimos sismos sentidos ou de magnitude 3 ou mais:',
  magnitude: magnitude => `magnitude ${magnitude}`,
  distanceFrom: (distance, areaName) => `a ${distance} de ${areaName}`,
  earthquakeFelt: 'sentido',
  noEarthquakes: areaName =>
    `Não consta nenhum sismo sentido ou de magnitude 3 ou mais na região de ${areaName} nos últimos 30 dias.`,
  earthquakeDelay:
    'Um sismo recente pode ainda não constar. É um registo, não um alerta precoce.',
  earthquakesUncertain:
    'Não tenho uma lista atual dos sismos. Consulte ipma.pt.',
  call112If: 'Ligue 112 se:',
  selectVariant:
    'O tratamento depende do animal. Diga-me qual foi, ou escolha-o no tema de primeiros socorros.',
  topicReferral: title =>
    `Primeiros socorros enquanto a ajuda não chega: ${title}.`,
  relatedTopic: (title: string): string =>
    `Primeiros socorros relacionados: ${title}.`,
  nearbyPlaces:
    'O separador Perto mostra hospitais, farmácias, veterinários, desfibrilhadores e postos de carregamento por distância, mesmo sem ligação.',
};
