import type { Translation } from '../translation';

export const areas: Translation['areas'] = {
  chooseArea: 'Elija su zona',
  changeArea: 'Cambiar de zona',
  search: 'Municipio o distrito',
  allDistricts: 'Todos los distritos e islas',
  wholeDistrict: 'Todo el distrito',
  wholeIsland: 'Toda la isla',
  districtName: 'Distrito de {{districtName}}',
  region: {
    mainland: 'Continente',
    madeira: 'Madeira',
    azores: 'Azores',
  },
  noMatch: 'Ninguna zona con ese nombre',
  noMatchHint:
    'Pruebe con la ciudad más cercana, o borre la búsqueda y elija un distrito.',
  useMyLocation: 'Usar mi ubicación',
  confirmTitle: '¿Está en {{name}}?',
  confirmMessage:
    '{{district}}. Es el ayuntamiento más cercano, pero puede estar en un municipio vecino.',
  confirm: 'Sí, usar esta zona',
  chooseAnother: 'No, elegir otra',
  locateFailure: {
    denied: 'Farol no tiene acceso a su ubicación. Elija su distrito.',
    noFix:
      'No se ha encontrado su posición. Elija su distrito o inténtelo de nuevo al aire libre.',
    outsidePortugal:
      'Parece que está fuera de Portugal. Elija la zona que quiere seguir.',
    suggestionRejected: 'Busque su municipio o elija su distrito.',
  },
};
