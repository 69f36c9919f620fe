import type { Translation } from '../translation';

export const firstAid: Translation['firstAid'] = {
  title: 'Primeros auxilios',
  search: 'Síntoma o lesión',
  noMatch: 'No se ha encontrado ningún tema',
  noMatchHint:
    'Pruebe con otra palabra o borre la búsqueda para ver todos los temas. Si puede haber una vida en peligro, llame al 112.',
  phoneAdvice: 'Consejo por teléfono',
  selectAnimal: '¿Qué animal?',
  changeAnimal: 'Otro animal',
  anaphylaxisNotice:
    '¿Pitos al respirar, lengua o garganta hinchada, o sensación de desmayo? Llame al 112 y trátelo como una alergia grave.',
  guideMe: 'Guiarme',
  stepProgress: 'Paso {{number}} de {{total}}',
  doNot: 'Qué no hacer',
  call112If: 'Cuándo llamar al 112',
  healthLineIf: 'Cuándo llamar a la línea de salud',
  noHealthLine:
    'En este caso, no. Es urgente: llame al número indicado arriba.',
  previous: 'Anterior',
  repeat: 'Repetir',
  next: 'Siguiente',
  mute: 'Desactivar la voz',
  unmute: 'Activar la voz',
  metronome: {
    start: 'Iniciar el ritmo',
    stop: 'Pausar el ritmo',
    rate: '{{rate}} por minuto',
    phase: {
      compression: 'Comprima',
      breath: 'Dé 2 soplos',
      stopped: 'Ritmo en pausa',
    },
    mode: {
      withBreaths: '30:2 con soplos',
      compressionsOnly: 'Sin parar',
    },
  },
};
