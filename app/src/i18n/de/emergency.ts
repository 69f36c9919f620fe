import type { Translation } from '../translation';

export const emergency: Translation['emergency'] = {
  title: 'Notfall',
  callHint:
    'Die 112 ist kostenlos, Tag und Nacht, und braucht keine mobilen Daten.',
  firstAid: 'Erste Hilfe',
  firstAidHint: 'Was zu tun ist, bis Hilfe kommt',
  position: {
    title: 'Ihr Standort',
    latitude: 'Breitengrad',
    longitude: 'Längengrad',
    municipality: 'Gemeinde',
    municipalityUnknown:
      'Unbekannt. Nennen Sie der Leitstelle die Koordinaten.',
    accuracy: 'Auf {{distance}} genau',
    measuredNow: 'Gerade eben',
    stale:
      'Dieser Standort ist nicht aktuell. Wenn Sie inzwischen woanders sind, sagen Sie es der Leitstelle.',
    approximate:
      'Dieser Standort ist nur ungefähr. Sagen Sie das der Leitstelle und beschreiben Sie Ihre Umgebung.',
    update: 'Standort aktualisieren',
    locating: 'Standort wird gesucht…',
    noFix: 'Ihr Standort wurde nicht gefunden',
    notPermitted: 'Farol hat keinen Zugriff auf Ihren Standort',
    describeInstead:
      'Nennen Sie der Leitstelle die Straße und jeden Orientierungspunkt, den Sie sehen.',
    show: 'Meinen Standort anzeigen',
  },
  share: {
    position: 'Meinen Standort teilen',
    safe: 'Ich bin in Sicherheit',
    hint: 'Sie wählen, wer die Nachricht erhält. Sie geht nicht an die 112.',
    safeMessage: 'Ich bin in Sicherheit ({{time}}).',
    positionHeading: 'Mein Standort ({{time}}):',
  },
  operator: {
    title: 'Was die Leitstelle fragt',
    location: 'Wo genau sind Sie? Nennen Sie Orientierungspunkte.',
    phoneNumber: 'Von welcher Nummer rufen Sie an?',
    event: 'Was ist passiert?',
    casualties:
      'Wie viele Menschen brauchen Hilfe? Nennen Sie Geschlecht und ungefähres Alter.',
    symptoms: 'Welche Beschwerden haben sie, und was sehen Sie?',
    dangers: 'Gibt es weitere Gefahren wie Gas oder Feuer?',
    stayOnLine:
      'Legen Sie erst auf, wenn man es Ihnen sagt. Haben Sie versehentlich angerufen, bleiben Sie dran und sagen Sie es.',
  },
  phrases: {
    title: 'Auf Portugiesisch sagen',
    hint: 'Die Leitstelle spricht vielleicht nicht Ihre Sprache. Tippen Sie auf einen Satz, um ihn zu hören. Sprechen Sie ihn nach oder zeigen Sie ihn jemandem in der Nähe.',
    position: 'Meine Koordinaten, Ziffer für Ziffer',
  },
  lines: {
    title: 'Weitere Nummern',
    purpose: {
      health: 'Gesundheitsberatung, wenn es kein Notfall ist',
      poison: 'Giftnotruf',
      social:
        'Soziale Notlage: Obdachlosigkeit, häusliche Gewalt, gefährdete Kinder',
      burningPermit: 'Anträge und Fragen zum Verbrennen',
    },
    unconfirmed: 'Diese Nummer ist vielleicht nicht mehr in Betrieb.',
    englishOption: 'Für Englisch die 9 drücken.',
    footnote:
      'Kommt keine Verbindung zustande, benutzen Sie ein portugiesisches Telefon. Rufen Sie im Notfall die 112 an.',
  },
  deaf: {
    title: 'Gehörlos oder schwerhörig? Nutzen Sie MAI112',
    message:
      'Diese kostenlose amtliche App erreicht die 112 per Text oder per Video in Portugiesischer Gebärdensprache. Sie braucht Internet.',
  },
};
