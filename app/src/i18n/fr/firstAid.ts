import type { Translation } from '../translation';

export const firstAid: Translation['firstAid'] = {
  title: 'Premiers secours',
  search: 'Symptôme ou blessure',
  noMatch: 'Aucun sujet trouvé',
  noMatchHint:
    'Essayez un autre mot, ou effacez la recherche pour voir tous les sujets. Si une vie est peut-être en danger, appelez le 112.',
  phoneAdvice: 'Conseils par téléphone',
  selectAnimal: 'Quel animal ?',
  changeAnimal: 'Autre animal',
  anaphylaxisNotice:
    'Respiration sifflante, langue ou gorge gonflée, ou sensation de malaise ? Appelez le 112 et agissez comme pour une allergie grave.',
  guideMe: 'Me guider',
  stepProgress: 'Étape {{number}} sur {{total}}',
  doNot: 'À ne pas faire',
  call112If: 'Quand appeler le 112',
  healthLineIf: 'Quand appeler la ligne santé',
  noHealthLine:
    'Pas dans ce cas. C’est urgent : appelez le numéro indiqué plus haut.',
  previous: 'Précédent',
  repeat: 'Répéter',
  next: 'Suivant',
  mute: 'Couper la voix',
  unmute: 'Activer la voix',
  metronome: {
    start: 'Lancer le rythme',
    stop: 'Mettre le rythme en pause',
    rate: '{{rate}} par minute',
    phase: {
      compression: 'Comprimez',
      breath: 'Soufflez 2 fois',
      stopped: 'Rythme en pause',
    },
    mode: {
      withBreaths: '30:2 avec insufflations',
      compressionsOnly: 'Sans arrêt',
    },
  },
};
