export const emergency = {
  title: 'Emergency',
  callHint: '112 is free, day and night, and needs no mobile data.',
  firstAid: 'First aid',
  firstAidHint: 'What to do until help arrives',
  position: {
    title: 'Your position',
    latitude: 'Latitude',
    longitude: 'Longitude',
    municipality: 'Municipality',
    municipalityUnknown: 'Not known. Give the operator the coordinates.',
    accuracy: 'Accurate to {{distance}}',
    measuredNow: 'Just now',
    stale:
      'This is not a current position. If you have moved since, tell the operator.',
    approximate:
      'This position is only approximate. Tell the operator, and describe what you see around you.',
    update: 'Update position',
    locating: 'Finding your position…',
    noFix: 'Your position could not be found',
    notPermitted: 'Farol has no access to your location',
    describeInstead:
      'Tell the operator the street or road, and any landmark that you can see.',
    show: 'Show my position',
  },
  share: {
    position: 'Share my position',
    safe: 'I’m safe',
    hint: 'You choose who gets the message. It does not go to 112.',
    safeMessage: 'I’m safe ({{time}}).',
    positionHeading: 'My position ({{time}}):',
  },
  operator: {
    title: 'What the operator will ask',
    location: 'Where exactly are you? Name landmarks.',
    phoneNumber: 'What number are you calling from?',
    event: 'What happened?',
    casualties: 'How many people need help? Give their sex and rough age.',
    symptoms: 'What is wrong with them, and what can you see?',
    dangers: 'Is there another danger, such as gas or fire?',
    stayOnLine:
      'Hang up only when you are told to. If you called by mistake, stay on the line and say so.',
  },
  phrases: {
    title: 'Say it in Portuguese',
    hint: 'The operator may not speak your language. Tap a phrase to hear it, then repeat it or show it to someone nearby.',
    position: 'My coordinates, digit by digit',
  },
  lines: {
    title: 'Other numbers',
    purpose: {
      health: 'Health advice, if it is not an emergency',
      poison: 'Poison centre',
      social:
        'Social emergency: homelessness, domestic violence, children at risk',
      burningPermit: 'Requests and questions about burning',
    },
    unconfirmed: 'This line may no longer be in service.',
    englishOption: 'Press 9 for English.',
    footnote:
      'If a number does not connect, use a Portuguese phone. In an emergency, call 112.',
  },
  deaf: {
    title: 'Deaf or hard of hearing? Use MAI112',
    message:
      'This free official app reaches 112 by text, or by video in Portuguese Sign Language. It needs internet.',
  },
};
