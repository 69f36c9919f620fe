import type { Translation } from '../translation';

export const firstAid: Translation['firstAid'] = {
  title: 'Primeiros socorros',
  search: 'Sintoma ou lesão',
  noMatch: 'Nenhum tema encontrado',
  noMatchHint:
    'Experimente outra palavra ou limpe a pesquisa para ver todos os temas. Se puder haver risco de vida, ligue 112.',
  phoneAdvice: 'Aconselhamento por telefone',
  selectAnimal: 'Que animal?',
  changeAnimal: 'Outro animal',
  anaphylaxisNotice:
    'Pieira, língua ou garganta inchada, ou sensação de desmaio? Ligue 112 e trate como alergia grave.',
  guideMe: 'Guiar-me',
  stepProgress: 'Passo {{number}} de {{total}}',
  doNot: 'O que não fazer',
  call112If: 'Quando ligar 112',
  healthLineIf: 'Quando ligar para a linha de saúde',
  noHealthLine:
    'Neste caso, não. É urgente: ligue para o número indicado acima.',
  previous: 'Anterior',
  repeat: 'Repetir',
  next: 'Seguinte',
  mute: 'Desligar a voz',
  unmute: 'Ligar a voz',
  metronome: {
    start: 'Iniciar o ritmo',
    stop: 'Pausar o ritmo',
    rate: '{{rate}} por minuto',
    phase: {
      compression: 'Comprima',
      breath: 'Dê 2 sopros',
      stopped: 'Ritmo em pausa',
    },
    mode: {
      withBreaths: '30:2 com sopros',
      compressionsOnly: 'Sem parar',
    },
  },
};
