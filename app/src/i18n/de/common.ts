import type { Translation } from '../translation';

export const common: Translation['common'] = {
  call112: '112 anrufen',
  back: 'Zurück',
  close: 'Schließen',
  cancel: 'Abbrechen',
  continue: 'Weiter',
  save: 'Speichern',
  delete: 'Löschen',
  discardTitle: 'Änderungen verwerfen?',
  discard: 'Verwerfen',
  keepEditing: 'Weiter bearbeiten',
  undo: 'Rückgängig',
  retry: 'Erneut versuchen',
  refresh: 'Aktualisieren',
  speak: 'Vorlesen',
  stop: 'Stopp',
  clearSearch: 'Suche löschen',
  source: 'Quelle',
  sourceType: {
    official: 'Amtlich',
    nonGovernment: 'Nichtstaatlich',
  },
  originalLanguage: 'Originalsprache',
  offlineDataFrom: 'Offline – Daten von {{time}}',
  offlineNoData: 'Offline – keine Daten gespeichert',
  dataFrom: 'Daten von {{time}}',
  serverNotResponding: 'Der Farol-Server antwortet nicht.',
  mayBeOutdated: 'Die Daten können veraltet sein.',
  checkReminder: 'Prüfen Sie bei jeder Meldung Quelle, Gebiet und Zeit.',
  disclaimer:
    'Farol ist unabhängig, kein staatlicher Dienst und vertritt keine Behörde. Die App ersetzt weder Rettungsdienste noch ärztlichen Rat oder Anweisungen der Behörden.',
  dialFailed:
    'Dieses Gerät kann nicht telefonieren. Wählen Sie {{phoneNumber}} auf einem Telefon.',
  openFailed: 'Keine App auf diesem Gerät kann das öffnen.',
  saveFailed:
    'Ihre Änderungen konnten nicht gespeichert werden. Geben Sie Speicher frei, sonst gehen sie beim Schließen von Farol verloren.',
  allowLocationInSettings: 'Standort in Einstellungen erlauben',
  speechFailure: {
    voiceMissing:
      'Auf diesem Telefon fehlt eine Stimme für diese Sprache. Sie können sie in den Einstellungen der Sprachausgabe hinzufügen.',
    engineFailed:
      'Die Sprachausgabe funktioniert gerade nicht. Bitte lesen Sie den Text auf dem Bildschirm.',
  },
  crashTitle: 'Diese Seite funktioniert gerade nicht',
  crashMessage: 'Sie können weiterhin die 112 anrufen.',
};
