import type { AnswerTexts } from './en';

export const fr: AnswerTexts = {
  emergency:
    'Il s’agit peut-être d’une urgence. Appelez le 112 maintenant. Dites où vous êtes et ce qui s’est passé, et ne raccrochez pas.',
  possibleEmergency:
    'Je ne peux pas juger de la gravité. Si une personne est peut-être en danger, très malade ou gravement blessée, appelez le 112 maintenant. Dites où vous êtes et ce qui s’est passé.',
  crisisSupport: healthLine =>
    `Vous n’avez pas à affronter cela sans aide. Si possible, restez avec quelqu’un. ${healthLine} offre aussi un soutien psychologique, jour et nuit.`,
  diagnosisRefusal:
    'Je ne peux pas dire à quoi correspond un symptôme ou une blessure. C’est le rôle d’un professionnel de santé.',
  dosingRefusal:
    'Je ne peux pas vous conseiller sur les médicaments ou les doses. Demandez à un pharmacien ou à un médecin.',
  healthLine: healthLines =>
    `Pour un conseil de santé, appelez ${healthLines}.`,
  emergencyNumber:
    'Si une personne est en danger, gravement malade ou blessée, appelez le 112.',
  poisonCentre: phoneLine =>
    `Pour une intoxication, une morsure ou une piqûre, appelez le ${phoneLine}.`,
  noGrounds: 'Je n’ai pas de source à ce sujet et je ne veux pas deviner.',
  capabilities:
    'Interrogez-moi sur les vigilances météo, les feux à proximité, le risque d’incendie et ses règles, la conduite à tenir, les premiers secours ou le numéro à appeler. Si une personne est en danger, appelez le 112.',
  noAssurance:
    'Je ne peux pas vous donner de feu vert. Voici ce que disent les sources.',
  reminder: 'Suivez toujours les consignes des autorités.',
  areaUnknown:
    'Je ne sais pas de quelle zone il s’agit. Indiquez une commune dans votre question.',
  dateUnsupported:
    'Je ne peux pas chercher par date, seulement pour aujourd’hui, demain ou un jour de la semaine. Cette réponse peut concerner un autre jour.',
  itemMissing:
    'L’élément joint ne figure plus dans la liste. D’autres vigilances peuvent rester en vigueur.',
  originalLanguage: text => `Langue d’origine : « ${text} »`,
  outdated: 'Ces informations ne sont peut-être plus à jour.',
  levelsHeading: 'Niveaux de vigilance :',
  tsunamiWarnings:
    'Farol ne reçoit pas les alertes tsunami : je ne sais donc pas s’il y en a une. Consultez ipma.pt et suivez les sirènes et les messages officiels.',
  warningsHeading: areaName => `Vigilances pour ${areaName} :`,
  warningActive: endTime => `En vigueur jusqu’au ${endTime}.`,
  warningUpcoming: timeRange => `Annoncée pour ${timeRange}.`,
  noWarnings: areaName =>
    `Aucune vigilance n’a été émise pour ${areaName} pour l’instant. Cela peut changer.`,
  warningsUncertain: areaName =>
    `Je n’ai pas de liste complète et à jour des vigilances pour ${areaName}. Consultez ipma.pt.`,
  forecast: (locationName, day, temperatures) =>
    `Prévisions pour ${locationName}, ${day} : ${temperatures}.`,
  forecastUnavailable: (areaName, day) =>
    `Je n’ai pas les prévisions pour ${areaName} (${day}).`,
  rainProbability: percentage => `Probabilité de pluie : ${percentage}.`,
  firesHeading: areaName => `Feux signalés dans le secteur de ${areaName} :`,
  moreFires: count => `Et ${count} de plus.`,
  incidentStart: startTime => `Signalement : ${startTime}.`,
  incidentUncertain:
    'Ce signalement n’est pas à jour et la situation a pu changer.',
  noFires: (areaName, radius) =>
    `Aucun feu n’est signalé à ${areaName} ni à moins de ${radius} du centre. Un feu récent peut ne pas encore figurer.`,
  firesUncertain: areaName =>
    `Je n’ai pas de liste à jour des feux pour ${areaName}.`,
  firesNotPublished: areaName =>
    `Les signalements de feux ne sont pas publiés pour ${areaName}.`,
  hotspots: detectionTime =>
    `Un satellite a détecté de la chaleur à proximité, la dernière fois le ${detectionTime}. Ce n’est pas un feu confirmé.`,
  reportFire:
    'Si vous voyez de la fumée ou des flammes, éloignez-vous et appelez le 112.',
  fireRisk: (areaName, day, className) =>
    `Risque d’incendie à ${areaName}, ${day} : ${className}.`,
  districtFireRisk: 'C’est la classe la plus élevée du district.',
  fireRiskUnavailable: (areaName, day) =>
    `Je n’ai pas le risque d’incendie pour ${areaName} (${day}).`,
  fireRiskNotPublished: areaName =>
    `Le risque d’incendie n’est pas publié pour ${areaName}. Renseignez-vous à la mairie avant de faire du feu ou d’utiliser une machine.`,
  fireRulesHeading: 'La loi à ce niveau de risque :',
  strictFireRulesHeading: 'La loi en cas de risque très élevé ou maximal :',
  earthquakesHeading: 'Derniers séismes ressentis ou de magnitude 3 ou plus :',
  magnitude: magnitude => `magnitude ${magnitude}`,
  distanceFrom: (distance, areaName) => `à ${distance} de ${areaName}`,
  earthquakeFelt: 'ressenti',
  noEarthquakes: areaName =>
    `Aucun séisme ressenti ou de magnitude 3 ou plus n’est relevé autour de ${areaName} ces 30 derniers jours.`,
  earthquakeDelay:
    'Un séisme récent peut ne pas encore figurer. C’est un relevé, pas une alerte précoce.',
  earthquakesUncertain:
    'Je n’ai pas de liste à jour des séismes. Consultez ipma.pt.',
  call112If: 'Appelez le 112 si :',
  selectVariant:
    'Les soins dépendent de l’animal. Dites-moi lequel, ou choisissez-le dans la fiche de premiers secours.',
  topicReferral: title =>
    `Premiers gestes en attendant les secours : ${title}.`,
  relatedTopic: (title: string): string =>
    `Premiers secours associés : ${title}.`,
  nearbyPlaces:
    'L’onglet À proximité classe par distance les hôpitaux, pharmacies, vétérinaires, défibrillateurs et bornes de recharge, même hors ligne.',
};
