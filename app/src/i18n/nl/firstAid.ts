import type { Translation } from '../translation';

export const firstAid: Translation['firstAid'] = {
  title: 'Eerste hulp',
  search: 'Klacht of letsel',
  noMatch: 'Geen onderwerp gevonden',
  noMatchHint:
    'Probeer een ander woord, of wis de zoekopdracht om alle onderwerpen te zien. Bel 112 bij mogelijk levensgevaar.',
  phoneAdvice: 'Telefonisch advies',
  selectAnimal: 'Welk dier?',
  changeAnimal: 'Ander dier',
  anaphylaxisNotice:
    'Piepende ademhaling, een gezwollen tong of keel, of bijna flauwvallen? Bel 112 en behandel het als een ernstige allergie.',
  guideMe: 'Begeleid mij',
  stepProgress: 'Stap {{number}} van {{total}}',
  doNot: 'Wat u niet moet doen',
  call112If: 'Wanneer u 112 belt',
  healthLineIf: 'Wanneer u de gezondheidslijn belt',
  noHealthLine:
    'Niet in dit geval. Het is dringend: bel het nummer dat hierboven staat.',
  previous: 'Vorige',
  repeat: 'Herhalen',
  next: 'Volgende',
  mute: 'Stem uitzetten',
  unmute: 'Stem aanzetten',
  metronome: {
    start: 'Ritme starten',
    stop: 'Ritme pauzeren',
    rate: '{{rate}} per minuut',
    phase: {
      compression: 'Duwen',
      breath: 'Beadem 2 keer',
      stopped: 'Ritme gepauzeerd',
    },
    mode: {
      withBreaths: '30:2 met beademing',
      compressionsOnly: 'Non-stop',
    },
  },
};
