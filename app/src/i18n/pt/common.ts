import type { Translation } from '../translation';

export const common: Translation['common'] = {
  call112: 'Ligar 112',
  back: 'Voltar',
  close: 'Fechar',
  cancel: 'Cancelar',
  continue: 'Continuar',
  save: 'Guardar',
  delete: 'Eliminar',
  discardTitle: 'Descartar as alterações?',
  discard: 'Descartar',
  keepEditing: 'Continuar a editar',
  undo: 'Anular',
  retry: 'Tentar de novo',
  refresh: 'Atualizar',
  speak: 'Ouvir',
  stop: 'Parar',
  clearSearch: 'Limpar pesquisa',
  source: 'Fonte',
  sourceType: {
    official: 'Oficial',
    nonGovernment: 'Não governamental',
  },
  originalLanguage: 'Idioma original',
  offlineDataFrom: 'Sem ligação – dados de {{time}}',
  offlineNoData: 'Sem ligação – sem dados guardados',
  dataFrom: 'Dados de {{time}}',
  serverNotResponding: 'O servidor do Farol não responde.',
  mayBeOutdated: 'Os dados podem estar desatualizados.',
  checkReminder: 'Confirme sempre a fonte, a zona e a hora de cada informação.',
  disclaimer:
    'O Farol é independente. Não é um serviço do Estado nem representa qualquer entidade pública. Não substitui os serviços de emergência, o aconselhamento médico nem as indicações das autoridades.',
  dialFailed:
    'Este dispositivo não faz chamadas. Marque {{phoneNumber}} num telefone.',
  openFailed: 'Nenhuma aplicação deste dispositivo consegue abrir isto.',
  saveFailed:
    'Não foi possível guardar as alterações neste telemóvel. Liberte espaço, ou vão perder-se ao fechar o Farol.',
  allowLocationInSettings: 'Permitir localização nas definições',
  speechFailure: {
    voiceMissing:
      'Este telemóvel não tem voz para este idioma. Pode adicioná-la nas definições de texto para voz.',
    engineFailed:
      'A leitura em voz alta não está a funcionar. Leia o texto no ecrã.',
  },
  crashTitle: 'Este ecrã deixou de funcionar',
  crashMessage: 'Continua a poder ligar para o 112.',
};
