import type { Translation } from '../translation';

export const saved: Translation['saved'] = {
  watchedAreas: 'Beobachtete Gebiete',
  emptyTitle: 'Noch kein Gebiet beobachtet',
  emptyMessage:
    'Beobachten Sie ein Gebiet, um von Warnungen und Waldbränden zu erfahren.',
  watchArea: '{{name}} beobachten',
  offerMessage: 'Mitteilungen bei Unwetter und Bränden.',
  positionNote:
    'Für Brandmeldungen wird Ihr Standort einmal gesendet, auf etwa 500 m gerundet.',
  chooseAnotherArea: 'Anderes Gebiet wählen',
  addArea: 'Gebiet hinzufügen',
  addResult: {
    added: 'Sie beobachten jetzt {{name}}',
    duplicate: 'Sie beobachten {{name}} bereits',
    limitReached:
      'Sie können bis zu {{maxCount}} Gebiete beobachten. Löschen Sie eines, um {{name}} hinzuzufügen.',
  },
  deleteArea: 'Dieses Gebiet löschen',
  deleted: 'Gelöscht: {{name}}',
  notSynchronized: 'Noch nicht synchronisiert',
  pendingChanges:
    'Ihre Änderungen sind auf dem Telefon gespeichert. Für Mitteilungen gelten sie, sobald Farol den Server erreicht.',
  notify: 'Mitteilungen erhalten',
  notificationsOff: 'Aus',
  preferences: 'Name und Mitteilungen',
  editArea: '{{name}} bearbeiten',
  moreWarnings: '+{{warningCount}} weitere',
  name: 'Name',
  rename: 'Umbenennen',
  nameHint: 'Zum Beispiel Zuhause oder Arbeit',
  invalidName: 'Geben Sie einen Namen mit 1 bis {{maxLength}} Zeichen ein.',
  minLevel: {
    yellow: 'Gelb, Orange und Rot',
    orange: 'Orange und Rot',
    red: 'Nur Rot',
  },
  levelsOffInSettings:
    'In den Einstellungen für alle Gebiete ausgeschaltet: {{levelNames}}',
  fire: {
    title: 'Waldbrände',
    wholeMunicipality: 'Brände in der ganzen Gemeinde',
    wholeDistrict: 'Brände im ganzen Distrikt',
    radius: 'Brände im Umkreis von {{radiusKm}} km',
    off: 'Keine Brandmeldungen',
    footnote:
      'Aktive Waldbrände laut Zivilschutz (ANEPC). Diese Meldungen kommen auch während der Ruhezeit.',
    notPublished:
      'Für diese Region werden keine Waldbrände veröffentlicht. Farol kann sie daher nicht melden.',
    point: 'Gemessen ab',
    pointDescription: 'Punkt {{distance}} vom Zentrum von {{name}}',
    choosePoint: 'Punkt für Brandmeldungen',
    pointNote:
      'Wählen Sie den Punkt, ab dem gemessen wird, etwa Ihr Zuhause. Er wird vor dem Senden an den Farol-Server auf etwa 500 m gerundet und folgt Ihnen nicht.',
    chooseOnMap: 'Auf der Karte wählen',
    pointFailure: {
      denied:
        'Farol darf Ihren Standort nicht verwenden. Wählen Sie den Punkt auf der Karte.',
      imprecise:
        'Ihr genauer Standort wurde nicht gefunden. Wählen Sie den Punkt auf der Karte.',
      outsideArea:
        'Dieser Punkt liegt zu weit von {{name}} entfernt. Wählen Sie auf der Karte einen in diesem Gebiet.',
    },
  },
};
