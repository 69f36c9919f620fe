import type { AnswerTexts } from './en';

export const de: AnswerTexts = {
  emergency:
    'Das kann ein Notfall sein. Rufen Sie jetzt 112 an. Sagen Sie, wo Sie sind und was passiert ist, und legen Sie nicht auf.',
  possibleEmergency:
    'Ich kann nicht beurteilen, wie ernst das ist. Wenn jemand in Gefahr, schwer krank oder schwer verletzt sein könnte, rufen Sie jetzt 112 an. Sagen Sie, wo Sie sind und was passiert ist.',
  crisisSupport: healthLine =>
    `Sie müssen das nicht allein durchstehen. Bleiben Sie möglichst bei jemandem. ${healthLine} bietet auch Tag und Nacht psychologische Hilfe.`,
  diagnosisRefusal:
    'Ich kann Beschwerden oder Verletzungen nicht beurteilen. Das kann nur medizinisches Fachpersonal.',
  dosingRefusal:
    'Zu Medikamenten und Dosierungen kann ich nicht beraten. Fragen Sie in der Apotheke oder Arztpraxis.',
  healthLine: healthLines =>
    `Gesundheitliche Beratung erhalten Sie bei ${healthLines}.`,
  emergencyNumber:
    'Rufen Sie 112 an, wenn jemand in Gefahr, schwer krank oder schwer verletzt ist.',
  poisonCentre: phoneLine =>
    `Bei Vergiftungen, Bissen und Stichen berät ${phoneLine}.`,
  noGrounds: 'Dazu habe ich keine Quelle und möchte nicht raten.',
  capabilities:
    'Fragen Sie mich nach Wetterwarnungen, Bränden in der Nähe, Waldbrandgefahr und Regeln, dem Verhalten bei Gefahren, Erster Hilfe oder Rufnummern. Wenn jemand in Gefahr ist, rufen Sie 112 an.',
  noAssurance:
    'Grünes Licht kann ich Ihnen nicht geben. Das sagen die Quellen.',
  reminder: 'Folgen Sie immer den Anweisungen der Behörden.',
  areaUnknown:
    'Ich weiß nicht, welches Gebiet Sie meinen. Nennen Sie in Ihrer Frage eine Gemeinde.',
  dateUnsupported:
    'Ich kann kein Datum nachschlagen, nur heute, morgen oder einen Wochentag. Diese Antwort kann einen anderen Tag betreffen.',
  itemMissing:
    'Die angehängte Meldung wird nicht mehr geführt. Andere Warnungen können weiter gelten.',
  originalLanguage: text => `Originalsprache: „${text}“`,
  outdated: 'Diese Angaben sind möglicherweise veraltet.',
  levelsHeading: 'Warnstufen:',
  tsunamiWarnings:
    'Farol erhält keine Tsunami-Warnungen, daher weiß ich nicht, ob eine vorliegt. Sehen Sie auf ipma.pt nach und achten Sie auf Sirenen und amtliche Meldungen.',
  warningsHeading: areaName => `Warnungen für ${areaName}:`,
  warningActive: endTime => `Gilt bis ${endTime}.`,
  warningUpcoming: timeRange => `Angekündigt für ${timeRange}.`,
  noWarnings: areaName =>
    `Für ${areaName} liegt bisher keine Warnung vor. Das kann sich ändern.`,
  warningsUncertain: areaName =>
    `Ich habe keine vollständige, aktuelle Liste der Warnungen für ${areaName}. Sehen Sie auf ipma.pt nach.`,
  forecast: (locationName, day, temperatures) =>
    `Vorhersage für ${locationName}, ${day}: ${temperatures}.`,
  forecastUnavailable: (areaName, day) =>
    `Die Vorhersage für ${areaName} (${day}) liegt mir nicht vor.`,
  rainProbability: percentage => `Regenwahrscheinlichkeit: ${percentage}.`,
  firesHeading: areaName => `Gemeldete Brände in und um ${areaName}:`,
  moreFires: count => `Weitere Brände: ${count}.`,
  incidentStart: startTime => `Gemeldet am ${startTime}.`,
  incidentUncertain:
    'Diese Meldung ist nicht aktuell, und die Lage kann sich geändert haben.',
  noFires: (areaName, radius) =>
    `In ${areaName} und im Umkreis von ${radius} um das Zentrum ist kein Brand gemeldet. Ein neuer Brand ist vielleicht noch nicht erfasst.`,
  firesUncertain: areaName =>
    `Ich habe keine aktuelle Liste der Brände für ${areaName}.`,
  firesNotPublished: areaName =>
    `Für ${areaName} werden keine Brandmeldungen veröffentlicht.`,
  hotspots: detectionTime =>
    `Ein Satellit hat in der Nähe Hitze erfasst, zuletzt am ${detectionTime}. Das ist kein bestätigter Brand.`,
  reportFire:
    'Wenn Sie Rauch oder Flammen sehen, entfernen Sie sich und rufen Sie 112 an.',
  fireRisk: (areaName, day, className) =>
    `Waldbrandgefahr in ${areaName}, ${day}: ${className}.`,
  districtFireRisk: 'Das ist die höchste Stufe im Distrikt.',
  fireRiskUnavailable: (areaName, day) =>
    `Die Waldbrandgefahr für ${areaName} (${day}) liegt mir nicht vor.`,
  fireRiskNotPublished: areaName =>
    `Für ${areaName} wird die Waldbrandgefahr nicht veröffentlicht. Fragen Sie im Rathaus, bevor Sie Feuer machen oder Maschinen einsetzen.`,
  fireRulesHeading: 'Das Gesetz bei dieser Gefahr:',
  strictFireRulesHeading: 'Das Gesetz bei sehr hoher und maximaler Gefahr:',
  earthquakesHeading:
    'Letzte Erdbeben, die gespürt wurden oder Magnitude 3 erreichten:',
  magnitude: magnitude => `Magnitude ${magnitude}`,
  distanceFrom: (distance, areaName) => `${distance} von ${areaName}`,
  earthquakeFelt: 'gespürt',
  noEarthquakes: areaName =>
    `Rund um ${areaName} ist für die letzten 30 Tage kein Erdbeben verzeichnet, das gespürt wurde oder Magnitude 3 erreichte.`,
  earthquakeDelay:
    'Ein neues Erdbeben ist vielleicht noch nicht erfasst. Dies ist eine Aufzeichnung, keine Frühwarnung.',
  earthquakesUncertain:
    'Ich habe keine aktuelle Liste der Erdbeben. Sehen Sie auf ipma.pt nach.',
  call112If: 'Rufen Sie in diesen Fällen 112 an:',
  selectVariant:
    'Die Behandlung hängt vom Tier ab. Nennen Sie es mir oder wählen Sie es im Erste-Hilfe-Thema aus.',
  topicReferral: title => `Erste Hilfe, bis die Rettung eintrifft: ${title}.`,
  relatedTopic: (title: string): string => `Passende Erste Hilfe: ${title}.`,
  nearbyPlaces:
    'Der Tab „Umgebung“ zeigt Krankenhäuser, Apotheken, Tierärzte, Defibrillatoren und Ladepunkte nach Entfernung, auch offline.',
};
