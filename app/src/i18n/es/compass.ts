import type { Translation } from '../translation';

export const compass: Translation['compass'] = {
  title: 'Brújula',
  findingNorth: 'Buscando el norte…',
  heading: 'Rumbo: {{direction}}',
  degrees_one: '{{count}} grado',
  degrees_other: '{{count}} grados',
  distance: '{{distance}} en línea recta',
  speak: 'Escuchar',
  speakHint: 'Cada 10 segundos y cuando gira',
  unavailable: 'Brújula no disponible',
  unavailableMessage:
    'Este dispositivo no tiene un sensor magnético que funcione. Aun así, Farol puede indicar la dirección y la distancia a un lugar.',
  hint: {
    calibrate: {
      title: 'La brújula puede no ser fiable',
      message:
        'Aléjese de metales e imanes y dibuje un ocho en el aire con el teléfono.',
    },
    holdFlat: {
      title: 'Mantenga el teléfono en horizontal',
      message:
        'Mantenga la pantalla hacia arriba y apunte el borde superior hacia delante.',
    },
  },
  instruction: {
    left: 'Gire a la izquierda',
    right: 'Gire a la derecha',
    ahead: 'Todo recto',
    arrived: 'Está muy cerca',
    imprecise: 'Su posición es poco precisa',
    unknown: 'Destino',
  },
  chooseDestination: 'Apuntar a un lugar',
  chooseDestinationHint: 'Dirección y distancia',
  changeDestination: 'Cambiar de destino',
  clearDestination: 'Quitar destino',
  noSavedPlaces:
    'No tiene lugares guardados. Busque un lugar cercano, ábralo y elija Brújula.',
  findNearby: 'Buscar un lugar cercano',
  locationRequired:
    'Farol necesita su ubicación para indicar la dirección y la distancia.',
  noFix:
    'Aún sin posición. Compruebe que la ubicación está activada y salga al exterior si es seguro.',
  positionDetails: 'Su posición: {{time}} · ±{{accuracy}}',
  footnote:
    'Las direcciones se refieren al norte geográfico. La línea recta no siempre es una ruta segura.',
};
