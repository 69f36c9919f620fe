import type { Localized } from '@farol/core';

export interface Phrases {
  sourceLabel: string;
  followAuthorities: string;
  withdrawalTitle: string;
  /** Must not say or imply that the area is safe. */
  withdrawalStatement: string;
  wildfireStatement: string;
  wildfireStartLabel: string;
  testTitle: string;
  testBody: string;
}

export const PHRASES: Localized<Phrases> = {
  pt: {
    sourceLabel: 'Fonte:',
    followAuthorities: 'Siga as indicações das autoridades.',
    withdrawalTitle: 'Aviso retirado',
    withdrawalStatement: 'Este aviso deixou de estar publicado.',
    wildfireStatement: 'Incêndio ativo numa zona que acompanha ou perto dela.',
    wildfireStartLabel: 'Alerta:',
    testTitle: 'Notificação de teste',
    testBody:
      'Isto é apenas um teste. As notificações do Farol chegam a este telemóvel.',
  },
  en: {
    sourceLabel: 'Source:',
    followAuthorities: 'Follow the instructions of the authorities.',
    withdrawalTitle: 'Warning withdrawn',
    withdrawalStatement: 'This warning is no longer published.',
    wildfireStatement: 'Active fire in or near an area that you watch.',
    wildfireStartLabel: 'Reported:',
    testTitle: 'Test notification',
    testBody: 'This is only a test. Notifications from Farol reach this phone.',
  },
  nl: {
    sourceLabel: 'Bron:',
    followAuthorities: 'Volg de aanwijzingen van de autoriteiten.',
    withdrawalTitle: 'Waarschuwing ingetrokken',
    withdrawalStatement: 'Deze waarschuwing wordt niet meer gepubliceerd.',
    wildfireStatement: 'Actieve brand in of bij een gebied dat u volgt.',
    wildfireStartLabel: 'Gemeld:',
    testTitle: 'Testmelding',
    testBody:
      'Dit is slechts een test. Meldingen van Farol komen aan op deze telefoon.',
  },
  de: {
    sourceLabel: 'Quelle:',
    followAuthorities: 'Befolgen Sie die Anweisungen der Behörden.',
    withdrawalTitle: 'Warnung zurückgezogen',
    withdrawalStatement: 'Diese Warnung wird nicht mehr veröffentlicht.',
    wildfireStatement:
      'Aktiver Brand in oder nahe einem Gebiet, das Sie beobachten.',
    wildfireStartLabel: 'Gemeldet:',
    testTitle: 'Testbenachrichtigung',
    testBody:
      'Dies ist nur ein Test. Benachrichtigungen von Farol erreichen dieses Telefon.',
  },
  fr: {
    sourceLabel: 'Source\u00a0:',
    followAuthorities: 'Suivez les consignes des autorités.',
    withdrawalTitle: 'Vigilance retirée',
    withdrawalStatement: 'Cette vigilance n’est plus publiée.',
    wildfireStatement:
      'Feu actif dans une zone que vous suivez ou à proximité.',
    wildfireStartLabel: 'Signalé\u00a0:',
    testTitle: 'Notification de test',
    testBody:
      'Ceci n’est qu’un test. Les notifications de Farol arrivent sur ce téléphone.',
  },
  es: {
    sourceLabel: 'Fuente:',
    followAuthorities: 'Siga las indicaciones de las autoridades.',
    withdrawalTitle: 'Aviso retirado',
    withdrawalStatement: 'Este aviso ya no está publicado.',
    wildfireStatement:
      'Incendio activo en una zona que usted sigue o cerca de ella.',
    wildfireStartLabel: 'Notificado:',
    testTitle: 'Notificación de prueba',
    testBody:
      'Esto es solo una prueba. Las notificaciones de Farol llegan a este teléfono.',
  },
};
