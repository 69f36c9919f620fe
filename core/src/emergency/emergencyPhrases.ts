import type { Coordinates } from '../geo/coordinates';
import type { Language } from '../languages';
import { LANGUAGE_PHRASE, PHRASES } from './content/phrases';
import { formatCoordinates } from './formatCoordinates';

export interface EmergencyPhrase {
  portuguese: string;
  /** Null if the app language is Portuguese. */
  translation: string | null;
}

export function listEmergencyPhrases(language: Language): EmergencyPhrase[] {
  return language === 'pt'
    ? PHRASES.map(({ pt }) => ({ portuguese: pt, translation: null }))
    : [LANGUAGE_PHRASE, ...PHRASES].map(phrase => ({
        portuguese: phrase.pt,
        translation: phrase[language],
      }));
}

const PORTUGUESE_WORDS_BY_CHARACTER: Record<string, string> = {
  0: 'zero',
  1: 'um',
  2: 'dois',
  3: 'três',
  4: 'quatro',
  5: 'cinco',
  6: 'seis',
  7: 'sete',
  8: 'oito',
  9: 'nove',
  '.': 'vírgula',
  '°': 'graus',
  N: 'norte',
  S: 'sul',
  E: 'leste',
  W: 'oeste',
};

function spellInPortuguese(coordinateText: string): string {
  return [...coordinateText]
    .flatMap(character => PORTUGUESE_WORDS_BY_CHARACTER[character] ?? [])
    .join(' ');
}

/** Spells each digit, so that a visitor can read it aloud and a speech engine drops no leading zero. */
export function spellCoordinatesInPortuguese(coordinates: Coordinates): string {
  const { latitude, longitude } = formatCoordinates(coordinates);
  return [
    `Latitude: ${spellInPortuguese(latitude)}.`,
    `Longitude: ${spellInPortuguese(longitude)}.`,
  ].join('\n');
}
