import type { Translation } from '../translation';

export const places: Translation['places'] = {
  categories: {
    hospital: 'Krankenhäuser',
    pharmacy: 'Apotheken',
    vet: 'Tierärzte',
    aed: 'AEDs',
    ev: 'Ladestationen',
  },
  category: {
    hospital: 'Krankenhaus',
    pharmacy: 'Apotheke',
    vet: 'Tierarzt',
    aed: 'Defibrillator (AED)',
    ev: 'Ladestation',
  },
  openNow: 'Jetzt geöffnet',
  petrolStation: 'Tankstelle',
  loading: 'Orte werden geladen…',
  notDownloaded: 'Noch nicht heruntergeladen',
  notDownloadedHint:
    'Farol braucht einmal eine Verbindung, um diese Orte zu speichern. Danach sind sie offline verfügbar. Rufen Sie im Notfall die 112 an.',
  nothingFound: 'Nichts im Umkreis von {{radiusKm}} km gefunden',
  nothingFoundHint: 'Die Quellen enthalten möglicherweise nicht jeden Ort.',
  extendSearch: 'Im Umkreis von {{radiusKm}} km suchen',
  nearestHospital: 'Nächstes Krankenhaus',
  unknownHoursHidden:
    'Orte ohne bekannte Öffnungszeiten sind ausgeblendet. Sie können geöffnet sein.',
  dutyRotaUnknown:
    'Notdienste werden nicht angezeigt. Jede Apotheke hängt sie an ihrer Tür aus.',
  holidayToday: 'Heute ist ein Feiertag. Die Zeiten können abweichen.',
  resultLimit: 'Die nächsten {{resultCount}} werden angezeigt.',
  straightLine: 'Entfernungen in Luftlinie.',
  origin: {
    position: 'In Ihrer Nähe',
    approximatePosition: 'Nahe Ihrem ungefähren Standort',
    earlierPosition: 'Nahe Ihrem letzten Standort ({{time}})',
    point: 'Nahe dem gewählten Punkt',
    municipality: 'Nahe {{name}}',
    change: 'Ändern',
    locating: 'Standort wird ermittelt…',
    prompt: 'Wählen Sie einen Ausgangspunkt',
    choose: 'Punkt wählen',
    noPosition: 'Ihr Standort ist nicht verfügbar. Wählen Sie einen Punkt.',
    marker: 'Ausgangspunkt',
  },
  advice: {
    aedTitle: 'Rufen Sie zuerst die 112 an',
    hospitalTitle: 'Zuerst {{name}} anrufen: {{number}}',
    otherLine: 'Oder {{name}} anrufen: {{number}}',
    hospital:
      'Das Gesundheitstelefon nennt Ihnen die Anlaufstelle. Bei Lebensgefahr: 112.',
    aed: 'Die Liste ist unvollständig. Fragen Sie nach einem näheren Defibrillator.',
  },
  emergencyService: {
    hospital: 'Öffentliche Notaufnahme',
    basic: 'Basis-Notaufnahme',
    healthCentre: 'Gesundheitszentrum – erst anrufen',
  },
  status: {
    open: 'Geöffnet',
    closed: 'Geschlossen',
    unknown: 'Zeiten unbekannt',
    alwaysOpen: '24 Stunden geöffnet',
    openUntil: 'Geöffnet · bis {{time}}',
    closedUntil: 'Geschlossen · öffnet {{time}}',
  },
  detail: {
    directions: 'Route',
    call: 'Anrufen',
    compass: 'Kompass',
    address: 'Adresse',
    coordinates: 'Koordinaten',
    phone: 'Telefon',
    operator: 'Betreiber',
    notListed: 'Nicht angegeben',
    hours: 'Öffnungszeiten',
    hoursHint:
      'Ortszeit. Zeiten können sich ändern; rufen Sie möglichst vorher an.',
    holiday: 'Feiertag – Zeiten können abweichen',
    emergencyListing:
      'Führt diese Notaufnahme. Kurzfristige Schließungen sind möglich.',
    removedByProvider:
      'Die Quelle führt diesen Ort nicht mehr. Er ist möglicherweise geschlossen. Dies sind Ihre gespeicherten Angaben.',
    unavailable: 'Dieser Ort ist nicht mehr verfügbar',
    emergencyHoursHint:
      'Ortszeit. Für die Notaufnahme können andere Zeiten gelten.',
  },
  aed: {
    access: 'Zugang',
    public: 'Öffentlich zugänglich',
    restricted: 'Eingeschränkt – Personal fragen',
    position: 'Standort',
    indoor: 'Im Gebäude',
    outdoor: 'Im Freien',
    level: 'Etage {{level}}',
    location: 'Wo genau',
  },
  connectors: {
    title: 'Anschlüsse',
    hint: 'Farol weiß nicht, ob ein Anschluss frei ist oder funktioniert.',
    powerUnknown: 'Leistung unbekannt',
    type: {
      type2: 'Typ 2',
      type1: 'Typ 1',
      ccs: 'CCS',
      chademo: 'CHAdeMO',
      tesla: 'Tesla',
      domestic: 'Haushaltssteckdose',
      other: 'Sonstiger',
    },
  },
  saved: {
    title: 'Gespeicherte Orte',
    empty: 'Keine gespeicherten Orte',
    emptyHint:
      'Speichern Sie Krankenhaus, Apotheke oder Tierarzt, um sie auch offline zur Hand zu haben.',
    findPlaces: 'Orte in der Nähe suchen',
    added: 'Zu Ihren gespeicherten Orten hinzugefügt.',
    limitReached:
      'Sie können bis zu {{maxCount}} Orte speichern. Löschen Sie zuerst einen.',
    deleted: '„{{name}}“ gelöscht.',
    edit: 'Bearbeiten',
    editNamed: '{{name}} bearbeiten',
    editTitle: 'Gespeicherten Ort bearbeiten',
    name: 'Name',
    note: 'Notiz',
    nameRequired: 'Geben Sie einen Namen ein.',
    tooLong:
      'Höchstens {{maxLength}} Zeichen sind möglich. Es sind {{length}}.',
  },
  expandMap: 'Große Karte',
};
