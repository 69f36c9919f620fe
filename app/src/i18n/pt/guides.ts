import type { Translation } from '../translation';

export const guides: Translation['guides'] = {
  title: 'Guias de segurança',
  offlineHint: 'Todos os guias funcionam sem ligação.',
  category: {
    disaster: 'Catástrofe',
    outage: 'Avaria',
    weather: 'Meteorologia',
  },
  whatToDo: 'O que fazer',
  speakSection: 'Ler em voz alta: {{title}}',
  allSections: 'Tudo',
  topActions: 'O mais importante',
  followAuthorities:
    'Acompanhe as previsões e siga as indicações da proteção civil e das forças de segurança.',
  openGuide: 'Abrir o guia completo',
  relatedLinks: 'Veja também',
  kit: {
    title: 'Kit de emergência',
    progress: '{{checkedCount}} de {{itemCount}} no kit',
    introduction:
      'Prepare o suficiente para pelo menos 3 dias sem eletricidade, água ou rede. Assinale o que já tem.',
    clear: 'Desmarcar tudo',
    cleared: 'Lista desmarcada',
  },
};
