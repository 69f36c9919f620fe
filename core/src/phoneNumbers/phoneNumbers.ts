import type { Region } from '../areas/districts';

export interface PhoneLine {
  /** The service's own name, which is not translated. */
  name: string;
  /** Digits only, for the dialler. */
  phoneNumber: string;
  /** Grouped as the service publishes it. */
  displayNumber: string;
  /** False if no source confirms that the line is still in service. Such a line is never offered alone. */
  isConfirmed: boolean;
}

function createPhoneLine(name: string, displayNumber: string): PhoneLine {
  return {
    name,
    phoneNumber: displayNumber.replace(/ /g, ''),
    displayNumber,
    isConfirmed: true,
  };
}

export const EMERGENCY_NUMBER = '112';

export const POISON_CENTRE_LINE = createPhoneLine('CIAV', '800 250 250');

export const SOCIAL_EMERGENCY_LINE = createPhoneLine('LNES', '144');

/** Takes requests to burn on the mainland. Only undated municipal pages list it; the town hall is the alternative. */
export const BURNING_PERMIT_LINE: PhoneLine = {
  ...createPhoneLine('SOS Ambiente e Território', '808 200 520'),
  isConfirmed: false,
};

export const NATIONAL_HEALTH_LINE = createPhoneLine('SNS 24', '808 24 24 24');

const AZORES_HEALTH_LINE = createPhoneLine(
  'Linha Saúde Açores',
  '808 24 60 24',
);

// It opened in 2020 as a COVID-19 line, and the latest listing found is from 2024.
const MADEIRA_HEALTH_LINE: PhoneLine = {
  ...createPhoneLine('SRS 24 Madeira', '800 24 24 20'),
  isConfirmed: false,
};

const HEALTH_LINES: Record<Region, PhoneLine[]> = {
  mainland: [NATIONAL_HEALTH_LINE],
  azores: [AZORES_HEALTH_LINE],
  madeira: [MADEIRA_HEALTH_LINE, NATIONAL_HEALTH_LINE],
};

/**
 * Returns the non-emergency health lines of `region`, or of every region if it is null.
 * Callers must offer all of them, because Madeira's own line is unconfirmed.
 */
export function listHealthLines(region: Region | null): PhoneLine[] {
  return region === null
    ? [NATIONAL_HEALTH_LINE, AZORES_HEALTH_LINE, MADEIRA_HEALTH_LINE]
    : HEALTH_LINES[region];
}
