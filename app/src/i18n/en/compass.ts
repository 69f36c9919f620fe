export const compass = {
  title: 'Compass',
  findingNorth: 'Finding north…',
  heading: 'Heading: {{direction}}',
  degrees_one: '{{count}} degree',
  degrees_other: '{{count}} degrees',
  distance: '{{distance}} in a straight line',
  speak: 'Speak',
  speakHint: 'Every 10 seconds and when you turn',
  unavailable: 'Compass unavailable',
  unavailableMessage:
    'This device has no working magnetic sensor. Farol can still give the direction and distance to a place.',
  hint: {
    calibrate: {
      title: 'The compass may be wrong',
      message:
        'Move away from metal and magnets, then move the phone in a figure of eight.',
    },
    holdFlat: {
      title: 'Hold the phone flat',
      message: 'Keep the screen facing up and point the top edge ahead of you.',
    },
  },
  instruction: {
    left: 'Turn left',
    right: 'Turn right',
    ahead: 'Straight ahead',
    arrived: 'You are very close',
    imprecise: 'Your position is too imprecise',
    unknown: 'Destination',
  },
  chooseDestination: 'Point to a place',
  chooseDestinationHint: 'Direction and distance',
  changeDestination: 'Change destination',
  clearDestination: 'Remove destination',
  noSavedPlaces:
    'You have no saved places. Find a place nearby, open it and choose Compass.',
  findNearby: 'Find a place nearby',
  locationRequired:
    'Farol needs your location to give the direction and distance.',
  noFix:
    'No position yet. Check that location is on, and go outdoors if that is safe.',
  positionDetails: 'Your position: {{time}} · ±{{accuracy}}',
  footnote:
    'Directions refer to true north. A straight line is not always a safe route.',
};
