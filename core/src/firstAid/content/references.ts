import type { Reference } from '../../references';

function createRcukReference(chapter: string): Reference {
  return {
    publisher: 'Resuscitation Council UK',
    title: `${chapter} Guidelines, based on ERC 2025`,
    year: 2025,
    type: 'nonGovernment',
    url: 'https://www.resus.org.uk',
  };
}

export const RCUK_FIRST_AID = createRcukReference('First Aid');
export const RCUK_ADULT = createRcukReference('Adult Basic Life Support');
export const RCUK_PAEDIATRIC = createRcukReference('Paediatric Life Support');

export const MSD_AIRWAY: Reference = {
  publisher: 'MSD Manual',
  title: 'Opening an Airway in an Adult or Child',
  year: null,
  type: 'nonGovernment',
  url: 'https://www.msdmanuals.com/en-in/home/multimedia/figure/opening-an-airway-in-an-adult-or-child',
};

export const MSD_CHOKING: Reference = {
  publisher: 'MSD Manual',
  title: 'Compressões abdominais e golpes nas costas',
  year: 2025,
  type: 'nonGovernment',
  url: 'https://www.msdmanuals.com/pt/profissional/medicina-de-cuidados-cr%C3%ADticos/como-fazer-procedimentos-b%C3%A1sicos-para-as-vias-respirat%C3%B3rias/compress%C3%B5es-abdominais-e-golpes-nas-costas-em-adultos-ou-crian%C3%A7as-conscientes-em-caso-de-engasgo',
};

export const ANAPHYLAXIS_UK: Reference = {
  publisher: 'Anaphylaxis UK',
  title: 'What to do in an emergency',
  year: null,
  type: 'nonGovernment',
  url: 'https://anaphylaxis.org.uk/what-to-do-in-an-emergency',
};

export const SPAIC_STINGS: Reference = {
  publisher: 'SPAIC, via AHBVA',
  title: 'Picada da vespa asiática',
  year: null,
  type: 'nonGovernment',
  url: 'https://www.ahbva.pt/noticias-noticias/como-reagir-a-picada-da-vespa-asiatica.html/',
};

export const ST_JOHN_FRACTURES: Reference = {
  publisher: 'St John Ambulance',
  title: 'Broken bones and fractures',
  year: null,
  type: 'nonGovernment',
  url: 'https://www.sja.org.uk/get-advice/first-aid-advice/bones-and-muscle-injuries/broken-bones-and-fractures/',
};

export const ST_JOHN_STROKE: Reference = {
  publisher: 'St John Ambulance, via Patient',
  title: 'Dealing with a stroke',
  year: null,
  type: 'nonGovernment',
  url: 'https://patient.info/in/health/dealing-with-a-stroke',
};

export const NIDIRECT_FRACTURES: Reference = {
  publisher: 'nidirect',
  title: 'Broken bones',
  year: null,
  type: 'official',
  url: 'https://nidirect.gov.uk/conditions/broken-bones-fractures',
};

export const EPILEPSIA_PT: Reference = {
  publisher: 'epilepsia.pt',
  title: 'O que fazer perante uma crise epilética',
  year: null,
  type: 'nonGovernment',
  url: 'https://epilepsia.pt/o-que-fazer-perante-uma-crise-epiletica',
};

export const SAPO_BURNS: Reference = {
  publisher: 'SAPO Lifestyle',
  title: 'Bolhas e queimaduras',
  year: 2020,
  type: 'nonGovernment',
  url: 'https://lifestyle.sapo.pt/saude/saude-e-medicina/artigos/bolhas-e-queimaduras',
};

export const SAPO_HEAT_STROKE: Reference = {
  publisher: 'SAPO Lifestyle',
  title: 'O que é um golpe de calor',
  year: null,
  type: 'nonGovernment',
  url: 'https://lifestyle.sapo.pt/saude/noticias-saude/artigos/o-que-e-um-golpe-de-calor-posso-ser-atingido',
};

