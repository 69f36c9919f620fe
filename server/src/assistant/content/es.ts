import type { AnswerTexts } from './en';

export const es: AnswerTexts = {
  emergency:
    'Puede ser una emergencia. Llame ya al 112. Diga dónde está y qué ha pasado, y no cuelgue.',
  possibleEmergency:
    'No puedo valorar la gravedad. Si alguien puede estar en peligro, muy enfermo o gravemente herido, llame ya al 112. Diga dónde está y qué ha pasado.',
  crisisSupport: healthLine =>
    `No tiene que afrontar esto sin ayuda. Si puede, quédese con alguien. ${healthLine} también ofrece apoyo psicológico, día y noche.`,
  diagnosisRefusal:
    'No puedo decir a qué se debe un síntoma o una lesión. Eso corresponde a un profesional sanitario.',
  dosingRefusal:
    'No puedo aconsejar sobre medicamentos ni dosis. Pregunte a un farmacéutico o a un médico.',
  healthLine: healthLines => `Para consejo sanitario, llame a ${healthLines}.`,
  emergencyNumber:
    'Si alguien está en peligro, gravemente enfermo o herido, llame al 112.',
  poisonCentre: phoneLine =>
    `Para intoxicaciones, mordeduras y picaduras, llame al ${phoneLine}.`,
  noGrounds: 'No tengo ninguna fuente sobre eso y no voy a adivinar.',
  capabilities:
    'Puede preguntarme por avisos meteorológicos, incendios cercanos, riesgo de incendio y normas, qué hacer ante un peligro, primeros auxilios o a qué número llamar. Si alguien está en peligro, llame al 112.',
  noAssurance: 'No puedo darle garantías. Esto es lo que dicen las fuentes.',
  reminder: 'Siga siempre las instrucciones de las autoridades.',
  areaUnknown:
    'No sé a qué zona se refiere. Indique un municipio en su pregunta.',
  dateUnsupported:
    'No puedo consultar una fecha, solo hoy, mañana o un día de la semana. Esta respuesta puede referirse a otro día.',
  itemMissing:
    'La información adjunta ya no figura en la lista. Puede haber otros avisos en vigor.',
  originalLanguage: text => `Idioma original: «${text}»`,
  outdated: 'Esta información puede estar desactualizada.',
  levelsHeading: 'Niveles de aviso:',
  tsunamiWarnings:
    'Farol no recibe alertas de tsunami, así que no sé si hay alguna. Consulte ipma.pt y atienda a las sirenas y a los mensajes oficiales.',
  warningsHeading: areaName => `Avisos para ${areaName}:`,
  warningActive: endTime => `En vigor hasta el ${endTime}.`,
  warningUpcoming: timeRange => `Previsto para el ${timeRange}.`,
  noWarnings: areaName =>
    `Por ahora no se ha emitido ningún aviso para ${areaName}. Eso puede cambiar.`,
  warningsUncertain: areaName =>
    `No tengo una lista completa y actual de los avisos para ${areaName}. Consulte ipma.pt.`,
  forecast: (locationName, day, temperatures) =>
    `Previsión para ${locationName}, ${day}: ${temperatures}.`,
  forecastUnavailable: (areaName, day) =>
    `No tengo la previsión para ${areaName} (${day}).`,
  rainProbability: percentage => `Probabilidad de lluvia: ${percentage}.`,
  firesHeading: areaName => `Incendios notificados en la zona de ${areaName}:`,
  moreFires: count => `Y ${count} más.`,
  incidentStart: startTime => `Aviso: ${startTime}.`,
  incidentUncertain:
    'Esta información no está actualizada y la situación puede haber cambiado.',
  noFires: (areaName, radius) =>
    `No hay incendios notificados en ${areaName} ni a menos de ${radius} del centro. Un incendio reciente puede no figurar aún.`,
  firesUncertain: areaName =>
    `No tengo una lista actual de los incendios para ${areaName}.`,
  firesNotPublished: areaName =>
    `No se publican partes de incendios para ${areaName}.`,
  hotspots: detectionTime =>
    `Un satélite detectó calor cerca, por última vez el ${detectionTime}. No es un incendio confirmado.`,
  reportFire: 'Si ve humo o llamas, aléjese y llame al 112.',
  fireRisk: (areaName, day, className) =>
    `Riesgo de incendio en ${areaName}, ${day}: ${className}.`,
  districtFireRisk: 'Es la clase más alta del distrito.',
  fireRiskUnavailable: (areaName, day) =>
    `No tengo el riesgo de incendio para ${areaName} (${day}).`,
  fireRiskNotPublished: areaName =>
    `El riesgo de incendio no se publica para ${areaName}. Pregunte en el ayuntamiento antes de hacer fuego o usar maquinaria.`,
  fireRulesHeading: 'La ley con este riesgo:',
  strictFireRulesHeading: 'La ley con riesgo muy alto y máximo:',
  earthquakesHeading: 'Últimos terremotos sentidos o de magnitud 3 o más:',
  magnitude: magnitude => `magnitud ${magnitude}`,
  distanceFrom: (distance, areaName) => `a ${distance} de ${areaName}`,
  earthquakeFelt: 'sentido',
  noEarthquakes: areaName =>
    `No figura ningún terremoto sentido o de magnitud 3 o más en torno a ${areaName} en los últimos 30 días.`,
  earthquakeDelay:
    'Un terremoto reciente puede no figurar aún. Es un registro, no una alerta temprana.',
  earthquakesUncertain:
    'No tengo una lista actual de los terremotos. Consulte ipma.pt.',
  call112If: 'Llame al 112 si:',
  selectVariant:
    'El tratamiento depende del animal. Dígame cuál fue o elíjalo en el tema de primeros auxilios.',
  topicReferral: title =>
    `Primeros auxilios mientras llega la ayuda: ${title}.`,
  relatedTopic: (title: string): string =>
    `Primeros auxilios relacionados: ${title}.`,
  nearbyPlaces:
    'La pestaña Cerca muestra hospitales, farmacias, veterinarios, desfibriladores y puntos de recarga por distancia, también sin conexión.',
};
