import type { Translation } from '../translation';

export const guides: Translation['guides'] = {
  title: 'Ratgeber',
  offlineHint: 'Alle Ratgeber funktionieren ohne Verbindung.',
  category: {
    disaster: 'Katastrophe',
    outage: 'Störung',
    weather: 'Wetter',
  },
  whatToDo: 'Was zu tun ist',
  speakSection: 'Anhören: {{title}}',
  allSections: 'Alles',
  topActions: 'Das Wichtigste',
  followAuthorities:
    'Verfolgen Sie die Vorhersage und befolgen Sie die Anweisungen von Zivilschutz und Polizei.',
  openGuide: 'Ganzen Ratgeber öffnen',
  relatedLinks: 'Siehe auch',
  kit: {
    title: 'Notgepäck',
    progress: '{{checkedCount}} von {{itemCount}} eingepackt',
    introduction:
      'Packen Sie genug für mindestens 3 Tage ohne Strom, Wasser und Telefonnetz. Haken Sie ab, was Sie haben.',
    clear: 'Alle Haken entfernen',
    cleared: 'Haken entfernt',
  },
};
