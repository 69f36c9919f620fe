import type { Translation } from '../translation';

export const sources: Translation['sources'] = {
  title: 'Quellen',
  introduction:
    'Jede Meldung in Farol nennt eine dieser Quellen. Keine davon betreibt oder unterstützt Farol.',
  meteoAlarmNotice: 'Hinweis von MeteoAlarm',
  meteoAlarmDelay:
    'Warnungen können Farol verzögert erreichen. Die neuesten stehen auf www.meteoalarm.org.',
  usage: {
    ipma: 'Warnungen, Wetter, Waldbrandgefahr und Erdbeben',
    meteoalarm: 'Übermittelt die IPMA-Warnungen, mit englischem Text',
    anepc: 'Einsätze und Hinweise zum Selbstschutz',
    icnf: 'Waldbrandgefahr und Genehmigungen für Feuer',
    inem: 'Erste Hilfe und Notruf',
    sns: 'Gesundheitshinweise und Notaufnahmen',
    dgs: 'Hinweise zu Hitze, Rauch und Kohlenmonoxid',
    amn: 'Sicherheit auf See und an der Küste',
    dgt: 'Gemeindegrenzen, vereinfacht (CC BY 4.0)',
    mobie: 'Ladestationen',
    dre: 'Das Gesetz zu Wald- und Flurbränden',
    firms: 'Von Satelliten erfasste Hitze',
    nhs: 'Erste Hilfe',
    osm: 'Orte in der Nähe und Lage der Ortschaften (ODbL)',
    ifrc: 'Erste-Hilfe-Leitlinien',
  },
};
