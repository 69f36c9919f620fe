import { z } from 'zod';

export const sourceIdSchema = z.enum([
  'ipma',
  'meteoalarm',
  'anepc',
  'icnf',
  'inem',
  'sns',
  'dgs',
  'amn',
  'dgt',
  'mobie',
  'dre',
  'firms',
  'nhs',
  'osm',
  'ifrc',
]);
export type SourceId = z.infer<typeof sourceIdSchema>;
export type SourceType = 'official' | 'nonGovernment';

export interface Source {
  id: SourceId;
  name: string;
  fullName: string;
  type: SourceType;
  url: string;
}

const SOURCES: Record<SourceId, Omit<Source, 'id'>> = {
  ipma: {
    name: 'IPMA',
    fullName: 'Instituto Português do Mar e da Atmosfera',
    type: 'official',
    url: 'https://www.ipma.pt',
  },
  meteoalarm: {
    name: 'MeteoAlarm',
    fullName: 'EUMETNET – MeteoAlarm',
    type: 'official',
    url: 'https://www.meteoalarm.org',
  },
  anepc: {
    name: 'ANEPC',
    fullName: 'Autoridade Nacional de Emergência e Proteção Civil',
    type: 'official',
    url: 'https://prociv.gov.pt',
  },
  icnf: {
    name: 'ICNF',
    fullName: 'Instituto da Conservação da Natureza e das Florestas',
    type: 'official',
    url: 'https://www.icnf.pt',
  },
  inem: {
    name: 'INEM',
    fullName: 'Instituto Nacional de Emergência Médica',
    type: 'official',
    url: 'https://www.inem.pt',
  },
  sns: {
    name: 'SNS',
    fullName: 'Serviço Nacional de Saúde',
    type: 'official',
    url: 'https://www.sns24.gov.pt',
  },
  dgs: {
    name: 'DGS',
    fullName: 'Direção-Geral da Saúde',
    type: 'official',
    url: 'https://www.dgs.pt',
  },
  amn: {
    name: 'AMN',
    fullName: 'Autoridade Marítima Nacional',
    type: 'official',
    url: 'https://www.amn.pt',
  },
  dgt: {
    name: 'DGT',
    fullName: 'Direção-Geral do Território',
    type: 'official',
    url: 'https://www.dgterritorio.gov.pt',
  },
  mobie: {
    name: 'MOBI.E',
    fullName: 'MOBI.E – Rede de Mobilidade Elétrica',
    type: 'official',
    url: 'https://www.mobie.pt',
  },
  dre: {
    name: 'Diário da República',
    fullName: 'Diário da República Eletrónico',
    type: 'official',
    url: 'https://diariodarepublica.pt',
  },
  firms: {
    name: 'NASA FIRMS',
    fullName: 'Fire Information for Resource Management System',
    type: 'official',
    url: 'https://firms.modaps.eosdis.nasa.gov',
  },
  nhs: {
    name: 'NHS',
    fullName: 'National Health Service (UK)',
    type: 'official',
    url: 'https://www.nhs.uk',
  },
  osm: {
    name: 'OpenStreetMap',
    fullName: '© OpenStreetMap contributors',
    type: 'nonGovernment',
    url: 'https://www.openstreetmap.org/copyright',
  },
  ifrc: {
    name: 'IFRC',
    fullName:
      'International Federation of Red Cross and Red Crescent Societies',
    type: 'nonGovernment',
    url: 'https://www.ifrc.org',
  },
};

export function getSource(id: SourceId): Source {
  return { id, ...SOURCES[id] };
}

export function listSources(): Source[] {
  return sourceIdSchema.options.map(getSource);
}
