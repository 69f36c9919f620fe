import type { AnswerTexts } from './en';

export const nl: AnswerTexts = {
  emergency:
    'Dit kan een noodgeval zijn. Bel nu 112. Zeg waar u bent en wat er is gebeurd, en blijf aan de lijn.',
  possibleEmergency:
    'Ik kan niet beoordelen hoe ernstig dit is. Bel nu 112 als iemand mogelijk in gevaar, ernstig ziek of zwaargewond is. Zeg waar u bent en wat er is gebeurd.',
  crisisSupport: healthLine =>
    `U staat er niet alleen voor. Blijf als het kan bij iemand. ${healthLine} biedt ook dag en nacht psychologische hulp.`,
  diagnosisRefusal:
    'Ik kan niet zeggen wat een klacht of letsel is. Daarvoor is een zorgverlener nodig.',
  dosingRefusal:
    'Ik kan geen advies geven over medicijnen of doseringen. Vraag het een apotheker of arts.',
  healthLine: healthLines => `Bel voor gezondheidsadvies ${healthLines}.`,
  emergencyNumber:
    'Bel 112 als iemand in gevaar, ernstig ziek of zwaargewond is.',
  poisonCentre: phoneLine =>
    `Bel bij vergiftiging, beten en steken ${phoneLine}.`,
  noGrounds: 'Daar heb ik geen bron voor, dus ik ga niet gissen.',
  capabilities:
    'U kunt mij vragen naar weerwaarschuwingen, branden in de buurt, brandgevaar en regels, wat te doen bij gevaar, eerste hulp of welk nummer u belt. Bel 112 als iemand in gevaar is.',
  noAssurance: 'Ik kan u geen groen licht geven. Dit zeggen de bronnen.',
  reminder: 'Volg altijd de aanwijzingen van de autoriteiten.',
  areaUnknown:
    'Ik weet niet welk gebied u bedoelt. Noem een gemeente in uw vraag.',
  dateUnsupported:
    'Ik kan geen datum opzoeken, alleen vandaag, morgen of een dag van de week. Dit antwoord kan over een andere dag gaan.',
  itemMissing:
    'Het bijgevoegde bericht staat niet meer in de lijst. Er kunnen nog andere waarschuwingen gelden.',
  originalLanguage: text => `Oorspronkelijke taal: “${text}”`,
  outdated: 'Deze informatie is mogelijk verouderd.',
  levelsHeading: 'Waarschuwingsniveaus:',
  tsunamiWarnings:
    'Farol ontvangt geen tsunamiwaarschuwingen, dus ik weet niet of er een is. Kijk op ipma.pt en let op sirenes en officiële berichten.',
  warningsHeading: areaName => `Waarschuwingen voor ${areaName}:`,
  warningActive: endTime => `Van kracht tot ${endTime}.`,
  warningUpcoming: timeRange => `Aangekondigd voor ${timeRange}.`,
  noWarnings: areaName =>
    `Voor ${areaName} is tot nu toe geen waarschuwing afgegeven. Dat kan veranderen.`,
  warningsUncertain: areaName =>
    `Ik heb geen volledige, actuele lijst met waarschuwingen voor ${areaName}. Kijk op ipma.pt.`,
  forecast: (locationName, day, temperatures) =>
    `Verwachting voor ${locationName}, ${day}: ${temperatures}.`,
  forecastUnavailable: (areaName, day) =>
    `Ik heb geen weersverwachting voor ${areaName} (${day}).`,
  rainProbability: percentage => `Kans op regen: ${percentage}.`,
  firesHeading: areaName => `Gemelde branden in en rond ${areaName}:`,
  moreFires: count => `En nog ${count}.`,
  incidentStart: startTime => `Gemeld op ${startTime}.`,
  incidentUncertain:
    'Deze melding is niet actueel en de situatie kan veranderd zijn.',
  noFires: (areaName, radius) =>
    `Er is geen brand gemeld in ${areaName} of binnen ${radius} van het centrum. Een nieuwe brand staat er mogelijk nog niet bij.`,
  firesUncertain: areaName =>
    `Ik heb geen actuele lijst met branden voor ${areaName}.`,
  firesNotPublished: areaName =>
    `Voor ${areaName} worden geen brandmeldingen gepubliceerd.`,
  hotspots: detectionTime =>
    `Een satelliet heeft in de buurt hitte gemeten, voor het laatst op ${detectionTime}. Dat is geen bevestigde brand.`,
  reportFire: 'Ziet u rook of vlammen, ga dan weg en bel 112.',
  fireRisk: (areaName, day, className) =>
    `Natuurbrandgevaar in ${areaName}, ${day}: ${className}.`,
  districtFireRisk: 'Dit is de hoogste klasse in het district.',
  fireRiskUnavailable: (areaName, day) =>
    `Ik ken het natuurbrandgevaar voor ${areaName} (${day}) niet.`,
  fireRiskNotPublished: areaName =>
    `Voor ${areaName} wordt het natuurbrandgevaar niet gepubliceerd. Vraag het de gemeente voordat u vuur maakt of machines gebruikt.`,
  fireRulesHeading: 'De wet bij dit gevaar:',
  strictFireRulesHeading: 'De wet bij zeer hoog en maximaal gevaar:',
  earthquakesHeading:
    'Laatste aardbevingen die zijn gevoeld of magnitude 3 bereikten:',
  magnitude: magnitude => `magnitude ${magnitude}`,
  distanceFrom: (distance, areaName) => `op ${distance} van ${areaName}`,
  earthquakeFelt: 'gevoeld',
  noEarthquakes: areaName =>
    `Rond ${areaName} is in de afgelopen 30 dagen geen aardbeving geregistreerd die is gevoeld of magnitude 3 bereikte.`,
  earthquakeDelay:
    'Een nieuwe aardbeving staat er mogelijk nog niet bij. Dit is een registratie, geen waarschuwing vooraf.',
  earthquakesUncertain:
    'Ik heb geen actuele lijst met aardbevingen. Kijk op ipma.pt.',
  call112If: 'Bel 112 in deze gevallen:',
  selectVariant:
    'De behandeling hangt af van het dier. Zeg mij welk dier het was, of kies het in het EHBO-onderwerp.',
  topicReferral: title => `Eerste hulp tot de hulpdiensten er zijn: ${title}.`,
  relatedTopic: (title: string): string =>
    `Bijbehorende eerste hulp: ${title}.`,
  nearbyPlaces:
    'Het tabblad Dichtbij toont ziekenhuizen, apotheken, dierenartsen, AED’s en laadpunten op afstand, ook offline.',
};
