import type { Translation } from '../translation';

export const sources: Translation['sources'] = {
  title: 'Sources',
  introduction:
    'Chaque information de Farol cite l’une de ces sources. Aucune ne gère ni ne cautionne Farol.',
  meteoAlarmNotice: 'Avis de MeteoAlarm',
  meteoAlarmDelay:
    'Les vigilances peuvent parvenir à Farol avec retard. Les plus récentes sont sur www.meteoalarm.org.',
  usage: {
    ipma: 'Vigilances, météo, risque de feu et séismes',
    meteoalarm: 'Relaie les vigilances de l’IPMA, avec texte anglais',
    anepc: 'Interventions et conseils d’autoprotection',
    icnf: 'Danger de feu et autorisations de brûlage',
    inem: 'Premiers secours et appels d’urgence',
    sns: 'Conseils de santé et services d’urgences',
    dgs: 'Conseils sur la chaleur, la fumée et le monoxyde de carbone',
    amn: 'Sécurité en mer et sur le littoral',
    dgt: 'Limites communales, simplifiées (CC BY 4.0)',
    mobie: 'Bornes de recharge',
    dre: 'La loi sur les feux ruraux',
    firms: 'Chaleur détectée par satellite',
    nhs: 'Premiers secours',
    osm: 'Lieux à proximité et position des localités (ODbL)',
    ifrc: 'Recommandations de premiers secours',
  },
};
