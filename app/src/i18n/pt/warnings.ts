import type { Translation } from '../translation';

export const warnings: Translation['warnings'] = {
  title: 'Avisos meteorológicos',
  active: 'Avisos em vigor',
  upcoming: 'Próximos avisos',
  activeUntil: 'até {{time}}',
  loading: 'A procurar avisos…',
  none: 'Sem avisos',
  noneKnownAt: 'Nenhum conhecido até {{time}}',
  staleHint: 'Entretanto pode ter sido emitido um aviso.',
  unavailable: 'Avisos indisponíveis',
  unavailableHint:
    'Pode haver avisos que o Farol não consegue mostrar. Tente de novo, ou consulte ipma.pt ou a rádio local.',
  incomplete: 'Pode faltar um aviso',
  incompleteHint:
    'O Farol não conseguiu ler parte dos dados do IPMA para esta zona. Consulte ipma.pt.',
};
