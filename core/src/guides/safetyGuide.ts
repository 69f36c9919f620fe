import type { Attribution } from '../references';

/** In the order of the guide list. */
export const GUIDE_IDS = [
  'fire',
  'flood',
  'earthquake',
  'tsunami',
  'powerCut',
  'rain',
  'wind',
  'thunderstorm',
  'coastal',
  'heat',
  'cold',
  'snow',
  'fog',
] as const;
export type GuideId = (typeof GUIDE_IDS)[number];

export type GuideCategory = 'disaster' | 'outage' | 'weather';

export type SectionId =
  | 'afterwards'
  | 'atHome'
  | 'avoid'
  | 'beachFlags'
  | 'boats'
  | 'carbonMonoxide'
  | 'driving'
  | 'evacuation'
  | 'fallenPowerLine'
  | 'fireNearHome'
  | 'food'
  | 'heatStroke'
  | 'outdoors'
  | 'personInWater'
  | 'prepare'
  | 'ripCurrent'
  | 'shelterIndoors'
  | 'smoke'
  | 'surrounded'
  | 'vulnerablePeople'
  | 'warningSigns';

export interface GuideSection {
  id: SectionId;
  title: string;
  steps: string[];
  /** Covers this section only, so that no advice appears under the name of a source that did not give it. */
  attribution: Attribution;
}

export interface SafetyGuide extends Attribution {
  id: GuideId;
  category: GuideCategory;
  title: string;
  summary: string;
  /** The most urgent first. The sections do not repeat them. */
  topActions: string[];
  topActionsAttribution: Attribution;
  sections: GuideSection[];
}
