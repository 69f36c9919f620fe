import type { Attribution } from '../references';

/** INEM and SNS list the operator's questions, DGS says when to hang up, and the ministry covers a call by mistake. */
export const CALL_ADVICE_ATTRIBUTION: Omit<Attribution, 'reviewedAt'> = {
  sourceIds: ['inem', 'sns', 'dgs'],
  references: [
    {
      publisher: 'Ministério da Administração Interna',
      title: 'Guia de utilização do 112',
      year: 2013,
      type: 'official',
      url: 'https://smpcloule.blogspot.com/2013/02/guia-de-utilizacao-do-112.html',
    },
    {
      publisher: 'DGS, via Notícias ao Minuto',
      title: 'Dia Europeu do 112',
      year: 2025,
      type: 'nonGovernment',
      url: 'https://noticiasaominuto.com/mundo/2725592/hoje-e-o-dia-europeu-do-112-sabe-quando-ligar-ou-que-informacoes-dar',
    },
  ],
};

/** The government's page about MAI112, the app through which deaf people reach 112. */
export const MAI112_URL =
  'https://eportugal.gov.pt/en/noticias/112-para-cidadaos-surdos';
