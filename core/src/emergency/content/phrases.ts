import type { Localized } from '../../languages';

/** Model-written. The Portuguese has no word whose form depends on the speaker's gender. */
export const PHRASES: Localized[] = [
  {
    pt: 'Preciso de uma ambulância.',
    en: 'I need an ambulance.',
    nl: 'Ik heb een ambulance nodig.',
    de: 'Ich brauche einen Krankenwagen.',
    fr: 'J’ai besoin d’une ambulance.',
    es: 'Necesito una ambulancia.',
  },
  {
    pt: 'Preciso da polícia.',
    en: 'I need the police.',
    nl: 'Ik heb de politie nodig.',
    de: 'Ich brauche die Polizei.',
    fr: 'J’ai besoin de la police.',
    es: 'Necesito a la policía.',
  },
  {
    pt: 'Há um incêndio.',
    en: 'There is a fire.',
    nl: 'Er is brand.',
    de: 'Es brennt.',
    fr: 'Il y a un incendie.',
    es: 'Hay un incendio.',
  },
  {
    pt: 'Houve um acidente.',
    en: 'There has been an accident.',
    nl: 'Er is een ongeluk gebeurd.',
    de: 'Es gab einen Unfall.',
    fr: 'Il y a eu un accident.',
    es: 'Ha habido un accidente.',
  },
  {
    pt: 'Uma pessoa está inconsciente.',
    en: 'Someone is unconscious.',
    nl: 'Iemand is bewusteloos.',
    de: 'Eine Person ist bewusstlos.',
    fr: 'Une personne est inconsciente.',
    es: 'Una persona está inconsciente.',
  },
  {
    pt: 'Uma pessoa não está a respirar.',
    en: 'Someone is not breathing.',
    nl: 'Iemand ademt niet.',
    de: 'Eine Person atmet nicht.',
    fr: 'Une personne ne respire pas.',
    es: 'Una persona no respira.',
  },
  {
    pt: 'Alguém se está a afogar.',
    en: 'Someone is drowning.',
    nl: 'Iemand is aan het verdrinken.',
    de: 'Eine Person ertrinkt.',
    fr: 'Une personne se noie.',
    es: 'Una persona se está ahogando.',
  },
];

export const LANGUAGE_PHRASE: Localized = {
  pt: 'Não falo português. Fala inglês?',
  en: 'I don’t speak Portuguese. Do you speak English?',
  nl: 'Ik spreek geen Portugees. Spreekt u Engels?',
  de: 'Ich spreche kein Portugiesisch. Sprechen Sie Englisch?',
  fr: 'Je ne parle pas portugais. Parlez-vous anglais ?',
  es: 'No hablo portugués. ¿Habla inglés?',
};
