import type { Localized } from '@farol/core';
import { de } from './content/de';
import { en, type AnswerTexts } from './content/en';
import { es } from './content/es';
import { fr } from './content/fr';
import { nl } from './content/nl';
import { pt } from './content/pt';

export const ANSWER_TEXTS: Localized<AnswerTexts> = { pt, en, nl, de, fr, es };
