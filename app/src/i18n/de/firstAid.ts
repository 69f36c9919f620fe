import type { Translation } from '../translation';

export const firstAid: Translation['firstAid'] = {
  title: 'Erste Hilfe',
  search: 'Symptom oder Verletzung',
  noMatch: 'Kein Thema gefunden',
  noMatchHint:
    'Versuchen Sie ein anderes Wort, oder löschen Sie die Suche, um alle Themen zu sehen. Rufen Sie bei möglicher Lebensgefahr die 112 an.',
  phoneAdvice: 'Rat am Telefon',
  selectAnimal: 'Welches Tier?',
  changeAnimal: 'Anderes Tier',
  anaphylaxisNotice:
    'Pfeifende Atmung, Schwellung von Zunge oder Rachen, oder drohende Ohnmacht? Rufen Sie die 112 an und handeln Sie wie bei schwerer Allergie.',
  guideMe: 'Anleiten',
  stepProgress: 'Schritt {{number}} von {{total}}',
  doNot: 'Was Sie nicht tun dürfen',
  call112If: 'Wann Sie die 112 anrufen',
  healthLineIf: 'Wann Sie das Gesundheitstelefon anrufen',
  noHealthLine:
    'Nicht in diesem Fall. Es ist dringend: Rufen Sie die oben genannte Nummer an.',
  previous: 'Vorheriger',
  repeat: 'Wiederholen',
  next: 'Weiter',
  mute: 'Stimme ausschalten',
  unmute: 'Stimme einschalten',
  metronome: {
    start: 'Takt starten',
    stop: 'Takt anhalten',
    rate: '{{rate}} pro Minute',
    phase: {
      compression: 'Drücken',
      breath: '2-mal beatmen',
      stopped: 'Takt angehalten',
    },
    mode: {
      withBreaths: '30:2 mit Beatmung',
      compressionsOnly: 'Ohne Pause',
    },
  },
};
