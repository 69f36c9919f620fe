import type { Translation } from '../translation';

export const compass: Translation['compass'] = {
  title: 'Bússola',
  findingNorth: 'A procurar o norte…',
  heading: 'Rumo: {{direction}}',
  degrees_one: '{{count}} grau',
  degrees_other: '{{count}} graus',
  distance: '{{distance}} em linha reta',
  speak: 'Ouvir',
  speakHint: 'A cada 10 segundos e quando se vira',
  unavailable: 'Bússola indisponível',
  unavailableMessage:
    'Este dispositivo não tem um sensor magnético a funcionar. O Farol pode, ainda assim, indicar a direção e a distância até um local.',
  hint: {
    calibrate: {
      title: 'A bússola pode estar errada',
      message:
        'Afaste-se de metais e ímanes e desenhe um oito no ar com o telemóvel.',
    },
    holdFlat: {
      title: 'Segure o telemóvel na horizontal',
      message:
        'Mantenha o ecrã virado para cima e aponte o topo para a sua frente.',
    },
  },
  instruction: {
    left: 'Vire à esquerda',
    right: 'Vire à direita',
    ahead: 'Em frente',
    arrived: 'Está muito perto',
    imprecise: 'A sua posição é pouco precisa',
    unknown: 'Destino',
  },
  chooseDestination: 'Apontar para um local',
  chooseDestinationHint: 'Direção e distância',
  changeDestination: 'Mudar de destino',
  clearDestination: 'Remover destino',
  noSavedPlaces:
    'Não tem locais guardados. Procure um local por perto, abra-o e escolha Bússola.',
  findNearby: 'Procurar por perto',
  locationRequired:
    'O Farol precisa da sua localização para indicar a direção e a distância.',
  noFix:
    'Ainda sem posição. Confirme que a localização está ligada e, se for seguro, vá para o exterior.',
  positionDetails: 'A sua posição: {{time}} · ±{{accuracy}}',
  footnote:
    'As direções referem-se ao norte geográfico. Uma linha reta nem sempre é um caminho seguro.',
};