export const INFORMATION_NOW_BURNS: Reference = {
  publisher: 'InformationNOW',
  title: 'Burns and scalds',
  year: null,
  type: 'nonGovernment',
  url: 'https://www.informationnow.org.uk/article/burns-and-scalds/',
};

export const LISBON_CATERPILLAR: Reference = {
  publisher: 'Câmara Municipal de Lisboa, via Notícias ao Minuto',
  title: 'Lagarta do pinheiro',
  year: null,
  type: 'official',
  url: 'https://noticiasaominuto.com/pais/2486520/lagarta-do-pinheiro-em-fase-de-procissao-eis-os-cuidados-a-ter',
};

export const STUDYLIB_TICK_FEVER: Reference = {
  publisher: 'Studylib',
  title: 'Febre da carraça',
  year: null,
  type: 'nonGovernment',
  url: 'https://studylibpt.com/doc/926080/febre-da-carra%C3%A7a',
};

export const DGAV_RABIES: Reference = {
  publisher: 'DGAV',
  title: 'Dia Mundial Contra a Raiva',
  year: 2022,
  type: 'official',
  url: 'https://www.dgav.pt/destaques/noticias/dia-mundial-contra-a-raiva-2022/',
};

export const SOL_HEART_ATTACK: Reference = {
  publisher: 'Sol',
  title: 'Maioria das pessoas em situação cardíaca grave não chama o INEM',
  year: 2022,
  type: 'nonGovernment',
  url: 'https://sol.sapo.pt/artigo/781951/maioria-das-pessoas-em-situacao-cardiaca-grave-nao-chama-o-inem',
};

export const RED_CROSS_CHEST_THRUSTS: Reference = {
  publisher: 'American Red Cross, via Sharecare',
  title: 'Clearing the airway of a large or pregnant person',
  year: null,
  type: 'nonGovernment',
  url: 'https://sharecare.com/health/first-aid-for-choking/clear-airway-large-pregnant-choking',
};

export const PROTRAININGS_TOURNIQUET: Reference = {
  publisher: 'ProTrainings',
  title: 'Improvised tourniquets',
  year: null,
  type: 'nonGovernment',
  url: 'https://firstaidshow.com/improvised-tourniquets',
};

export const ST_JOHN_SPINAL_INJURY: Reference = {
  publisher: 'St John Ambulance',
  title: 'Recovery position for spinal injury',
  year: null,
  type: 'nonGovernment',
  url: 'https://www.sja.org.uk/get-advice/first-aid-advice/bones-and-muscle-injuries/recovery-position-for-spinal-injury/',
};

export const PUBMED_COLD_WATER_IMMERSION: Reference = {
  publisher: 'PubMed Central',
  title: 'Cold-water immersion for exertional heat stroke',
  year: null,
  type: 'nonGovernment',
  url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC4639891/table/i1062-6050-50-9-986-t04',
};

export const SHARECARE_HYPOTHERMIA: Reference = {
  publisher: 'Sharecare',
  title: 'What is the first aid treatment for hypothermia?',
  year: null,
  type: 'nonGovernment',
  url: 'https://www.sharecare.com/health/first-aid-for-natural-exposures/what-first-aid-treatment-hypothermia',
};

export const NHS_CHEMICAL_BURNS: Reference = {
  publisher: 'NHS, via ITV News',
  title: 'How to treat acid burns',
  year: 2018,
  type: 'nonGovernment',
  url: 'https://itv.com/news/london/2018-07-20/how-to-treat-acid-burns-and-advice-on-what-to-do-if-you-witness-or-are-involved-in-an-acid-attack',
};

export const BAT_CONSERVATION_TRUST: Reference = {
  publisher: 'Bat Conservation Trust',
  title: 'I think I’ve been bitten by a bat',
  year: null,
  type: 'nonGovernment',
  url: 'https://www.bats.org.uk/advice/i-think-ive-been-bitten-by-a-bat',
};
