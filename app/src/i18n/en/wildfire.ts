export const wildfire = {
  notPublished: 'Not published for this region',
  age: {
    minutes: '{{value}} min ago',
    hours: '{{value}} h ago',
    days: '{{value}} days ago',
  },
  fromPosition: '{{distance}} {{direction}} of you',
  fromSeat: '{{distance}} {{direction}} of {{name}}',
  risk: {
    title: 'Wildfire risk',
    loading: 'Checking the wildfire risk…',
    classOfFive: 'Class {{riskClass}} of 5',
    showRules: 'See what is forbidden',
    districtHighest: 'Highest class in the district',
    unavailable: 'Wildfire risk unavailable',
    unavailableHint: 'Check ipma.pt before using fire or machinery outdoors.',
    notPublishedHint:
      'IPMA’s data covers only the mainland. The risk here can still be high.',
  },
  fires: {
    title: 'Fires nearby',
    loading: 'Checking for fires…',
    none: 'No fires reported',
    aroundPosition: 'Within {{radius}} km of you',
    aroundSeat: 'Within {{radius}} km of {{name}}',
    staleHint: 'A fire may have started since then.',
    changedHint: 'The situation may have changed since then.',
    unavailable: 'Fire reports unavailable',
    unavailableHint:
      'There may be fires that Farol cannot show. If you see smoke or flames, call 112.',
    notPublishedHint:
      'ANEPC reports only on the mainland. Follow the regional civil protection service.',
  },
  incident: {
    title: 'Incident',
    started: 'Started {{age}}',
    personnelCount: 'Responders: {{value}}',
    stale: 'Old entry, may have ended',
    distance: 'Distance',
    startTime: 'Started',
    response: 'Response',
    personnel: 'Responders',
    vehicles: 'Vehicles',
    aircraft: 'Aircraft',
    pointHint:
      'The point is where the fire was first reported. The flames may be much closer to you.',
    loading: 'Loading the incident…',
    notListed: 'This incident is no longer listed',
    notListedHint:
      'That does not mean that the area is safe. Follow the instructions of the authorities.',
    unavailable: 'This incident could not be loaded',
    unavailableHint: 'It may still be active. If you are in danger, call 112.',
  },
  hotspots: {
    count_one: '{{count}} hotspot',
    count_other: '{{count}} hotspots',
    unconfirmed: 'Unconfirmed satellite detection',
    nearest: 'Nearest: {{location}}',
    latest: 'Last detected {{age}}',
  },
};
