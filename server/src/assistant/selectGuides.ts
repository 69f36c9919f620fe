import {
  matchesRule,
  type Concept,
  type ConceptRule,
} from '@farol/core/assistant';
import { GUIDE_IDS, type GuideId } from '@farol/core/guides';
import { FIRE_SIGNS } from './subjects';

/** A guide applies if one of its rules matches. Any other guide applies whenever its hazard is named. */
const GUIDE_RULES: Partial<Record<GuideId, ConceptRule[]>> = {
  fire: [{ all: [FIRE_SIGNS], none: ['fireUse', 'fog'] }],
  rain: [{ all: [['rain', 'landslide']] }],
  flood: [
    { all: ['flood'] },
    {
      all: ['water', ['premises', 'vehicle']],
      none: [
        'coastal',
        'powerCut',
        'heat',
        'cold',
        'hotObject',
        'thunderstorm',
        'emergencyKit',
        ...FIRE_SIGNS,
      ],
    },
  ],
  coastal: [
    { all: ['coastal'], none: ['offTopic'] },
    { all: ['coastal', 'advice'] },
  ],
  heat: [
    { all: [['heat', 'heatExposure']], none: ['offTopic'] },
    { all: ['heat', 'advice'] },
  ],
  cold: [
    { all: [['cold', 'coldExposure']], none: ['offTopic'] },
    { all: ['cold', 'advice'] },
  ],
};

/** Lists the guides of the hazards that a message names, disasters first. */
export function listMentionedGuideIds(
  concepts: ReadonlySet<Concept>,
): GuideId[] {
  return GUIDE_IDS.filter(guideId =>
    (GUIDE_RULES[guideId] ?? [{ all: [guideId] }]).some(rule =>
      matchesRule(concepts, rule),
    ),
  );
}

/** The first match decides. */
const EMERGENCY_GUIDE_RULES: (ConceptRule & { guideId: GuideId })[] = [
  { all: ['tsunami'], guideId: 'tsunami' },
  { all: ['earthquake', 'coastal'], guideId: 'tsunami' },
  { all: ['earthquake'], guideId: 'earthquake' },
  { all: ['landslide'], none: FIRE_SIGNS, guideId: 'rain' },
  {
    all: ['shaking', ['collapse', 'trapped', 'impact'], 'premises'],
    none: ['seizure'],
    guideId: 'earthquake',
  },
  { all: ['flood'], guideId: 'flood' },
  { all: ['sweptAway', 'vehicle'], none: ['coastal'], guideId: 'flood' },
  {
    all: ['water', ['premises', 'vehicle', 'trapped']],
    none: [
      'coastal',
      'burn',
      'hotObject',
      'childbirth',
      'toxin',
      'carbonMonoxide',
    ],
    guideId: 'flood',
  },
  // The guide is about wildfires, so it does not apply to a fire in a room.
  {
    all: [['fire', 'flames']],
    none: ['room', 'burn', 'hotObject', 'bodyPart', 'heatExposure'],
    guideId: 'fire',
  },
  {
    all: ['coastal', ['sweptAway', 'trapped', 'approach']],
    guideId: 'coastal',
  },
  { all: ['thunderstorm'], guideId: 'thunderstorm' },
  { all: ['wind'], guideId: 'wind' },
  { all: ['snow', ['vehicle', 'trapped']], guideId: 'snow' },
  { all: ['powerCut'], guideId: 'powerCut' },
];

export function findEmergencyGuideId(
  concepts: ReadonlySet<Concept>,
): GuideId | undefined {
  return EMERGENCY_GUIDE_RULES.find(rule => matchesRule(concepts, rule))
    ?.guideId;
}
