import type { Translation } from '../translation';

export const notifications: Translation['notifications'] = {
  channels: {
    yellow: 'Warnstufe Gelb',
    orange: 'Warnstufe Orange',
    red: 'Warnstufe Rot und Waldbrände',
    withdrawal: 'Aufgehobene Warnungen',
    connection: 'Verbindung im Hintergrund',
  },
  service: {
    title: 'Farol läuft im Hintergrund',
    body: 'So können Mitteilungen auch bei geschlossener App ankommen.',
    switch: 'Verbunden bleiben',
    switchHint:
      'Warnt auch bei geschlossener App schnell. Zeigt eine dauerhafte Mitteilung.',
  },
  closedApp: {
    title: 'Wenn Farol geschlossen ist',
    ios: 'Auf dem iPhone kommen Mitteilungen dann spät oder gar nicht an. Öffnen Sie Farol, wenn Gefahr drohen könnte.',
    serviceOff:
      'Mitteilungen kommen 15 Minuten bis mehrere Stunden zu spät. Schalten Sie „Verbunden bleiben“ in den Einstellungen ein.',
  },
  battery: {
    title: 'Akkusparen kann Mitteilungen verzögern',
    hint: 'Akkuoptimierung für Farol ausschalten',
  },
  levels: {
    title: 'Warnstufen für Mitteilungen',
    footnote: 'Gilt für alle beobachteten Gebiete.',
  },
  quietHours: {
    title: 'Ruhezeit',
    hint: 'Nur Warnstufe Rot und Waldbrände',
    footnote:
      'Nach der Uhr dieses Telefons. Andere Warnungen kommen nach der Ruhezeit, wenn sie noch gelten.',
    startTime: 'Von',
    endTime: 'Bis',
    nextDay: '{{time}} am nächsten Tag',
    hour: 'Stunde',
    minute: 'Minute',
    sameTime: 'Beginn und Ende müssen sich unterscheiden.',
  },
  status: {
    title: 'Status der Mitteilungen',
    permission: 'Berechtigung',
    allowed: 'Erteilt',
    notAllowed: 'Nicht erteilt',
    registration: 'Registrierung',
    registered: 'Dieses Telefon ist registriert',
    notRegistered: 'Noch nicht registriert',
    lastContact: 'Letzter Kontakt zum Server',
    connected: 'Jetzt verbunden',
    never: 'Noch keiner',
  },
  test: {
    send: 'Testmitteilung senden',
    sent: 'Test gesendet. Er sollte in wenigen Sekunden ankommen.',
    failed:
      'Der Test konnte nicht gesendet werden. Prüfen Sie die Verbindung und versuchen Sie es in einer Minute erneut.',
  },
  problemTitle: 'Mitteilungen kommen nicht an',
  partialProblemTitle: 'Manche Mitteilungen kommen nicht an',
  problem: {
    permissionMissing: 'Tippen Sie, um sie zu erlauben.',
    areasMuted: 'Sie sind für alle Ihre Gebiete ausgeschaltet.',
    offline: 'Das Telefon hat keine Verbindung.',
    serverFailure:
      'Kein Kontakt zum Server. Tippen Sie für einen neuen Versuch.',
    channelBlocked: 'Eine Warnstufe ist in den Telefoneinstellungen gesperrt.',
    levelsOff:
      'Die Warnstufen Ihrer Gebiete sind in den Einstellungen ausgeschaltet.',
    noAreas: 'Sie beobachten kein Gebiet.',
  },
  reset: {
    title: 'Kennung zurücksetzen',
    hint: 'Löscht Ihre Daten vom Server',
    confirmation:
      'Dies löscht Ihre beobachteten Gebiete, Ihren Chat und alles, was der Server unter Ihrer jetzigen Kennung speichert. Mitteilungen enden, bis Sie wieder ein Gebiet beobachten. Gespeicherte Orte und Einstellungen bleiben erhalten.',
    confirm: 'Zurücksetzen',
    done: 'Sie haben eine neue Kennung',
    deletionPending:
      'Ihre alten Daten werden gelöscht, sobald Farol den Server erreicht',
  },
  appVersion: 'App-Version',
  device: 'Gerät',
  receivedAt: 'Mitteilung erhalten: {{time}}',
  privacy: {
    title: 'Datenschutz',
    hint: 'Was Farol speichert und sendet',
    identifier: {
      title: 'Kein Konto',
      text: 'Farol fragt nie nach Name, E-Mail-Adresse oder Telefonnummer. Dieses Telefon erhält eine zufällige Kennung, mit der Ihre Daten verknüpft werden. Farol enthält keine Werbung und keine eigene Nutzungsanalyse.',
    },
    position: {
      title: 'Ihr Standort',
      text: 'Ihr aktueller Standort bleibt auf diesem Telefon, außer Sie teilen ihn selbst. Ein Punkt für Brandmeldungen wird auf etwa 500 m gerundet und an den Farol-Server gesendet. Er folgt Ihnen nicht.',
    },
    server: {
      title: 'Was der Server speichert',
      text: 'Ihre beobachteten Gebiete, gespeicherten Orte samt Notizen, Sprache, Zeitzone und Mitteilungseinstellungen sowie die an Sie gesendeten Mitteilungen. Wie jeder Server sieht er Ihre Internetadresse, wenn sich die App verbindet.',
    },
    assistant: {
      title: 'Der Assistent',
      text: 'Ihre Fragen gehen mit Ihrer Gemeinde an den Farol-Server und werden dort 30 Tage lang mit den Antworten gespeichert. Der Server kann sie an ein vom Betreiber gewähltes Sprachmodell weitergeben. Lassen Sie Namen und andere persönliche Angaben weg.',
    },
    thirdParties: {
      title: 'Andere Unternehmen',
      text: 'Karten stammen von Google, das den betrachteten Ausschnitt und technische Daten dieses Telefons sieht. Routen öffnen sich in Ihrer Karten-App, die das Ziel erhält. Mitteilungen kommen direkt vom Farol-Server, ohne den Dienst eines anderen Unternehmens.',
    },
    deletion: {
      title: 'Ihre Daten löschen',
      text: '„Kennung zurücksetzen“ in den Einstellungen löscht alles, was der Server unter Ihrer Kennung speichert. Gespeicherte Orte und Einstellungen werden danach der neuen zugeordnet; löschen Sie unerwünschte Orte also zuerst. Nach einem Jahr ohne Kontakt löscht der Server Ihre Daten von selbst.',
    },
  },
  detailsUnavailable: 'Die Details konnten nicht geladen werden',
  detailsUnavailableHint:
    'Die Lage kann sich seit dieser Mitteilung geändert haben. Befolgen Sie die Anweisungen der Behörden.',
};
