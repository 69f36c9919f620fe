import type { Translation } from '../translation';

export const home: Translation['home'] = {
  tools: {
    title: 'Herramientas',
    Assistant: 'Asistente',
    Compass: 'Brújula',
    Emergency: 'Mi posición',
    SafetyGuides: 'Guías de seguridad',
  },
  lastRefresh: 'Última actualización: {{time}}',
  neverRefreshed: 'Sin actualización reciente',
};
