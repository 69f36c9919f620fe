import type { FireRuleTexts } from './fireRuleTexts';

export const es: FireRuleTexts = {
  caveat:
    'Las autoridades pueden imponer normas más estrictas cualquier día, y Farol no recibe esas órdenes. Consulte al ayuntamiento antes de hacer fuego o usar maquinaria.',
  activities: {
    landBurning: 'Quema de pastos, rastrojos o restos sin amontonar (queimada)',
    pileBurning: 'Quema de restos amontonados (queima)',
    machinery: 'Desbrozadoras, trituradoras, motosierras y amoladoras',
    otherMachinery: 'Otra maquinaria con motor',
    barbecues: 'Barbacoas, hornillos y lámparas de llama',
    bonfires: 'Hogueras de ocio o de fiestas',
    smoking: 'Fumar o encender cualquier llama',
    skyLanterns: 'Farolillos voladores y cohetes',
    fireworks: 'Otra pirotecnia',
    beehiveSmoking: 'Ahumado de colmenas',
    forestAccess: 'Bosques en áreas prioritarias designadas (APPS)',
  },
  rules: {
    landBurningPermit:
      'Prohibida sin autorización del municipio y supervisión cualificada.',
    pileBurningNotice:
      'Del 1 de junio al 31 de octubre, prohibida sin autorización. El resto del año, prohibida sin comunicación previa. Debe quedarse hasta que el fuego se apague.',
    landBurningBan: 'Prohibida con peligro muy alto o máximo.',
    pileBurningPermit:
      'Prohibida sin autorización de la autoridad local. Quemar sin ella se considera uso intencionado del fuego.',
    machineryBan:
      'Prohibidas en terreno rural y alrededor de zonas edificadas, igual que cualquier herramienta que genere chispas o calor. La ley tiene algunas excepciones, como las desbrozadoras con cabezal no metálico, las labores agrícolas esenciales e inaplazables, y la maquinaria agrícola o forestal desde la puesta de sol hasta las 11:00. Pregunte al ayuntamiento si alguna se aplica a su caso.',
    extinguisherDuty:
      'Toda máquina fuera de la prohibición debe llevar un extintor de 6 kg, o dos si pesa más de 10 t. También debe tener un matachispas, salvo si es pequeña y portátil.',
    barbecueBan:
      'Prohibidos en terreno rural, salvo en lugares equipados y señalizados para ello.',
    bonfireBan: 'Prohibidas en terreno rural.',
    smokingBan:
      'Prohibido en terreno rural y en las vías que lo atraviesan o lo bordean.',
    skyLanternBan: 'Prohibidos en todo el municipio.',
    fireworksLicence:
      'La mayoría de los tipos están prohibidos sin licencia del municipio o de la freguesia y autorización policial, obtenidas con al menos 15 días de antelación y confirmadas en las últimas 48 horas.',
    beehiveSmokingBan: 'Prohibido con cualquier método que use fuego.',
    forestAccessBan:
      'Donde estas áreas tienen restricciones, está prohibido entrar o permanecer en el bosque público o comunal y en sus vías, usar instalaciones recreativas forestales y volar drones, planeadores o parapentes. Los eventos organizados están prohibidos sin autorización de protección civil municipal. Hay excepciones para residentes, trabajadores, cuidadores y quienes no tengan otra ruta a casa o al trabajo.',
  },
};
