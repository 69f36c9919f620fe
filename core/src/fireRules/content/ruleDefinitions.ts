import type { FireRule } from '../fireRule';

type RuleDefinition = Omit<FireRule, 'activity' | 'text'>;

/** Classes 1 to 3. */
export const BASE_RULES: RuleDefinition[] = [
  {
    id: 'landBurningPermit',
    activityId: 'landBurning',
    restriction: 'permitRequired',
    article: 65,
  },
  {
    id: 'pileBurningNotice',
    activityId: 'pileBurning',
    restriction: 'restricted',
    article: 66,
  },
];

/** Classes 4 and 5. */
export const RESTRICTED_CLASS_RULES: RuleDefinition[] = [
  {
    id: 'landBurningBan',
    activityId: 'landBurning',
    restriction: 'banned',
    article: 65,
  },
  {
    id: 'pileBurningPermit',
    activityId: 'pileBurning',
    restriction: 'permitRequired',
    article: 66,
  },
  {
    id: 'machineryBan',
    activityId: 'machinery',
    restriction: 'banned',
    article: 69,
  },
  {
    id: 'barbecueBan',
    activityId: 'barbecues',
    restriction: 'restricted',
    article: 66,
  },
  {
    id: 'bonfireBan',
    activityId: 'bonfires',
    restriction: 'banned',
    article: 66,
  },
  {
    id: 'smokingBan',
    activityId: 'smoking',
    restriction: 'banned',
    article: 67,
  },
  {
    id: 'skyLanternBan',
    activityId: 'skyLanterns',
    restriction: 'banned',
    article: 67,
  },
  {
    id: 'fireworksLicence',
    activityId: 'fireworks',
    restriction: 'permitRequired',
    article: 67,
  },
  {
    id: 'forestAccessBan',
    activityId: 'forestAccess',
    restriction: 'restricted',
    article: 68,
  },
  {
    id: 'beehiveSmokingBan',
    activityId: 'beehiveSmoking',
    restriction: 'banned',
    article: 67,
  },
  {
    id: 'extinguisherDuty',
    activityId: 'otherMachinery',
    restriction: 'restricted',
    article: 69,
  },
];
