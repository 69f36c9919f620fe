import type { FireRuleTexts } from './fireRuleTexts';

export const pt: FireRuleTexts = {
  caveat:
    'As autoridades podem impor regras mais restritivas em qualquer dia, e o Farol não recebe essas ordens. Informe-se na câmara municipal antes de fazer lume ou usar máquinas.',
  activities: {
    landBurning: 'Queimadas de pasto, restolho ou sobrantes por amontoar',
    pileBurning: 'Queima de amontoados',
    machinery: 'Motorroçadoras, destroçadores, motosserras e rebarbadoras',
    otherMachinery: 'Outras máquinas com motor',
    barbecues: 'Grelhadores, fogareiros e iluminação com chama',
    bonfires: 'Fogueiras de lazer ou de festas',
    smoking: 'Fumar ou fazer qualquer lume',
    skyLanterns: 'Balões com mecha acesa e foguetes',
    fireworks: 'Outra pirotecnia',
    beehiveSmoking: 'Fumigação de colmeias',
    forestAccess:
      'Floresta em áreas prioritárias de prevenção e segurança (APPS)',
  },
  rules: {
    landBurningPermit:
      'Proibidas sem autorização do município e acompanhamento qualificado.',
    pileBurningNotice:
      'De 1 de junho a 31 de outubro, proibida sem autorização. No resto do ano, proibida sem comunicação prévia. Tem de ficar no local até o fogo estar extinto.',
    landBurningBan: 'Proibidas com perigo muito elevado ou máximo.',
    pileBurningPermit:
      'Proibida sem autorização da autarquia. Queimar sem ela é considerado uso intencional do fogo.',
    machineryBan:
      'Proibidos em território rural e na envolvente de áreas edificadas, tal como qualquer equipamento que gere faíscas ou calor. A lei tem algumas exceções, como motorroçadoras com dispositivos de corte não metálicos, trabalhos agrícolas essenciais e inadiáveis, e máquinas agrícolas ou florestais entre o pôr do sol e as 11:00. Pergunte na câmara municipal se alguma se aplica ao seu caso.',
    extinguisherDuty:
      'Qualquer máquina fora da proibição tem de ter um extintor de 6 kg, ou dois se pesar mais de 10 t. Tem também de ter um dispositivo de retenção de faúlhas, exceto se for pequena e portátil.',
    barbecueBan:
      'Proibidos em território rural, exceto em locais equipados e sinalizados para o efeito.',
    bonfireBan: 'Proibidas em território rural.',
    smokingBan:
      'Proibido em território rural e nas vias que o atravessam ou delimitam.',
    skyLanternBan: 'Proibidos em todo o concelho.',
    fireworksLicence:
      'A maioria dos tipos é proibida sem licença do município ou da freguesia e autorização policial, obtidas com pelo menos 15 dias de antecedência e confirmadas nas últimas 48 horas.',
    beehiveSmokingBan: 'Proibida com qualquer método que use fogo.',
    forestAccessBan:
      'Onde estas áreas têm condicionamentos, é proibido entrar ou permanecer na floresta pública ou comunitária e nas suas vias, usar equipamentos florestais de recreio e voar com drones, planadores ou parapentes. Os eventos organizados são proibidos sem autorização da proteção civil municipal. Há exceções para residentes, trabalhadores, cuidadores e quem não tenha outro caminho para casa ou para o trabalho.',
  },
};
