import type { Translation } from '../translation';

export const guides: Translation['guides'] = {
  title: 'Veiligheidsgidsen',
  offlineHint: 'Elke gids werkt zonder verbinding.',
  category: {
    disaster: 'Ramp',
    outage: 'Storing',
    weather: 'Weer',
  },
  whatToDo: 'Wat u moet doen',
  speakSection: 'Lees voor: {{title}}',
  allSections: 'Alles',
  topActions: 'Het belangrijkste',
  followAuthorities:
    'Volg de weersverwachting en de aanwijzingen van de civiele bescherming en de politie.',
  openGuide: 'Volledige gids openen',
  relatedLinks: 'Zie ook',
  kit: {
    title: 'Noodpakket',
    progress: '{{checkedCount}} van {{itemCount}} ingepakt',
    introduction:
      'Pak genoeg in voor minstens 3 dagen zonder stroom, water of telefoonnetwerk. Vink af wat u hebt.',
    clear: 'Alle vinkjes wissen',
    cleared: 'Vinkjes gewist',
  },
};
