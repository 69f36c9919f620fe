export type Tone =
  | 'primary'
  | 'neutral'
  | 'green'
  | 'yellow'
  | 'orange'
  | 'red'
  | 'purple';

export interface ToneColors {
  /** For edges, dots and map fills. Not for text. */
  accent: string;
  /** A pale background. */
  tint: string;
  /** Has a contrast of 4.5:1 or more on `tint`, on cards and on the background. */
  text: string;
}

export interface Colors {
  primary: string;
  onPrimary: string;
  brand: string;
  onBrand: string;
  onBrandSecondary: string;
  brandOverlay: string;
  emergency: string;
  background: string;
  card: string;
  text: string;
  textSecondary: string;
  border: string;
  /** Outline of an input or a switch, with a contrast of 3:1 or more. */
  controlBorder: string;
  scrim: string;
  tones: Record<Tone, ToneColors>;
}

const sharedColors = {
  brand: '#1E3A8A',
  onBrand: '#FFFFFF',
  onBrandSecondary: '#DBEAFE',
  brandOverlay: '#36509A',
  emergency: '#DC2626',
  scrim: 'rgba(2, 6, 23, 0.6)',
};

export const lightColors: Colors = {
  ...sharedColors,
  primary: '#2563EB',
  onPrimary: '#FFFFFF',
  background: '#F8FAFC',
  card: '#FFFFFF',
  text: '#0F172A',
  textSecondary: '#64748B',
  border: '#E2E8F0',
  controlBorder: '#8391A7',
  tones: {
    primary: { accent: '#2563EB', tint: '#E6EFFE', text: '#1D4ED8' },
    neutral: { accent: '#94A3B8', tint: '#E9EEF5', text: '#334155' },
    green: { accent: '#10B981', tint: '#D9F8E8', text: '#065F46' },
    yellow: { accent: '#EAB308', tint: '#FEF6C7', text: '#713F12' },
    orange: { accent: '#F97316', tint: '#FFEAD5', text: '#9A3412' },
    red: { accent: '#DC2626', tint: '#FEE2E2', text: '#991B1B' },
    purple: { accent: '#7C3AED', tint: '#EDE9FE', text: '#5B21B6' },
  },
};

export const darkColors: Colors = {
  ...sharedColors,
  primary: '#60A5FA',
  onPrimary: '#0F172A',
  background: '#0F172A',
  card: '#1E293B',
  text: '#F8FAFC',
  textSecondary: '#CBD5E1',
  border: '#334155',
  controlBorder: '#718096',
  tones: {
    primary: { accent: '#60A5FA', tint: '#1C335E', text: '#BFDBFE' },
    neutral: { accent: '#94A3B8', tint: '#2C394F', text: '#E2E8F0' },
    green: { accent: '#10B981', tint: '#10403A', text: '#A7F3D0' },
    yellow: { accent: '#EAB308', tint: '#473C14', text: '#FDE68A' },
    orange: { accent: '#F97316', tint: '#522F18', text: '#FED7AA' },
    red: { accent: '#DC2626', tint: '#581F27', text: '#FECACA' },
    purple: { accent: '#A78BFA', tint: '#372A63', text: '#DDD6FE' },
  },
};
