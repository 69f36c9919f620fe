import type { Translation } from '../translation';

export const compass: Translation['compass'] = {
  title: 'Kompass',
  findingNorth: 'Norden wird gesucht…',
  heading: 'Richtung: {{direction}}',
  degrees_one: '{{count}} Grad',
  degrees_other: '{{count}} Grad',
  distance: '{{distance}} Luftlinie',
  speak: 'Ansagen',
  speakHint: 'Alle 10 Sekunden und wenn Sie sich drehen',
  unavailable: 'Kompass nicht verfügbar',
  unavailableMessage:
    'Dieses Gerät hat keinen funktionierenden Magnetsensor. Farol kann trotzdem Richtung und Entfernung zu einem Ort angeben.',
  hint: {
    calibrate: {
      title: 'Der Kompass zeigt möglicherweise falsch',
      message:
        'Halten Sie Abstand zu Metall und Magneten und bewegen Sie das Telefon in Form einer Acht.',
    },
    holdFlat: {
      title: 'Halten Sie das Telefon waagerecht',
      message: 'Der Bildschirm zeigt nach oben, die Oberkante nach vorn.',
    },
  },
  instruction: {
    left: 'Nach links drehen',
    right: 'Nach rechts drehen',
    ahead: 'Geradeaus',
    arrived: 'Sie sind fast da',
    imprecise: 'Ihr Standort ist zu ungenau',
    unknown: 'Ziel',
  },
  chooseDestination: 'Auf einen Ort zeigen',
  chooseDestinationHint: 'Richtung und Entfernung',
  changeDestination: 'Ziel ändern',
  clearDestination: 'Ziel entfernen',
  noSavedPlaces:
    'Sie haben keine gespeicherten Orte. Suchen Sie einen Ort in der Nähe, öffnen Sie ihn und wählen Sie Kompass.',
  findNearby: 'Ort in der Nähe suchen',
  locationRequired:
    'Farol braucht Ihren Standort, um Richtung und Entfernung anzugeben.',
  noFix:
    'Noch kein Standort. Prüfen Sie, ob die Ortung eingeschaltet ist, und gehen Sie ins Freie, wenn das sicher ist.',
  positionDetails: 'Ihr Standort: {{time}} · ±{{accuracy}}',
  footnote:
    'Richtungen beziehen sich auf geografisch Nord. Die Luftlinie ist nicht immer ein sicherer Weg.',
};
