import type { Translation } from '../translation';

export const alertDetail: Translation['alertDetail'] = {
  title: 'Aviso',
  active: 'En vigor',
  upcoming: 'Aún no ha empezado',
  area: 'Zona',
  start: 'Inicio',
  end: 'Fin',
  description: 'Descripción',
  sourceEnglish: 'Inglés, de la fuente',
  showOriginal: 'Mostrar el original',
  fetchedAt: 'Obtenido: {{time}}',
  issuedAt: 'Emitido: {{time}}',
  relayedBy: 'Difundido por {{name}}',
  ended: 'Este aviso ha terminado o se ha retirado',
  endedHint: 'Puede haber otros avisos en vigor. Consulte su zona en Inicio.',
  spokenSummary:
    '{{title}}. {{areaName}}. {{meaning}} Inicio: {{start}}. Fin: {{end}}. Fuente: {{sourceName}}.',
};
