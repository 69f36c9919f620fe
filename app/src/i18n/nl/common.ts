import type { Translation } from '../translation';

export const common: Translation['common'] = {
  call112: 'Bel 112',
  back: 'Terug',
  close: 'Sluiten',
  cancel: 'Annuleren',
  continue: 'Doorgaan',
  save: 'Opslaan',
  delete: 'Verwijderen',
  discardTitle: 'Wijzigingen verwerpen?',
  discard: 'Verwerpen',
  keepEditing: 'Verder bewerken',
  undo: 'Ongedaan maken',
  retry: 'Opnieuw proberen',
  refresh: 'Vernieuwen',
  speak: 'Voorlezen',
  stop: 'Stoppen',
  clearSearch: 'Zoekopdracht wissen',
  source: 'Bron',
  sourceType: {
    official: 'Officieel',
    nonGovernment: 'Niet-gouvernementeel',
  },
  originalLanguage: 'Oorspronkelijke taal',
  offlineDataFrom: 'Offline – gegevens van {{time}}',
  offlineNoData: 'Offline – geen gegevens opgeslagen',
  dataFrom: 'Gegevens van {{time}}',
  serverNotResponding: 'De Farol-server reageert niet.',
  mayBeOutdated: 'De gegevens kunnen verouderd zijn.',
  checkReminder:
    'Controleer bij elk bericht altijd de bron, het gebied en de tijd.',
  disclaimer:
    'Farol is onafhankelijk. Het is geen overheidsdienst en vertegenwoordigt geen overheid. Het vervangt geen hulpdiensten, medisch advies of aanwijzingen van de autoriteiten.',
  dialFailed:
    'Dit apparaat kan niet bellen. Bel {{phoneNumber}} met een telefoon.',
  openFailed: 'Geen enkele app op dit apparaat kan dit openen.',
  saveFailed:
    'Uw wijzigingen konden niet worden opgeslagen. Maak ruimte vrij, anders gaan ze verloren als Farol sluit.',
  allowLocationInSettings: 'Locatie toestaan in instellingen',
  speechFailure: {
    voiceMissing:
      'Deze telefoon heeft geen stem voor deze taal. U kunt er een toevoegen bij de instellingen voor tekst-naar-spraak.',
    engineFailed:
      'Voorlezen werkt nu niet op deze telefoon. Lees de tekst op het scherm.',
  },
  crashTitle: 'Dit scherm werkt niet meer',
  crashMessage: 'U kunt nog steeds 112 bellen.',
};
