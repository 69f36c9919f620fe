import type { FireRuleTexts } from './fireRuleTexts';

export const en: FireRuleTexts = {
  caveat:
    'The authorities can impose stricter rules on any day, and Farol does not receive those orders. Ask the town hall before you light a fire or use machinery.',
  activities: {
    landBurning: 'Burning pasture, stubble or unpiled cuttings (queimada)',
    pileBurning: 'Burning piled cuttings (queima)',
    machinery: 'Brush cutters, shredders, chainsaws and grinders',
    otherMachinery: 'Other motor machinery',
    barbecues: 'Barbecues, stoves and flame lamps',
    bonfires: 'Campfires and festival bonfires',
    smoking: 'Smoking and any flame',
    skyLanterns: 'Sky lanterns and rockets',
    fireworks: 'Other fireworks',
    beehiveSmoking: 'Smoking beehives',
    forestAccess: 'Forests in designated priority areas (APPS)',
  },
  rules: {
    landBurningPermit:
      'Banned unless you have a permit from the municipality and qualified supervision.',
    pileBurningNotice:
      'From 1 June to 31 October, banned without a permit. In the rest of the year, banned without prior notice. You must stay until the fire is out.',
    landBurningBan: 'Banned at very high and maximum danger.',
    pileBurningPermit:
      'Banned without a permit from the local authority. Burning without one counts as deliberate use of fire.',
    machineryBan:
      'Banned on rural land and around built-up areas, as is any tool that sparks or gets hot. The law has some exceptions, such as brush cutters with non-metal heads, essential farm work that cannot wait, and farm or forest machines from sunset to 11:00. Ask the town hall whether one applies to you.',
    extinguisherDuty:
      'Any machine outside the ban must carry a 6 kg fire extinguisher, or two if it weighs over 10 t. It must also have a spark arrester, unless it is small and hand-held.',
    barbecueBan:
      'Banned on rural land, except at sites that are equipped and signed for them.',
    bonfireBan: 'Banned on rural land.',
    smokingBan: 'Banned on rural land, and on roads through or beside it.',
    skyLanternBan: 'Banned in the whole municipality.',
    fireworksLicence:
      'Most kinds are banned without a licence from the municipality or parish and police authorisation, obtained at least 15 days ahead and confirmed in the last 48 hours.',
    beehiveSmokingBan: 'Banned with any method that uses fire.',
    forestAccessBan:
      'Where such an area has restrictions, it is banned to enter or stay in public or community forest and on its roads, to use forest leisure facilities, and to fly drones, gliders or paragliders. Organised events are banned without authorisation from municipal civil protection. There are exceptions for residents, workers, carers and people with no other route home or to work.',
  },
};
