import type { Translation } from '../translation';

export const warnings: Translation['warnings'] = {
  title: 'Avisos meteorológicos',
  active: 'Avisos en vigor',
  upcoming: 'Próximos avisos',
  activeUntil: 'hasta {{time}}',
  loading: 'Buscando avisos…',
  none: 'Sin avisos',
  noneKnownAt: 'Ninguno conocido hasta {{time}}',
  staleHint: 'Puede haberse emitido un aviso desde entonces.',
  unavailable: 'Avisos no disponibles',
  unavailableHint:
    'Puede haber avisos que Farol no puede mostrar. Inténtelo de nuevo, o consulte ipma.pt o la radio local.',
  incomplete: 'Puede faltar un aviso',
  incompleteHint:
    'Farol no ha podido leer parte de los datos del IPMA para esta zona. Consulte ipma.pt.',
};
