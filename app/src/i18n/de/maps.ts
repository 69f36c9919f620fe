import type { Translation } from '../translation';

export const maps: Translation['maps'] = {
  title: 'Risikokarte',
  unavailable: 'Karte nicht verfügbar',
  showMap: 'Karte anzeigen',
  showList: 'Liste anzeigen',
  nearArea: 'Nahe {{name}}',
  outsidePortugal: 'Außerhalb Portugals',
  showingArea: 'Angezeigt: {{name}}',
  myPosition: 'Mein Standort',
  goToRegion: 'Region anzeigen',
  goToMyPosition: 'Zu meinem Standort',
  positionUnavailable:
    'Ihr Standort ist nicht verfügbar. Prüfen Sie, ob die Ortung aktiv ist und Farol sie nutzen darf.',
  picker: {
    instruction: 'Tippen Sie auf einen Punkt der Karte',
    chosenPoint: 'Gewählter Punkt',
    confirm: 'Diesen Punkt verwenden',
    chooseByName: 'Nach Namen wählen',
  },
  layer: {
    warnings: 'Warnungen',
    fireRisks: 'Brandgefahr',
    incidents: 'Brände und Hochwasser',
    hotspots: 'Hitzepunkte',
    earthquakes: 'Erdbeben',
    boundaries: 'Gemeindegrenzen',
  },
  missingLayers: 'Nicht angezeigt, keine Daten: {{names}}',
  staleLayers: 'Möglicherweise veraltet: {{names}}',
  legend: {
    title: 'Legende und Quellen',
    noData: 'Keine Daten',
    noWarning: 'Keine',
    inactiveIncident:
      'Fast unter Kontrolle, in der Endphase oder alter Eintrag',
  },
  description: {
    warnings:
      'Amtliche Wetterwarnungen, die am gewählten Tag zumindest zeitweise gelten.',
    hotspots:
      'Hitze, die ein Satellit in den letzten 24 Stunden erfasst hat. Es kann ein Waldbrand, ein kontrolliertes Feuer oder eine Fabrik sein. Satelliten messen nur wenige Male am Tag und übersehen Brände unter Wolken.',
    fireRisks:
      'Die vorhergesagte Stufe jeder Gemeinde auf dem Festland. Für die Inseln wird keine veröffentlicht.',
    incidents: 'Vom Zivilschutz gemeldet, nur auf dem Festland.',
    earthquakes:
      'Gespürt oder ab Magnitude 3, in den letzten 30 Tagen. Dies ist eine Aufzeichnung, keine Frühwarnung.',
  },
  list: {
    loading: 'Wird geladen…',
    none: 'Nichts gemeldet',
    unavailable: 'Daten nicht verfügbar',
  },
  earthquake: {
    magnitude: 'Magnitude {{magnitude}}',
    depth: '{{depth}} km tief',
    felt: 'Gespürt',
    feltWithIntensity: 'Gespürt, Intensität {{intensity}}',
  },
};
