export const sources = {
  title: 'Sources',
  introduction:
    'Every item in Farol names one of these sources. None of them runs or endorses Farol.',
  meteoAlarmNotice: 'MeteoAlarm notice',
  meteoAlarmDelay:
    'Warnings can reach Farol with a delay. The latest are at www.meteoalarm.org.',
  usage: {
    ipma: 'Warnings, weather, wildfire risk and earthquakes',
    meteoalarm: 'Relays IPMA’s warnings, with English text',
    anepc: 'Incidents and self-protection advice',
    icnf: 'Wildfire danger and burning permits',
    inem: 'First aid and emergency calls',
    sns: 'Health advice and emergency units',
    dgs: 'Advice on heat, smoke and carbon monoxide',
    amn: 'Safety at sea and on the coast',
    dgt: 'Municipal boundaries, simplified (CC BY 4.0)',
    mobie: 'Charging points',
    dre: 'The law on rural fires',
    firms: 'Heat detected by satellites',
    nhs: 'First aid',
    osm: 'Nearby places and town positions (ODbL)',
    ifrc: 'First-aid guidelines',
  },
};
