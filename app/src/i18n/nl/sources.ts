import type { Translation } from '../translation';

export const sources: Translation['sources'] = {
  title: 'Bronnen',
  introduction:
    'Elk bericht in Farol noemt een van deze bronnen. Geen ervan beheert of onderschrijft Farol.',
  meteoAlarmNotice: 'Mededeling van MeteoAlarm',
  meteoAlarmDelay:
    'Waarschuwingen kunnen Farol met vertraging bereiken. De nieuwste staan op www.meteoalarm.org.',
  usage: {
    ipma: 'Waarschuwingen, weer, brandgevaar en aardbevingen',
    meteoalarm: 'Geeft de IPMA-waarschuwingen door, met Engelse tekst',
    anepc: 'Incidenten en veiligheidsadvies',
    icnf: 'Brandgevaar en stookvergunningen',
    inem: 'Eerste hulp en noodoproepen',
    sns: 'Gezondheidsadvies en spoedposten',
    dgs: 'Advies bij hitte, rook en koolmonoxide',
    amn: 'Veiligheid op zee en aan de kust',
    dgt: 'Gemeentegrenzen, vereenvoudigd (CC BY 4.0)',
    mobie: 'Laadpunten',
    dre: 'De wet op natuurbranden',
    firms: 'Door satellieten waargenomen hitte',
    nhs: 'Eerste hulp',
    osm: 'Locaties in de buurt en ligging van plaatsen (ODbL)',
    ifrc: 'Richtlijnen voor eerste hulp',
  },
};
