export const maps = {
  title: 'Risk map',
  unavailable: 'Map unavailable',
  showMap: 'Show map',
  showList: 'Show list',
  nearArea: 'Near {{name}}',
  outsidePortugal: 'Outside Portugal',
  showingArea: 'Showing {{name}}',
  myPosition: 'My position',
  goToRegion: 'Go to a region',
  goToMyPosition: 'Go to my position',
  positionUnavailable:
    'Your position is not available. Check that location is on and that Farol may use it.',
  picker: {
    instruction: 'Tap the map to choose a point',
    chosenPoint: 'Chosen point',
    confirm: 'Use this point',
    chooseByName: 'Choose by name',
  },
  layer: {
    warnings: 'Warnings',
    fireRisks: 'Fire risk',
    incidents: 'Fires and floods',
    hotspots: 'Hotspots',
    earthquakes: 'Earthquakes',
    boundaries: 'Municipal boundaries',
  },
  missingLayers: 'Not shown, no data: {{names}}',
  staleLayers: 'May be outdated: {{names}}',
  legend: {
    title: 'Legend and sources',
    noData: 'No data',
    noWarning: 'None',
    inactiveIncident: 'Being brought under control, ending or an old entry',
  },
  description: {
    warnings:
      'Official weather warnings in force at any time on the chosen day.',
    hotspots:
      'Heat seen by a satellite in the last 24 hours. It can be a wildfire, a controlled burn or a factory. Satellites pass only a few times a day and miss fires under cloud.',
    fireRisks:
      'The forecast class of each mainland municipality. None is published for the islands.',
    incidents: 'Reported by civil protection, on the mainland only.',
    earthquakes:
      'Felt, or of magnitude 3 or more, in the last 30 days. This is a record, not an early warning.',
  },
  list: {
    loading: 'Loading…',
    none: 'None reported',
    unavailable: 'Data unavailable',
  },
  earthquake: {
    magnitude: 'Magnitude {{magnitude}}',
    depth: '{{depth}} km deep',
    felt: 'Felt',
    feltWithIntensity: 'Felt, intensity {{intensity}}',
  },
};
