import type { Translation } from '../translation';

export const areas: Translation['areas'] = {
  chooseArea: 'Escolha a sua zona',
  changeArea: 'Mudar de zona',
  search: 'Concelho ou distrito',
  allDistricts: 'Todos os distritos e ilhas',
  wholeDistrict: 'Todo o distrito',
  wholeIsland: 'Toda a ilha',
  districtName: 'Distrito: {{districtName}}',
  region: {
    mainland: 'Continente',
    madeira: 'Madeira',
    azores: 'Açores',
  },
  noMatch: 'Nenhuma zona com esse nome',
  noMatchHint:
    'Experimente a vila ou cidade mais próxima, ou limpe a pesquisa e escolha um distrito.',
  useMyLocation: 'Usar a minha localização',
  confirmTitle: 'O seu concelho é {{name}}?',
  confirmMessage:
    '{{district}}. É a sede de concelho mais próxima, mas pode estar num concelho vizinho.',
  confirm: 'Sim, usar esta zona',
  chooseAnother: 'Não, escolher outra',
  locateFailure: {
    denied: 'O Farol não tem acesso à sua localização. Escolha o seu distrito.',
    noFix:
      'Não foi possível obter a sua posição. Escolha o distrito ou tente de novo ao ar livre.',
    outsidePortugal:
      'Parece estar fora de Portugal. Escolha a zona que quer acompanhar.',
    suggestionRejected: 'Pesquise o seu concelho ou escolha o distrito.',
  },
};
