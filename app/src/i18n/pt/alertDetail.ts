import type { Translation } from '../translation';

export const alertDetail: Translation['alertDetail'] = {
  title: 'Aviso',
  active: 'Em vigor',
  upcoming: 'Ainda não começou',
  area: 'Zona',
  start: 'Início',
  end: 'Fim',
  description: 'Descrição',
  sourceEnglish: 'Inglês, da fonte',
  showOriginal: 'Mostrar o original',
  fetchedAt: 'Obtido: {{time}}',
  issuedAt: 'Emitido: {{time}}',
  relayedBy: 'Difundido pelo {{name}}',
  ended: 'Este aviso terminou ou foi retirado',
  endedHint: 'Pode haver outros avisos em vigor. Veja a sua zona no Início.',
  spokenSummary:
    '{{title}}. {{areaName}}. {{meaning}} Início: {{start}}. Fim: {{end}}. Fonte: {{sourceName}}.',
};
