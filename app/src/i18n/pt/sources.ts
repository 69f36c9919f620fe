import type { Translation } from '../translation';

export const sources: Translation['sources'] = {
  title: 'Fontes',
  introduction:
    'Cada informação no Farol indica uma destas fontes. Nenhuma delas gere ou apoia o Farol.',
  meteoAlarmNotice: 'Nota do MeteoAlarm',
  meteoAlarmDelay:
    'Os avisos podem chegar ao Farol com atraso. Os mais recentes estão em www.meteoalarm.org.',
  usage: {
    ipma: 'Avisos, tempo, perigo de incêndio e sismos',
    meteoalarm: 'Difunde os avisos do IPMA, com texto em inglês',
    anepc: 'Ocorrências e conselhos de autoproteção',
    icnf: 'Perigo de incêndio, queimas e queimadas',
    inem: 'Primeiros socorros e chamadas de emergência',
    sns: 'Conselhos de saúde e serviços de urgência',
    dgs: 'Conselhos sobre calor, fumo e monóxido de carbono',
    amn: 'Segurança no mar e na costa',
    dgt: 'Limites dos concelhos, simplificados (CC BY 4.0)',
    mobie: 'Postos de carregamento',
    dre: 'Legislação sobre incêndios rurais',
    firms: 'Calor detetado por satélite',
    nhs: 'Primeiros socorros',
    osm: 'Locais próximos e posição das localidades (ODbL)',
    ifrc: 'Recomendações de primeiros socorros',
  },
};
