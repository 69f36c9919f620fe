import type { Attribution } from '../references';

export type FireActivityId =
  | 'landBurning'
  | 'pileBurning'
  | 'machinery'
  | 'otherMachinery'
  | 'barbecues'
  | 'bonfires'
  | 'smoking'
  | 'skyLanterns'
  | 'fireworks'
  | 'beehiveSmoking'
  | 'forestAccess';

export type FireRuleId =
  | 'landBurningPermit'
  | 'pileBurningNotice'
  | 'landBurningBan'
  | 'pileBurningPermit'
  | 'machineryBan'
  | 'extinguisherDuty'
  | 'barbecueBan'
  | 'bonfireBan'
  | 'smokingBan'
  | 'skyLanternBan'
  | 'fireworksLicence'
  | 'beehiveSmokingBan'
  | 'forestAccessBan';

/** There is no `allowed`: no feed carries the national and local orders that can ban an activity at any class. */
export type FireRestriction = 'banned' | 'permitRequired' | 'restricted';

export interface FireRule {
  id: FireRuleId;
  activityId: FireActivityId;
  /** The subject of `text`. */
  activity: string;
  restriction: FireRestriction;
  text: string;
  /** Article number in Decreto-Lei 82/2021. */
  article: number;
}

export interface FireRules extends Attribution {
  /** True for classes 4 and 5, which carry the same rules. */
  isRestrictedClass: boolean;
  rules: FireRule[];
  /** States that stricter orders may apply. It must be shown wherever `rules` are. */
  caveat: string;
}
