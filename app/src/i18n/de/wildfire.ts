import type { Translation } from '../translation';

export const wildfire: Translation['wildfire'] = {
  notPublished: 'Für diese Region nicht veröffentlicht',
  age: {
    minutes: 'vor {{value}} Min.',
    hours: 'vor {{value}} Std.',
    days: 'vor {{value}} Tagen',
  },
  fromPosition: '{{distance}} von Ihnen, Richtung {{direction}}',
  fromSeat: '{{distance}} von {{name}}, Richtung {{direction}}',
  risk: {
    title: 'Waldbrandgefahr',
    loading: 'Waldbrandgefahr wird geprüft…',
    classOfFive: 'Stufe {{riskClass}} von 5',
    showRules: 'Verbote ansehen',
    districtHighest: 'Höchste Stufe im Distrikt',
    unavailable: 'Waldbrandgefahr nicht verfügbar',
    unavailableHint:
      'Prüfen Sie ipma.pt, bevor Sie im Freien Feuer oder Maschinen nutzen.',
    notPublishedHint:
      'Die Daten des IPMA gelten nur für das Festland. Die Gefahr kann hier trotzdem hoch sein.',
  },
  fires: {
    title: 'Brände in der Nähe',
    loading: 'Brände werden geprüft…',
    none: 'Keine Brände gemeldet',
    aroundPosition: 'Im Umkreis von {{radius}} km um Sie',
    aroundSeat: 'Im Umkreis von {{radius}} km um {{name}}',
    staleHint: 'Seitdem kann ein Brand ausgebrochen sein.',
    changedHint: 'Die Lage kann sich seitdem geändert haben.',
    unavailable: 'Brandmeldungen nicht verfügbar',
    unavailableHint:
      'Es kann Brände geben, die Farol nicht anzeigen kann. Rufen Sie bei Rauch oder Flammen die 112 an.',
    notPublishedHint:
      'Die ANEPC meldet nur Einsätze auf dem Festland. Beachten Sie den regionalen Zivilschutz.',
  },
  incident: {
    title: 'Einsatz',
    started: 'Beginn {{age}}',
    personnelCount: 'Einsatzkräfte: {{value}}',
    stale: 'Alter Eintrag, evtl. beendet',
    distance: 'Entfernung',
    startTime: 'Beginn',
    response: 'Im Einsatz',
    personnel: 'Einsatzkräfte',
    vehicles: 'Fahrzeuge',
    aircraft: 'Luftfahrzeuge',
    pointHint:
      'Der Punkt zeigt, wo der Brand zuerst gemeldet wurde. Die Flammen können Ihnen viel näher sein.',
    loading: 'Einsatz wird geladen…',
    notListed: 'Dieser Einsatz wird nicht mehr aufgeführt',
    notListedHint:
      'Das heißt nicht, dass das Gebiet sicher ist. Folgen Sie den Anweisungen der Behörden.',
    unavailable: 'Dieser Einsatz konnte nicht geladen werden',
    unavailableHint: 'Er kann noch andauern. Rufen Sie bei Gefahr die 112 an.',
  },
  hotspots: {
    count_one: '{{count}} Hitzepunkt',
    count_other: '{{count}} Hitzepunkte',
    unconfirmed: 'Unbestätigte Satellitenmessung',
    nearest: 'Am nächsten: {{location}}',
    latest: 'Zuletzt erfasst {{age}}',
  },
};
