import type { Translation } from '../translation';

export const guides: Translation['guides'] = {
  title: 'Guías de seguridad',
  offlineHint: 'Todas las guías funcionan sin conexión.',
  category: {
    disaster: 'Catástrofe',
    outage: 'Avería',
    weather: 'Meteorología',
  },
  whatToDo: 'Qué hacer',
  speakSection: 'Leer en voz alta: {{title}}',
  allSections: 'Todo',
  topActions: 'Lo más importante',
  followAuthorities:
    'Siga la previsión y las instrucciones de protección civil y de la policía.',
  openGuide: 'Abrir la guía completa',
  relatedLinks: 'Vea también',
  kit: {
    title: 'Kit de emergencia',
    progress: '{{checkedCount}} de {{itemCount}} en el kit',
    introduction:
      'Prepare lo necesario para al menos 3 días sin luz, agua ni cobertura. Marque lo que ya tiene.',
    clear: 'Desmarcar todo',
    cleared: 'Lista desmarcada',
  },
};
