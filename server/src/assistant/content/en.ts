export const en = {
  emergency:
    'This may be an emergency. Call 112 now. Say where you are and what has happened, and stay on the line.',
  possibleEmergency:
    'I cannot tell how serious this is. If someone may be in danger, seriously ill or badly hurt, call 112 now. Say where you are and what has happened.',
  crisisSupport: (healthLine: string): string =>
    `You do not have to face this alone. If you can, stay with someone. ${healthLine} also gives psychological support, day and night.`,
  diagnosisRefusal:
    'I cannot tell what a symptom or injury is. That takes a health professional.',
  dosingRefusal:
    'I cannot advise on medicines or doses. Ask a pharmacist or a doctor.',
  healthLine: (healthLines: string): string =>
    `For health advice, call ${healthLines}.`,
  emergencyNumber:
    'If someone is in danger, seriously ill or badly hurt, call 112.',
  poisonCentre: (phoneLine: string): string =>
    `For poisoning, bites and stings, call ${phoneLine}.`,
  noGrounds: 'I have no source for that, so I will not guess.',
  capabilities:
    'You can ask me about weather warnings, fires nearby, wildfire risk and rules, what to do in a hazard, first aid, or which number to call. If someone is in danger, call 112.',
  noAssurance: 'I cannot give you an all-clear. This is what the sources say.',
  reminder: 'Always follow the instructions of the authorities.',
  areaUnknown:
    'I do not know which area you mean. Name a municipality in your question.',
  dateUnsupported:
    'I cannot look up a date, only today, tomorrow or a day of the week. This answer may be about another day.',
  itemMissing:
    'The attached item is no longer listed. Other warnings may still apply.',
  originalLanguage: (text: string): string => `Original language: “${text}”`,
  outdated: 'This information may be outdated.',
  levelsHeading: 'Warning levels:',
  tsunamiWarnings:
    'Farol does not receive tsunami warnings, so I cannot tell whether there is one. Check ipma.pt and follow sirens and official messages.',
  warningsHeading: (areaName: string): string => `Warnings for ${areaName}:`,
  warningActive: (endTime: string): string => `In force until ${endTime}.`,
  warningUpcoming: (timeRange: string): string => `Announced for ${timeRange}.`,
  noWarnings: (areaName: string): string =>
    `No warning has been issued for ${areaName} so far. That can change.`,
  warningsUncertain: (areaName: string): string =>
    `I have no complete, up-to-date list of warnings for ${areaName}. Check ipma.pt.`,
  forecast: (locationName: string, day: string, temperatures: string): string =>
    `Forecast for ${locationName}, ${day}: ${temperatures}.`,
  forecastUnavailable: (areaName: string, day: string): string =>
    `I do not have the forecast for ${areaName} (${day}).`,
  rainProbability: (percentage: string): string =>
    `Chance of rain: ${percentage}.`,
  firesHeading: (areaName: string): string =>
    `Fires reported in and around ${areaName}:`,
  moreFires: (count: number): string => `And ${count} more.`,
  incidentStart: (startTime: string): string => `Reported ${startTime}.`,
  incidentUncertain:
    'This report is not up to date, and the situation may have changed.',
  noFires: (areaName: string, radius: string): string =>
    `No fire is reported in ${areaName} or within ${radius} of its centre. A new fire may not be listed yet.`,
  firesUncertain: (areaName: string): string =>
    `I have no up-to-date list of fires for ${areaName}.`,
  firesNotPublished: (areaName: string): string =>
    `Fire reports are not published for ${areaName}.`,
  hotspots: (detectionTime: string): string =>
    `A satellite detected heat nearby, most recently ${detectionTime}. That is not a confirmed fire.`,
  reportFire: 'If you see smoke or flames, get away and call 112.',
  fireRisk: (areaName: string, day: string, className: string): string =>
    `Wildfire risk in ${areaName}, ${day}: ${className}.`,
  districtFireRisk: 'This is the highest class in the district.',
  fireRiskUnavailable: (areaName: string, day: string): string =>
    `I do not have the wildfire risk for ${areaName} (${day}).`,
  fireRiskNotPublished: (areaName: string): string =>
    `The wildfire risk is not published for ${areaName}. Ask the town hall before you light a fire or use machinery.`,
  fireRulesHeading: 'The law at this risk:',
  strictFireRulesHeading: 'The law at very high and maximum risk:',
  earthquakesHeading:
    'Latest earthquakes that were felt or reached magnitude 3:',
  magnitude: (magnitude: string): string => `magnitude ${magnitude}`,
  distanceFrom: (distance: string, areaName: string): string =>
    `${distance} from ${areaName}`,
  earthquakeFelt: 'felt',
  noEarthquakes: (areaName: string): string =>
    `No earthquake that was felt or reached magnitude 3 is listed around ${areaName} for the last 30 days.`,
  earthquakeDelay:
    'A new earthquake may not be listed yet. This is a record, not an early warning.',
  earthquakesUncertain:
    'I have no up-to-date list of earthquakes. Check ipma.pt.',
  call112If: 'Call 112 if:',
  selectVariant:
    'The treatment depends on the animal. Tell me which it was, or choose it in the first-aid topic.',
  topicReferral: (title: string): string =>
    `First aid while help is on its way: ${title}.`,
  relatedTopic: (title: string): string => `Related first aid: ${title}.`,
  nearbyPlaces:
    'The Nearby tab lists hospitals, pharmacies, vets, defibrillators and charging points by distance, also offline.',
};

export type AnswerTexts = typeof en;
